import type { App } from './support/App';
import { expect, test } from './support/test';

const sheet = (app: App) => app.page.frameLocator('iframe');

test("the Privacy sheet's links open in the sheet, under their own title and with a way back", async ({ openApp }) => {
  const app = await openApp(null);
  await app.button('Privacy').tap();
  await sheet(app).getByRole('link', { name: 'delete your account' }).tap();
  await expect(app.heading('Deleting your account')).toBeVisible();
  await sheet(app).getByRole('link', { name: 'Terms', exact: true }).tap();
  await sheet(app).getByRole('link', { name: 'child safety standards' }).tap();
  await expect(sheet(app).getByRole('heading', { name: 'Child safety contact' })).toBeVisible();

  for (const title of ['Terms', 'Deleting your account', 'Privacy']) {
    await app.button(`Back to ${title}`).tap();
    await expect(app.heading(title)).toBeVisible();
  }
  await expect(app.button(/^Back to/)).toHaveCount(0);
  await app.button('Close').tap();
  await expect(app.button('Sign in with Apple')).toBeVisible();
});

test("the sheet's link into the app opens that screen, and never the app inside the sheet", async ({
  openApp,
  people,
}) => {
  const app = await openApp(await people.add('Sam'), { path: 'subscription' });
  await app.button('Privacy').tap();
  await sheet(app).getByRole('link', { name: 'delete your account' }).tap();
  await app.page.evaluate('window.isSameLoad = true');
  await sheet(app).getByRole('link', { name: 'Sign in to delete your account' }).tap();
  await expect(app.heading('Delete account')).toBeVisible();
  await expect(app.page.locator('iframe')).toHaveCount(0);
  expect(await app.page.evaluate('window.isSameLoad')).toBe(true);
});
