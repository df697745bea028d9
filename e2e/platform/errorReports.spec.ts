import { expect } from '@playwright/test';
import { test } from './adapterPage';

const keyFor = (origin: string) => ({
  apiKey: '0123456789abcdef0123456789abcdef',
  endpoints: { notify: `${origin}/notify`, sessions: `${origin}/sessions` },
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

test("an invitation's token in the page's address reaches no report", async ({ page, site }) => {
  const token = '0123456789abcdef0123456789abcdee';
  await page.goto(`${site.origin}/app/i/${token}`);
  await page.evaluate(key => {
    adapters.errorReports.start();
    adapters.errorReports.configure(key);
    // An inline handler's stack frame is the page's own address.
    document.body.innerHTML = '<button onclick="throw new Error(location.pathname)"></button>';
    document.querySelector('button')!.click();
  }, keyFor(site.origin));
  await expect.poll(() => site.posted.length).toBe(1);
  expect(site.posted[0]).toContain('/app/i/[token]');
  expect(site.posted[0]).not.toContain(token);
});

for (const [apiKey, host] of [
  ['0123456789abcdef0123456789abcdef', 'notify.bugsnag.com'],
  ['0000056789abcdef0123456789abcdef', 'notify.bugsnag.smartbear.com'],
]) {
  test(`with no endpoints set, Bugsnag's own choice of ${host} stands`, async ({ page }) => {
    await page.context().setOffline(true);
    await page.evaluate(apiKey => {
      // Notes the address, and sends nothing.
      XMLHttpRequest.prototype.open = (_method: string, url: string | URL) => void (document.title = String(url));
      XMLHttpRequest.prototype.setRequestHeader = XMLHttpRequest.prototype.send = () => {};
      adapters.errorReports.configure({ apiKey });
      adapters.reportError(new Error('Heard'));
    }, apiKey);
    await expect(page).toHaveTitle(`https://${host}`);
  });
}
