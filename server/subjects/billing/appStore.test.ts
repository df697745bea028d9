import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DAY } from '../../core/clock';
import { refusal } from '../../testing/refusal';
import { DAYS, storesOf, verify } from '../../testing/stores';
import { useServer } from '../../testing/testServer';
import { warningsIn } from '../../testing/warnings';

const server = useServer();
const { appStoreSays, postFromAppStore } = storesOf(server);
const store = () => server.standIns.appStore;
const iso = (time: number) => new Date(time).toISOString();
const [EXPIRED, BILLING_RETRY, GRACE] = [{ status: 2 }, { status: 3 }, { status: 4 }];

const renewalOf = (period: any, fields: object = {}) => ({
  ...period,
  transactionId: `${period.transactionId}1`,
  purchaseDate: period.expiresDate,
  expiresDate: period.expiresDate + 30 * DAY,
  ...fields,
});
const refundOf = (period: any) => ({ ...period, revocationDate: period.purchaseDate + 1, revocationReason: 0 });

async function subscriber() {
  const user = await server.signUp();
  const first: any = store().transaction({ appAccountToken: user.id.toUpperCase() });
  const receipt = await store().sign(first);
  expect((await verify(user, 'ios', receipt)).body.isPro).toBe(true);
  return { user, first, receipt, me: () => user.get('/me') };
}

test('a renewal extends access, and the first receipt does not shorten it again', async () => {
  const { user, first, receipt } = await subscriber();
  await appStoreSays({ type: 'DID_RENEW', transaction: renewalOf(first) });
  await server.advance(45 * DAYS);
  expect((await verify(user, 'ios', receipt)).body).toMatchObject({
    isPro: true,
    proExpiresAt: iso(first.expiresDate + 30 * DAY),
    subscription: { platform: 'ios', willRenew: true },
  });
});

test('turning auto-renew off ends nothing, and a restore does not turn it back on', async () => {
  const { user, first } = await subscriber();
  await appStoreSays({ type: 'DID_CHANGE_RENEWAL_STATUS', transaction: first, renewal: { autoRenewStatus: 0 } });
  expect((await verify(user, 'ios', await store().sign(first))).body).toMatchObject({
    isPro: true,
    proExpiresAt: iso(first.expiresDate),
    subscription: { willRenew: false },
  });
});

test('a grace period keeps access until its end', async () => {
  const { first, me } = await subscriber();
  await server.advance(31 * DAYS);
  const renewal = { gracePeriodExpiresDate: first.expiresDate + 16 * DAY };
  await appStoreSays({ type: 'DID_FAIL_TO_RENEW', transaction: first, renewal, data: GRACE });
  expect(await me()).toMatchObject({ isPro: true, proExpiresAt: iso(renewal.gracePeriodExpiresDate) });
  await server.advance(15 * DAYS);
  expect((await me()).isPro).toBe(false);
});

test('a grace period with no end date lasts until Apple ends it', async () => {
  const { first, me } = await subscriber();
  await server.advance(31 * DAYS);
  await appStoreSays({ type: 'DID_FAIL_TO_RENEW', transaction: first, data: GRACE });
  expect((await me()).isPro).toBe(true);
  await appStoreSays({ type: 'GRACE_PERIOD_EXPIRED', transaction: first, data: BILLING_RETRY });
  expect((await me()).isPro).toBe(false);
});

test('an old receipt cannot undo a refund, for its account or the next', async () => {
  const { user, first, receipt, me } = await subscriber();
  await appStoreSays({ type: 'REFUND', transaction: refundOf(first) });
  expect(await verify(user, 'ios', receipt)).toMatchObject(refusal(400, 'invalid', 'refunded'));
  expect(await me()).toMatchObject({ isPro: false, proExpiresAt: null });
  await user.ok('DELETE', '/me');
  expect(await verify(await server.signUp(), 'ios', receipt)).toMatchObject(refusal(400, 'invalid', 'refunded'));
});

test('a refund is learnt from a receipt too, and Apple can reverse it', async () => {
  const { user, first, me } = await subscriber();
  expect((await verify(user, 'ios', await store().sign(refundOf(first)))).status).toBe(400);
  expect((await me()).isPro).toBe(false);
  await appStoreSays({ type: 'REFUND_REVERSED', transaction: first });
  expect((await me()).isPro).toBe(true);
});

test('a refund of an earlier month leaves the present one', async () => {
  const { first, me } = await subscriber();
  await appStoreSays({ type: 'DID_RENEW', transaction: renewalOf(first) });
  await appStoreSays({ type: 'REFUND', transaction: refundOf(first) });
  expect((await me()).proExpiresAt).toBe(iso(first.expiresDate + 30 * DAY));
});

test('a purchase whose receipt never arrives reaches its buyer by notification', async () => {
  const user = await server.signUp();
  await appStoreSays({ type: 'SUBSCRIBED', transaction: store().transaction({ appAccountToken: user.id }) });
  expect((await user.get('/me')).isPro).toBe(true);
});

test('paying again from another account moves the subscription there', async () => {
  const { user, first, receipt, me } = await subscriber();
  await server.advance(31 * DAYS);
  await appStoreSays({ type: 'EXPIRED', transaction: first, renewal: { autoRenewStatus: 0 }, data: EXPIRED });
  const next = await server.signUp();
  const again = await store().sign(renewalOf(first, { appAccountToken: next.id }));
  expect((await verify(next, 'ios', again)).body).toMatchObject({ isPro: true, subscription: { willRenew: null } });
  expect(await verify(user, 'ios', receipt)).toMatchObject(refusal(409, 'receipt_in_use'));
  expect((await me()).isPro).toBe(false);
});

test('whether a subscription renews is unknown until Apple says, and the app hears when it does', async () => {
  const { user, first, me } = await subscriber();
  expect((await me()).subscription).toEqual({ platform: 'ios', willRenew: null });
  const socket = await user.connect();
  const changes: unknown[] = [];
  socket.on('me:changed', change => changes.push(change));
  await appStoreSays({ type: 'SUBSCRIBED', transaction: first });
  expect((await me()).subscription).toEqual({ platform: 'ios', willRenew: true });
  await expect.poll(() => changes, { timeout: 30_000 }).toContainEqual({ topics: ['profile'] });
});

test("a refund tells the subscriber's open app at once", async () => {
  const user = await server.signUp();
  const first = store().transaction({ appAccountToken: user.id });
  await appStoreSays({ type: 'SUBSCRIBED', transaction: first });
  const socket = await user.connect();
  const plans: boolean[] = [];
  socket.on('me:changed', async () => plans.push((await user.get('/me')).isPro));
  await appStoreSays({ type: 'REFUND', transaction: refundOf(first) });
  await expect.poll(() => plans, { timeout: 30_000 }).toContain(false);
});

test('only an expired or refunded purchase is answered as ended', async () => {
  const { user, first, receipt } = await subscriber();
  await server.advance(31 * DAYS);
  expect((await verify(user, 'ios', receipt)).body).toMatchObject({ error: 'invalid', reason: 'ended' });
  const refunded = await store().sign(refundOf(first));
  expect((await verify(user, 'ios', refunded)).body).toMatchObject({ error: 'invalid', reason: 'ended' });
});

test('a notification for another app id is logged with the setting to check, once', async () => {
  await server.restart();
  server.logs.length = 0;
  const transaction = store().transaction({ environment: 'Production' });
  const body = await store().notification({ type: 'SUBSCRIBED', transaction, data: { appAppleId: 42 } });
  for (let sent = 0; sent < 5; sent++) expect((await postFromAppStore(body)).status).toBe(400);
  expect(warningsIn(server.logs).match(/check APP_STORE_APP_ID/g)).toHaveLength(1);
});

test('a TEST notification is accepted', () => appStoreSays({ type: 'TEST' }));

describe('what is refused changes nothing', () => {
  const withPayloadOf = (signed: string, other: string) => signed.replace(/\..*\./, `.${other.split('.')[1]}.`);

  test.each([
    [{ bundleId: 'app.other' }, 'another app'],
    [{ environment: 'Xcode' }, 'environment'],
    [{ environment: 'LocalTesting' }, 'environment'],
    [{ productId: 'coins' }, ''],
    [{ transactionId: undefined }, 'not a purchase'],
  ])('a receipt with %j', async (fields, logged) => {
    const user = await server.signUp();
    const receipt = await store().sign(store().transaction(fields));
    const answer = await verify(user, 'ios', receipt);
    expect(answer).toMatchObject(refusal(400, 'invalid', 'no Quick Poll subscription'));
    expect(answer.body.reason).toBeUndefined();
    expect(warningsIn(server.logs)).toContain(logged);
    expect((await user.get('/me')).isPro).toBe(false);
  });

  test('an edited receipt, and edited or misaddressed notifications', async () => {
    const { user, first, receipt, me } = await subscriber();
    const before = await me();
    const edited = withPayloadOf(receipt, await store().sign(renewalOf(first)));
    expect(await verify(user, 'ios', edited)).toMatchObject(refusal(400, 'invalid'));
    expect(warningsIn(server.logs)).toContain('not signed');

    const refund = (data?: object) => store().notification({ type: 'REFUND', transaction: refundOf(first), data });
    for (const body of [
      { signedPayload: withPayloadOf(receipt, (await refund()).signedPayload) },
      { signedPayload: '' },
      await refund({ signedTransactionInfo: edited }),
      await refund({ signedRenewalInfo: edited }),
      await refund({ bundleId: 'app.other' }),
    ]) {
      expect(await postFromAppStore(body)).toMatchObject(refusal(400, 'invalid'));
    }
    expect(await me()).toEqual(before);
  });
});

test('any order and repetition of notifications and receipts ends in the state of the true order', async () => {
  const events = fc.constantFrom('renew', 'stop renewing', 'grace', 'grace ends', 'refund', 'reverse', 'restore');
  const deliveries = fc.array(events, { minLength: 2, maxLength: 5 }).chain(history => {
    const twice = [0, ...history.map((_, index) => index + 1)].flatMap(index => [index, index]);
    return fc.tuple(fc.constant(history), fc.shuffledSubarray(twice, { minLength: twice.length }));
  });

  /** Signs the history in order and delivers it as given. The model says what it must come to. */
  async function check([history, order]: [string[], number[]]) {
    const user = await server.signUp();
    let period: any = store().transaction({ appAccountToken: user.id });
    let [renews, inGrace, isRefunded] = [true, false, false];
    const sends = [];
    for (const event of ['buy', ...history]) {
      if (event === 'renew') [period, renews, inGrace, isRefunded] = [renewalOf(period), true, false, false];
      if (event === 'stop renewing') renews = false;
      if (event.startsWith('grace')) inGrace = event === 'grace';
      if (event === 'refund' || event === 'reverse') isRefunded = event === 'refund';
      const transaction = isRefunded ? refundOf(period) : period;
      const renewal = { autoRenewStatus: +renews, gracePeriodExpiresDate: period.expiresDate + 3 * DAY };
      const receipt = await store().sign(transaction);
      const body = await store().notification({ type: event, transaction, renewal, data: inGrace ? GRACE : {} });
      sends.push(() => (event === 'restore' ? verify(user, 'ios', receipt) : postFromAppStore(body)));
    }
    for (const index of order) expect((await sends[index]!()).status).toBeLessThan(500);
    expect(await user.get('/me')).toMatchObject({
      proExpiresAt: isRefunded ? null : iso(period.expiresDate + (inGrace ? 3 * DAY : 0)),
      subscription: isRefunded ? null : { willRenew: renews },
    });
  }
  await fc.assert(fc.asyncProperty(deliveries, check), { seed: 4, numRuns: 15 });
});
