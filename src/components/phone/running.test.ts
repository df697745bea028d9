import { launchPhone } from '../../../jest/app/launchPhone';

import { BANNED_MESSAGE } from '../../../domain/wire/safety';
import { CONFIG, feedPage, network } from '../../../jest/app/network';
import { aMember, aPoll, inMinutes } from '../../../jest/app/samples';
import { storePurchase } from '../../../jest/fakes/store';

const SERVER = 'http://127.0.0.1:3000';

test("on Android, a pull refreshes the feed, a link opens its poll, and the share sheet gets that poll's link", async () => {
  const app = await launchPhone({ os: 'android', polls: [aPoll('old')] });
  const fresh = aPoll('new', { question: 'Dinner tonight?' });
  network.routes['GET /feed'] = () => feedPage([fresh]);
  network.routes['GET /polls/:id'] = () => fresh;
  await app.happen(() => app.screen.getByTestId('poll-list').props.refreshControl.props.onRefresh());
  expect([app.shows('Tacos new'), app.shows('Tacos old')]).toEqual([true, false]);

  const sheet = jest.spyOn(app.native.Share, 'share');
  sheet.mockResolvedValue({ action: 'sharedAction', activityType: undefined });
  await app.openLink('https://quickpoll.example/p/new');
  await app.press(/^Share/);
  expect(sheet.mock.calls).toEqual([[{ message: expect.stringMatching(/ https:\/\/quickpoll\.example\/p\/new$/) }]]);
});

test('back from the background, the app is live and current again, and a renewal that the server missed counts', async () => {
  let me = aMember({ isPro: true, proExpiresAt: inMinutes(10) });
  let poll = aPoll('one', { myVote: 'A', votesA: 1, version: 1 });
  const renew = () => (me = aMember({ isPro: true, proExpiresAt: inMinutes(40_000) }));
  const app = await launchPhone({
    me,
    routes: {
      'GET /me': () => me,
      'GET /feed': () => feedPage([poll]),
      'GET /polls/:id': () => poll,
      'POST /subscription/verify': renew,
    },
  });
  const socket = network.socket;
  await app.moveTo('background');
  expect(socket.connected).toBe(false);

  poll = { ...poll, votesB: 3, version: 4 };
  app.phone.RnIap.getAvailablePurchases.mockResolvedValue([storePurchase('ios')]);
  await app.moveTo('active');
  await app.happen(() => network.socket.receive('connect'));
  expect([...network.socket.watched]).toEqual(['one']);
  expect(app.shows('75%')).toBe(true);
  expect(network.bodiesSentTo('POST /subscription/verify')).toHaveLength(1);
});

test("the legal sheet loads only the legal pages, and Android's Back retraces them before it closes the sheet", async () => {
  const app = await launchPhone({ os: 'android' });
  const mayLoad = (title: string, url: string) =>
    app.happen(() => webView(title).onShouldStartLoadWithRequest({ url }));
  function webView(title: string) {
    let fiber = (app.screen.getByLabelText(title) as any).unstable_fiber;
    while (!fiber.memoizedProps?.originWhitelist) fiber = fiber.return;
    return fiber.memoizedProps;
  }
  async function openPrivacy() {
    await app.press('Settings');
    await app.press('Privacy');
  }
  await app.press('Profile', 'tab');
  await openPrivacy();

  expect(await mayLoad('Privacy', `${SERVER}/privacy`)).toBe(true);
  expect(await mayLoad('Privacy', 'mailto:help@pickles.example')).toBe(false);
  expect(app.native.Linking.openURL).toHaveBeenCalledWith('mailto:help@pickles.example');
  expect(await mayLoad('Privacy', `${SERVER}/delete-account`)).toBe(false);
  expect(webView('Deleting your account').source).toEqual({ uri: `${SERVER}/delete-account` });
  await app.pressBack();
  expect(webView('Privacy').source).toEqual({ uri: `${SERVER}/privacy` });
  await app.pressBack();
  expect(app.screen.queryByLabelText('Privacy')).toBeNull();

  await openPrivacy();
  expect(await mayLoad('Privacy', `${SERVER}/app/delete-account`)).toBe(false);
  expect(app.screen.queryByRole('heading', { name: 'Delete account' })).not.toBeNull();
});

test('a banned user who signs in is told so, and is offered support in place of Retry', async () => {
  const app = await launchPhone({
    me: null,
    routes: {
      'POST /auth/nonce': () => ({ nonce: 'once' }),
      'POST /auth/apple': () => ({ error: 'forbidden', message: BANNED_MESSAGE }),
    },
  });
  await app.press('Sign in with Apple');
  expect(app.shows(BANNED_MESSAGE)).toBe(true);
  expect(app.screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  await app.press('Contact support');
  expect(app.screen.queryByRole('heading', { name: 'Support' })).not.toBeNull();
});

test('a phone whose store is off at the server is offered no subscription', async () => {
  const config = { ...CONFIG, stores: { ios: true, android: false } };
  const app = await launchPhone({ os: 'android', routes: { 'GET /config': () => config } });
  await app.press('Create', 'tab');
  expect(app.screen.queryAllByRole('button', { name: /locked|Subscribe/ }).length).toBe(0);
  await app.press('Profile', 'tab');
  await app.press('Settings');
  expect(app.screen.queryAllByRole('button', { name: /Pro$|Subscription/, includeHiddenElements: true }).length).toBe(
    0,
  );
});
