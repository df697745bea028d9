import { expect, type Page } from '@playwright/test';
import { test } from './adapterPage';

const signIn = (tab: Page, userId: string) =>
  tab.evaluate(async id => {
    await adapters.sessionVault.save({ userId: id, sessionToken: 'token' });
    await adapters.deviceCache.set('feed', [id]);
  }, userId);

const stored = (tab: Page) =>
  tab.evaluate(async () => [(await adapters.sessionVault.read())?.userId, await adapters.deviceCache.get('feed')]);

test('on loopback two tabs are two people, across a reload and a wipe', async ({ page, context, site }) => {
  const other = await context.newPage();
  await other.goto(site.origin);
  await signIn(page, 'ana');
  await signIn(other, 'bo');
  await other.evaluate(() => adapters.deviceCache.wipe());
  await page.reload();

  expect(await stored(page)).toEqual(['ana', ['ana']]);
  expect(await stored(other)).toEqual(['bo', null]);
});

test('on any other host tabs share a sign-in, and a sign-out restarts the others', async ({ page, context, site }) => {
  // Chromium itself resolves this name to loopback.
  const origin = site.origin.replace('127.0.0.1', 'polls.localhost');
  await page.goto(origin);
  await signIn(page, 'ana');
  const other = await context.newPage();
  await other.goto(origin);
  expect(await stored(other)).toEqual(['ana', ['ana']]);

  await Promise.all([other.waitForEvent('load'), page.evaluate(() => adapters.sessionVault.clear())]);
  expect((await stored(other))[0]).toBeUndefined();
});

test('a value that does not fit is told, and the old one stays', async ({ page }) => {
  await signIn(page, 'ana');
  expect(await page.evaluate(() => adapters.deviceCache.set('feed', 'x'.repeat(20e6)))).toBe(false);
  expect(await stored(page)).toEqual(['ana', ['ana']]);
});
