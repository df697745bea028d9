import { describe, expect, test } from 'vitest';
import { DAY } from '../../core/clock';
import { refusal } from '../../testing/refusal';
import { storesOf, verify } from '../../testing/stores';
import { warningsIn } from '../../testing/warnings';
import { useServer } from '../../testing/testServer';

const server = useServer();
const { playChanges, postFromPlay } = storesOf(server);
const play = () => server.standIns.play;
const inDays = (days: number) => +server.clock.now() + days * DAY;
const PATIENTLY = { timeout: 30_000 };

async function subscriber() {
  const user = await server.signUp();
  const token = await play().purchase(user.id, { state: 'ACTIVE' });
  expect((await verify(user, 'android', token)).body).toMatchObject({ isPro: true, subscription: { willRenew: true } });
  await server.advance();
  return { user, token, me: () => user.get('/me') };
}

test.each([
  ['IN_GRACE_PERIOD', { willRenew: true }],
  ['CANCELED', { willRenew: false }],
  ['ON_HOLD', null],
  ['PAUSED', null],
  ['EXPIRED', null],
])('the state %s gives the subscription %j, until it is active again', async (state, subscription) => {
  const { token, me } = await subscriber();
  await playChanges(token, { state });
  expect(await me()).toMatchObject({ isPro: subscription !== null, subscription });
  const expiresAt = inDays(60);
  await playChanges(token, { state: 'ACTIVE', expiresAt, orderId: 'renewal' });
  expect(await me()).toMatchObject({ isPro: true, proExpiresAt: new Date(expiresAt).toISOString() });
});

test('a pending purchase grants nothing and is not acknowledged until it is paid', async () => {
  const user = await server.signUp();
  const token = await play().purchase(user.id, { state: 'PENDING' });
  const answer = await verify(user, 'android', token);
  expect(answer).toMatchObject(refusal(400, 'invalid', 'waiting for payment'));
  expect(answer.body.reason).toBeUndefined();
  await server.advance();
  expect(play().read(token)?.acknowledged).toBe(false);
  await playChanges(token, { state: 'ACTIVE' });
  await server.advance();
  expect((await user.get('/me')).isPro).toBe(true);
  expect(play().read(token)?.acknowledged).toBe(true);
});

test('a purchase that no account holds is left unacknowledged, so Google refunds it', async () => {
  const token = await play().purchase(undefined);
  await playChanges(token);
  await server.advance();
  expect(play().read(token)?.acknowledged).toBe(false);
});

test('a voided order gives no access, whatever repeats, and the next paid order does', async () => {
  const { user, token, me } = await subscriber();
  const voidedPurchaseNotification = { purchaseToken: token, orderId: play().read(token)?.orderId, productType: 1 };
  const voided = await play().notification({ voidedPurchaseNotification });
  await postFromPlay(voided);
  await playChanges(token);
  expect(await verify(user, 'android', token)).toMatchObject(refusal(400, 'invalid', 'refunded'));
  expect((await me()).isPro).toBe(false);
  await playChanges(token, { orderId: 'renewal', expiresAt: inDays(60) });
  expect((await postFromPlay(voided)).status).toBe(200);
  expect((await me()).isPro).toBe(true);
});

test('a linked purchase takes over its account and retires the old token, once it is paid', async () => {
  const { user, token, me } = await subscriber();
  const before = await me();
  const expiresAt = inDays(10);
  const next = await play().purchase(undefined, { linkedPurchaseToken: token, expiresAt, state: 'PENDING' });
  await playChanges(next);
  expect((await me()).proExpiresAt).toBe(before.proExpiresAt);
  await playChanges(next, { state: 'ACTIVE' });
  await playChanges(token);
  expect((await me()).proExpiresAt).toBe(new Date(expiresAt).toISOString());
  expect((await verify(user, 'android', token)).status).toBe(400);
});

test('a token that was replaced before it was ever seen grants nothing', async () => {
  const old = await play().purchase(undefined);
  await playChanges(await play().purchase(undefined, { linkedPurchaseToken: old }));
  expect(await verify(await server.signUp(), 'android', old)).toMatchObject(refusal(400, 'invalid'));
});

test('another product, and a token too old for Google to keep, are refused', async () => {
  const user = await server.signUp();
  for (const fields of [{ productId: 'coins' }, { expiresAt: inDays(-61) }]) {
    const token = await play().purchase(user.id, fields);
    expect(await verify(user, 'android', token)).toMatchObject(refusal(400, 'invalid', 'no Quick Poll subscription'));
    await playChanges(token);
  }
  expect((await user.get('/me')).isPro).toBe(false);
});

test('a notification that is not from our push subscription changes nothing', async () => {
  const { token, me } = await subscriber();
  play().change(token, { state: 'EXPIRED' });
  const news = { subscriptionNotification: { purchaseToken: token } };
  const genuine = await play().notification(news);
  const cases = [
    [{ body: genuine.body }, 401, 'lacks'],
    [{ ...genuine, headers: { authorization: `${genuine.headers.authorization}AA` } }, 401, 'not signed by Google'],
    [await play().notification(news, { exp: 1 }), 401, 'expired'],
    [await play().notification(news, { aud: 'elsewhere' }), 401, 'another app'],
    [await play().notification(news, { email: 'other@example.com' }), 401, 'another service account'],
    [await play().notification(news, { email_verified: false }), 401, 'another service account'],
    [await play().notification({ ...news, packageName: 'app.other' }), 400, 'another app'],
    [{ ...genuine, body: { message: { data: '???' } } }, 400, 'message.data'],
  ] as const;
  for (const [request, status, words] of cases) {
    expect(await postFromPlay(request)).toMatchObject(
      refusal(status, status === 401 ? 'unauthorized' : 'invalid', words),
    );
  }
  expect((await postFromPlay(await play().notification({ testNotification: {} }))).status).toBe(200);
  expect((await me()).isPro).toBe(true);
});

test('a wrong audience is logged with the setting to check, once however many notifications it refuses', async () => {
  await server.restart();
  server.logs.length = 0;
  const misaddressed = await play().notification({ testNotification: {} }, { aud: 'elsewhere' });
  for (let sent = 0; sent < 5; sent++) expect((await postFromPlay(misaddressed)).status).toBe(401);
  expect(warningsIn(server.logs).match(/check PLAY_PUSH_AUDIENCE/g)).toHaveLength(1);
});

test("a notification is told to come again while Google's keys are out of reach, and the log says so", async () => {
  await server.restart();
  const notification = await play().notification({ testNotification: {} });
  play().setOutage('unavailable');
  expect(await postFromPlay(notification)).toMatchObject(refusal(503, 'unavailable'));
  play().setOutage(null);
  expect(warningsIn(server.logs)).toContain("Google's signing keys can't be fetched");
});

describe('while Google Play is out of reach', () => {
  test('receipts and notifications are told to come again, and then count', async () => {
    const user = await server.signUp();
    const purchaseToken = await play().purchase(user.id);
    const notification = await play().notification({ subscriptionNotification: { purchaseToken } });
    play().setOutage('unavailable');
    expect(await verify(user, 'android', purchaseToken)).toMatchObject(refusal(503, 'unavailable', 'safe'));
    expect(await postFromPlay(notification)).toMatchObject(refusal(503, 'unavailable'));
    play().setOutage(null);
    expect((await postFromPlay(notification)).status).toBe(200);
    expect((await user.get('/me')).isPro).toBe(true);
    expect(warningsIn(server.logs)).toContain('Google Play answered 503 (The service is unavailable.)');
    expect(JSON.stringify(server.logs)).not.toContain(purchaseToken);
  });

  test('the acknowledgement is tried again, after a restart too', async () => {
    const user = await server.signUp();
    const token = await play().purchase(user.id);
    play().refuseAcknowledgements(true);
    expect((await verify(user, 'android', token)).body.isPro).toBe(true);
    await server.advance();
    expect(play().read(token)?.acknowledged).toBe(false);
    expect(server.logs).toContainEqual(expect.objectContaining({ level: 40, during: 'acknowledge Play purchases' }));
    await server.restart();
    await server.advance(60);
    expect(play().read(token)?.acknowledged).toBe(true);
  });

  test("a look-up that hangs stalls nobody's vote, and can be made again", async () => {
    const author = await server.signUp();
    const buyer = await server.signUp();
    const poll = await author.post();
    const token = await play().purchase(buyer.id);
    await server.advance();
    const turnedAway = play().turnedAway();
    play().setOutage('hang');
    let isAnswered = false;
    const verifying = verify(buyer, 'android', token).finally(() => (isAnswered = true));
    await expect.poll(play().turnedAway, PATIENTLY).toBeGreaterThan(turnedAway);
    expect((await buyer.vote(poll)).status).toBe(200);
    expect(isAnswered).toBe(false);
    play().setOutage(null);
    play().dropWaiting();
    expect(await verifying).toMatchObject(refusal(503, 'unavailable'));
    expect((await verify(buyer, 'android', token)).body.isPro).toBe(true);
    expect(warningsIn(server.logs)).toContain('Google Play gave no answer');
  });
});
