import { expect, test } from './support/test';

test('Escape closes the sheet on top, and only that one', async ({ openApp, people }) => {
  const app = await openApp(await people.add('Ada'));
  await app.goTo('Create');
  await app.button('5 min, locked').tap();
  await app.button('Terms').tap();
  await expect(app.heading('Terms')).toBeVisible();
  await app.page.keyboard.press('Escape');
  await expect(app.button('Subscribe')).toBeVisible();
  await app.page.keyboard.press('Escape');
  await expect(app.button('Post')).toBeVisible();
});
