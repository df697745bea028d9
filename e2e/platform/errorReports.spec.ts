import { expect } from '@playwright/test';
import { test } from './adapterPage';

const keyFor = (origin: string) => ({
  apiKey: '0123456789abcdef0123456789abcdef',
  notifyUrl: `${origin}/notify`,
  sessionsUrl: `${origin}/sessions`,
});

test("Bugsnag gets the browser's errors, early ones too, with the user id and nothing private", async ({
  page,
  site,
}) => {
  await page.goto(`${site.origin}/app/p/PRIVATE?from=PRIVATE`);
  await page.evaluate(key => {
    adapters.errorReports.start();
    adapters.errorReports.setUser('user-1');
    adapters.reportError(new RangeError('Early, about "PRIVATE or salad"'));
    adapters.errorReports.configure(key);
  }, keyFor(site.origin));
  await expect.poll(() => site.posted.length).toBe(1);

  await page.evaluate(async () => {
    console.log('PRIVATE');
    await fetch('/users?handle=PRIVATE');
    document.body.appendChild(Object.assign(document.createElement('button'), { textContent: 'PRIVATE' })).click();
  });
  await page.addScriptTag({ content: "throw new TypeError('Uncaught, for PRIVATE@example.com')" });
  await page.addScriptTag({ content: "Promise.reject(new SyntaxError('Rejected, with Bearer PRIVATE'))" });
  await expect.poll(() => site.posted.length).toBe(3);

  const events = site.posted.map(body => JSON.parse(body).events[0]);
  expect(
    events.map(({ exceptions, unhandled, user }) => [exceptions[0].errorClass, unhandled, user.id]).sort(),
  ).toEqual([
    ['RangeError', false, 'user-1'],
    ['SyntaxError', true, 'user-1'],
    ['TypeError', true, 'user-1'],
  ]);
  expect(site.posted.join()).not.toContain('PRIVATE');
});

test('without a key, the browser sends nothing', async ({ page, site }) => {
  const requests: string[] = [];
  page.on('request', request => requests.push(request.url()));
  await page.evaluate(async () => {
    adapters.errorReports.configure(null);
    adapters.reportError(new Error('Unheard'));
    await fetch('/last');
  });
  expect(requests).toEqual([`${site.origin}/last`]);
});
