import { expect } from '@playwright/test';
import { test } from './adapterPage';

const link = { message: 'Help me pick', url: 'https://quickpoll.example/p/1' };

test('a link is copied where there is no share sheet, but not after a closed one', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const share = () => page.evaluate(shared => adapters.shareLink(shared), link);

  await page.evaluate('navigator.share = undefined');
  expect(await share()).toBe('copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(link.url);

  await page.evaluate("void (navigator.share = () => Promise.reject(new DOMException('Closed', 'AbortError')))");
  expect(await share()).toBe('cancelled');
});

test("contacts come from the browser's picker, and are denied without one", async ({ page }) => {
  const read = () => page.evaluate(() => adapters.readContactEmails());
  expect(await read()).toEqual({ kind: 'denied' });

  await page.evaluate("navigator.contacts = { select: async () => [{ email: ['Ana@example.com'] }, { email: [] }] }");
  expect(await read()).toEqual({ kind: 'granted', emails: ['ana@example.com'] });
});
