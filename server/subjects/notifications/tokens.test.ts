import { expect, test } from 'vitest';
import { phonesOn } from '../../testing/phones';
import { useServer } from '../../testing/testServer';

const server = useServer();
const phones = phonesOn(server);

async function requestFrom(user: { id: string }) {
  await (await server.signUp()).ok('POST', '/friend-requests', { userId: user.id });
}

test('each device has its token, and signing out ends only that one', async () => {
  const phone = await phones.signUp();
  const tablet = await phones.connect(await server.signIn({ sub: phone.sub }));
  await requestFrom(phone);
  expect(await phone.heard('request')).toHaveLength(1);

  await phone.ok('POST', '/auth/sign-out');
  await requestFrom(phone);
  expect(await phone.heard('request')).toHaveLength(1);
  expect(await tablet.heard('request')).toHaveLength(2);
});

test('another account that registers a token takes it over', async () => {
  const first = await phones.signUp();
  const second = await phones.connect(await server.signUp(), first.pushToken);
  await requestFrom(first);
  expect(await second.heard('request')).toEqual([]);
  await requestFrom(second);
  expect(await second.heard('request')).toHaveLength(1);
});

test('accounts that register one token at the same moment leave it with one of them', async () => {
  const rivals = await Promise.all((await server.signUpMany(8)).map(rival => phones.connect(rival, 'shared')));
  for (const rival of rivals) await requestFrom(rival);
  expect(await rivals[0].heard('request')).toHaveLength(1);
});

test('a refreshed token replaces the old one', async () => {
  const user = await phones.signUp();
  const heardOnOld = user.heard;
  await phones.connect(user);
  await requestFrom(user);
  expect(await heardOnOld('request')).toEqual([]);
  expect(await user.heard('request')).toHaveLength(1);
});

test('a token that FCM rejects is dropped, and not tried again', async () => {
  const { fcm } = server.standIns;
  const user = await phones.signUp();
  fcm.unregister(user.pushToken);
  await requestFrom(user);
  expect(await user.heard('request')).toEqual([]);

  fcm.setOutage('unavailable');
  await requestFrom(user);
  await server.advance(60);
  fcm.setOutage(null);
  expect(fcm.turnedAway()).toBe(0);
});

test.each(['', 'two words', 'x'.repeat(3000), 7])(
  'a token that Firebase cannot have made is refused (%#)',
  async token => {
    const answer = await (await server.signUp()).send('PUT', '/me/push-token', { token });
    expect(answer).toMatchObject({ status: 400, body: { error: 'invalid' } });
  },
);

test("a token from another Firebase project is dropped, with a warning in case the server's key is the wrong one", async () => {
  const { fcm } = server.standIns;
  const user = await phones.signUp();
  fcm.refuse(user.pushToken, 'SENDER_ID_MISMATCH');
  for (let turn = 0; turn < 2; turn++) await requestFrom(user).then(() => server.advance(600));

  expect(fcm.refusals(user.pushToken)).toBe(1);
  expect(server.logs).toContainEqual(expect.objectContaining({ reasons: ['FCM answered 403 SENDER_ID_MISMATCH'] }));
});

test("a push that Apple refuses is not tried again, and the phone's token is kept", async () => {
  const { fcm } = server.standIns;
  const user = await phones.signUp();
  fcm.refuse(user.pushToken, 'THIRD_PARTY_AUTH_ERROR');
  await requestFrom(user);
  await server.advance();
  fcm.refuse(user.pushToken, null);
  await server.advance(600);
  expect(await user.heard('request')).toEqual([]);

  await requestFrom(user);
  expect(await user.heard('request')).toHaveLength(1);
});

test('a push over quota waits a minute', async () => {
  const { fcm } = server.standIns;
  const user = await phones.signUp();
  fcm.refuse(user.pushToken, 'QUOTA_EXCEEDED');
  await requestFrom(user);
  await server.advance();
  fcm.refuse(user.pushToken, null);
  await server.advance(30);
  expect(await user.heard('request')).toEqual([]);
  await server.advance(30);
  expect(await user.heard('request')).toHaveLength(1);
});
