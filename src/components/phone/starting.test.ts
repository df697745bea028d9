import { launchPhone } from '../../../jest/app/launchPhone';

import { network } from '../../../jest/app/network';
import { aMember, aPoll, inMinutes } from '../../../jest/app/samples';
import { storePurchase } from '../../../jest/fakes/store';

const ID = '7b0c2f0e-5a57-4d0b-9f0e-0d3c1c1f6a11';
const poll = aPoll(ID, { question: 'Dinner tonight?' });
const signingIn = {
  'POST /auth/nonce': () => ({ nonce: 'once' }),
  'POST /auth/apple': () => ({ userId: aMember().id, sessionToken: 'fresh', isNew: false }),
  'GET /me': () => aMember(),
};

test('after a reinstall the app starts signed out, and Restore brings Pro back', async () => {
  const { phone: before } = await launchPhone();
  const pro = aMember({ isPro: true, proExpiresAt: inMinutes(20_000) });
  // iOS keeps an app's keychain entries when it is deleted, and nothing else.
  const emptied = require('../../../jest/fakes/storage').fakeAsyncStorage();
  let me = aMember();
  const app = await launchPhone({
    sameAs: { ...before, RNAsyncStorage: emptied },
    routes: { ...signingIn, 'GET /me': () => me, 'POST /subscription/verify': () => (me = pro) },
    prepare: ({ RnIap }) => RnIap.getAvailablePurchases.mockResolvedValue([storePurchase('ios')]),
  });
  await app.press('Sign in with Apple');
  await app.press('Profile', 'tab');
  await app.press('Get Pro');
  await app.press('Restore');

  expect(app.phone.RnIap.syncIOS).toHaveBeenCalledTimes(1);
  expect(network.bodiesSentTo('POST /subscription/verify')).toEqual([{ platform: 'ios', receipt: 'receipt' }]);
  expect(app.shows("You're Pro. Enjoy!")).toBe(true);
  expect(app.phone.RnIap.requestPurchase).not.toHaveBeenCalled();
});

test('a push that was tapped while the app was closed opens its poll, and Back leads Home, then out', async () => {
  const app = await launchPhone({
    os: 'android',
    polls: [poll],
    prepare: ({ NativeRNFBTurboMessaging: messaging }) =>
      messaging.getInitialNotification.mockResolvedValueOnce({ data: { type: 'result', pollId: ID } }),
  });
  expect(app.screen.queryByRole('heading', { name: 'Dinner tonight?' })).not.toBeNull();

  expect(await app.pressBack()).toBe(true);
  expect(app.screen.queryByRole('tab', { name: 'Home', selected: true })).not.toBeNull();
  await app.press('Profile', 'tab');
  expect(await app.pressBack()).toBe(true);
  expect(app.screen.queryByRole('tab', { name: 'Home', selected: true })).not.toBeNull();
  expect(await app.pressBack()).toBe(false);
});

test("a link from a cold start waits through sign-in, and the sign-in and a draft's photo outlive a restart", async () => {
  const url = `https://quickpoll.example/p/${ID}`;
  const first = await launchPhone({ os: 'android', me: null, polls: [poll], url, routes: signingIn });
  await first.press('Sign in with Apple');
  await first.wait();
  expect(first.screen.queryByRole('heading', { name: 'Dinner tonight?' })).not.toBeNull();

  await first.pressBack();
  await first.press('Create', 'tab');
  await first.press('Pick two photos');
  await first.wait(2000);

  const photoPath = `${'a'.repeat(32)}.jpg`;
  const routes = { 'POST /media': () => ({ photoPath }), 'POST /polls': () => poll };
  const second = await launchPhone({ os: 'android', sameAs: first.phone, polls: [poll], routes });
  expect(network.requests.find(({ route }) => route === 'GET /me')?.headers.Authorization).toBe('Bearer fresh');
  await second.press('Create', 'tab');
  await second.press(/^Post /);
  expect(network.bodiesSentTo('POST /media')).toMatchObject([
    { uri: 'file:///tmp/picked.jpg' },
    { uri: 'file:///tmp/second.jpg' },
  ]);
  expect(network.bodiesSentTo('POST /polls')).toMatchObject([{ optionA: { photoPath }, optionB: { photoPath } }]);
});

test("an invitation's link opens it from a cold start, and its token reaches no error report", async () => {
  const token = '0123456789abcdef0123456789abcdee';
  const author = { id: 'ada-id', handle: 'ada', displayName: 'Ada', photoPath: null };
  const app = await launchPhone({
    url: `https://quickpoll.example/i/${token}`,
    routes: { 'GET /invitations/:token': () => ({ author }) },
  });
  expect(app.shows(/Ada/)).toBe(true);

  jest.spyOn(console, 'warn').mockImplementation();
  const { recordErrorPromise } = app.phone.NativeRNFBTurboCrashlytics;
  await app.happen(() =>
    require('../../utils/platform/errorReports').reportError(new Error(`Cannot open /i/${token}`)),
  );
  expect(recordErrorPromise.mock.calls.splice(0)).toMatchObject([[{ message: 'Cannot open /i/[token]' }]]);
});
