import { expectAccessible } from './support/axe';
import { openSetting, postMany } from './support/profile';
import { expect, test } from './support/test';

test('Quick Pick, the title celebration and the paywall pass axe', async ({ openApp, people }) => {
  const polls = await postMany(people, 21);
  const sam = await people.add('Sam');
  for (const poll of polls.slice(0, 19)) await sam.vote(poll, 'A');
  const app = await openApp(sam);
  await app.goTo('Quick Pick');
  await app.button('Vote A: Tacos 19').press('Enter');
  await expect(app.button('Keep going')).toBeVisible();
  await expectAccessible(app.page);
  await app.button('Keep going').press('Enter');
  await expect(app.button('Follow result')).toBeVisible();
  await expectAccessible(app.page);
  await app.button('29 votes left today').press('Enter');
  await expect(app.button('Subscribe')).toBeEnabled();
  await expectAccessible(app.page);
});

test('an invite, Friends and the report sheet pass axe', async ({ openApp, people }) => {
  const [ada, ben, sam] = [await people.add('Ada'), await people.add('Ben'), await people.add('Sam')];
  await ben.befriend(sam);
  await ada.api('POST /friend-requests', { body: { userId: sam.id } });
  const app = await openApp(sam, { path: 'u/ada' });
  await expect(app.button('Accept Ada')).toBeVisible();
  await expectAccessible(app.page);
  await app.button('Back').tap();
  await app.button(/^Friends/).tap();
  await expect(app.button('More for Ben')).toBeVisible();
  await expectAccessible(app.page);
  await app.button('More for Ben').tap();
  await app.button('Report user').tap();
  await expectAccessible(app.page);
});

test('Profile and its settings pass axe', async ({ openApp, people }) => {
  const [ada, sam] = [await people.add('Ada'), await people.add('Sam')];
  await sam.subscribe();
  await sam.api('POST /users/:id/block', { params: { id: ada.id } });
  const app = await openApp(sam);
  await app.goTo('Profile');
  await expect(app.heading('No open polls')).toBeVisible();
  await expectAccessible(app.page);
  const screens = {
    Subscription: app.button('Manage subscription'),
    Notifications: app.text('Nudges'),
    Blocked: app.button('Unblock Ada'),
    'Delete account': app.button('Delete my account'),
  };
  for (const [name, landmark] of Object.entries(screens)) {
    await openSetting(app, name);
    await expect(landmark).toBeVisible();
    await expectAccessible(app.page);
    await app.button('Back').tap();
  }
});
