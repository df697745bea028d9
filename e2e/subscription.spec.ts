import type { Page } from '@playwright/test';
import { expect, test } from './support/test';

const withoutStores = (page: Page) =>
  page.route('**/config', async route => {
    const config = await (await route.fetch()).json();
    await route.fulfill({ json: { ...config, stores: { ios: false, android: false } } });
  });

test('a server with no store offers no subscription', async ({ openApp, people }) => {
  const app = await openApp(await people.add('Sam'), { path: 'subscription', before: withoutStores });
  await expect(app.heading("Pro isn't on sale here yet")).toBeVisible();
  await expect(app.button(/^(Subscribe|Restore)$/)).toHaveCount(0);
});

test('a subscription known only from its receipt is not said to renew', async ({ openApp, people }) => {
  const sam = await people.add('Sam');
  await sam.subscribe();
  const app = await openApp(sam, { path: 'subscription' });
  await expect(app.text(/^Paid until .*The store shows whether it renews\.$/)).toBeVisible();
});
