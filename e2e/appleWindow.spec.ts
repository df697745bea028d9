import { readyWith, startAppleFront, type AppleFront } from './support/appleFront';
import { expect, test as base } from './support/test';
import { WebKit } from './support/WebKit';

const test = base.extend<{ front: AppleFront; safari: WebKit }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async safari({}, provide) {
    const safari = await WebKit.start();
    await provide(safari);
    await safari.stop();
  },

  async front({ server, people }, provide) {
    people.enrol('Robin');
    const front = await startAppleFront(server.url, 'Robin');
    await provide(front);
    front.close();
  },
});

const INSTAGRAM = 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 Mobile Instagram 350.0';

test("in WebKit, a newcomer goes from a poll's link through Apple's window to a stored vote", async ({
  safari,
  front,
  people,
}) => {
  test.slow();
  const ada = await people.add('Ada');
  const poll = await ada.post();
  await safari.open(`${front.url}/p/${poll.id}`);
  await safari.tap(/Ramen/);
  await safari.see(`${readyWith(1)} [role=button]`, /^Sign in with Apple$/);
  await safari.tap(/^Sign in with Apple$/);
  await safari.see('input', /^robin/);
  await safari.tap(/^Save$/);
  await safari.see('[data-testid=total-votes]', /^1 vote$/);
  expect(await ada.read(poll)).toMatchObject({ votesA: 0, votesB: 1 });
});

test("Apple's window opens inside the tap, also after the page has waited longer than a nonce lasts", async ({
  openApp,
  front,
  server,
}) => {
  const app = await openApp(null, { baseURL: front.url, before: page => page.clock.install() });
  await expect(app.page.locator(readyWith(1))).toBeAttached();
  for (const attempts of [2, 3, 4]) {
    await server.advance(4 * 60);
    await app.page.clock.fastForward('04:00');
    await expect(app.page.locator(readyWith(attempts))).toBeAttached();
  }
  await app.button('Sign in with Apple').tap();
  await expect(app.field('Display name')).toHaveValue('Robin');
});

test('a blocked window says what to do, and Retry opens it', async ({ openApp, front }) => {
  const app = await openApp(null, { baseURL: front.url });
  await expect(app.page.locator(readyWith(1))).toBeAttached();
  await app.page.evaluate('window.blocksPopUps = true');
  await app.button('Sign in with Apple').tap();
  await expect(app.page.getByRole('alert')).toHaveText(/blocked Apple's sign-in window.*allow pop-ups/);

  await expect(app.page.locator(readyWith(2))).toBeAttached();
  await app.page.evaluate('window.blocksPopUps = false');
  await app.button('Retry').tap();
  await expect(app.field('Display name')).toHaveValue('Robin');
});

test("a chat app's built-in browser says to open the link in a real one, before the tap and after", async ({
  openApp,
  front,
}) => {
  const app = await openApp(null, { baseURL: front.url, userAgent: INSTAGRAM });
  await expect(app.text(/choose "Open in browser"/)).toBeVisible();
  await app.page.evaluate('window.blocksPopUps = true');
  await app.button('Sign in with Apple').tap();
  await expect(app.page.getByRole('alert')).toHaveText(/choose "Open in browser"/);
});
