import { openSetting } from './support/profile';
import { expect, test } from './support/test';

test('a reload stays on its screen, and Back still leads into the app', async ({ openApp, people }) => {
  const app = await openApp(await people.add('Ada'));
  await app.goTo('Create');
  await app.field('Question (optional)').fill('Lunch?');
  await app.page.reload();
  await expect(app.field('Question (optional)')).toHaveValue('Lunch?');

  await openSetting(app, 'Notifications');
  await expect(app.page).toHaveURL('/app/notifications');
  await app.page.reload();
  await expect(app.heading('Notifications')).toBeVisible();
  await app.button('Back').tap();
  await expect(app.text('Daily Poll')).toBeVisible();
});

test('an address that names no screen opens Home', async ({ openApp, people }) => {
  const ada = await people.add('Ada');
  for (const path of ['nowhere', 'legal/nothing']) {
    await expect((await openApp(ada, { path })).text('Daily Poll')).toBeVisible();
  }
});

test("a sheet leaves with its screen on the browser's Back", async ({ openApp, people }) => {
  const app = await openApp(await people.add('Ada'));
  await app.goTo('Profile');
  await app.button('Settings').tap();
  await expect(app.button('Sign out')).toBeVisible();
  await app.page.goBack();
  await expect(app.text('Daily Poll')).toBeVisible();
  await expect(app.button('Sign out')).toHaveCount(0);
});
