import { openSetting } from './support/profile';
import { expect, test } from './support/test';

test("a reported poll leaves the reporter's feed at once", async ({ openApp, people }) => {
  const ada = await people.add('Ada');
  const [kept, reported] = [await ada.post(), await ada.post()];
  const sam = await people.add('Sam');
  const app = await openApp(sam);
  await app.openCard(reported);
  await app.button('Report or block').tap();
  await app.button('Report poll').tap();
  await app.radio('Something else').tap();
  await app.button('Send report').tap();
  await expect(app.text("Details can't be empty.")).toBeVisible();
  await app.field('Details').fill('This is my address');
  await app.button('Send report').tap();

  await expect(app.toast).toHaveText('Thanks. Your report was sent.');
  await expect(app.card(kept)).toBeVisible();
  await expect(app.card(reported)).toBeHidden();
});

test('blocks of a named user and an anonymous author are listed apart, and undone apart', async ({
  openApp,
  people,
}) => {
  const [ada, sam] = [await people.add('Ada'), await people.add('Sam')];
  await ada.befriend(sam);
  const poll = await ada.post();
  const app = await openApp(sam);
  await app.radio('Public').tap();
  await app.openCard(poll);
  await app.button('Report or block').tap();
  await app.button('Block author').tap();
  await app.button('Block').tap();
  await expect(app.heading('Nothing here yet')).toBeVisible();

  await app.button('Friends').tap();
  await app.button('More for Ada').tap();
  await app.button('Block user').tap();
  await app.button('Block').tap();
  await expect(app.heading('No friends yet')).toBeVisible();
  await app.button('Back').tap();

  await openSetting(app, 'Blocked');
  await app.button('Unblock Author of an anonymous poll').tap();
  await expect(app.text('Author of an anonymous poll')).toHaveCount(0);
  await app.button('Unblock Ada').tap();
  await expect(app.heading('Nobody is blocked')).toBeVisible();
  await app.button('Back').tap();
  await app.goTo('Home');
  await expect(app.card(poll)).toBeVisible();
});

test('a Quick Pick card can be reported without a vote, and leaves the deck', async ({ openApp, people }) => {
  const [ada, sam] = [await people.add('Ada'), await people.add('Sam')];
  const poll = await ada.post({ question: 'Is this rude?' });
  const app = await openApp(sam);
  await app.goTo('Quick Pick');
  const topCard = app.page.getByTestId('top-card');
  await expect(topCard).toContainText('Is this rude?');
  await app.button('Report or block').tap();
  await app.button('Report poll').tap();
  await app.radio('Spam').tap();
  await app.button('Send report').tap();

  await expect(topCard).toContainText('Daily Poll');
  expect(await sam.read(poll)).toMatchObject({ myVote: null });
});
