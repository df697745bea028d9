import { expect, test } from './support/test';

test("a sheet leaves with its screen on the browser's Back", async ({ openApp, people }) => {
  const app = await openApp(await people.add('Ada'));
  await app.goTo('Profile');
  await app.button('Settings').tap();
  await expect(app.button('Sign out')).toBeVisible();
  await app.page.goBack();
  await expect(app.text('Daily Poll')).toBeVisible();
  await expect(app.button('Sign out')).toHaveCount(0);
});
