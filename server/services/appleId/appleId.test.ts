import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { startAppleIdStandIn } from '../../local/standIns/appleId';
import { pemOf } from '../../local/standIns/signingKey';
import { createAppleId } from './appleId';

const folder = mkdtempSync(join(tmpdir(), 'apple-id-'));
const apple = await startAppleIdStandIn({ folder });
const appleId = createAppleId(apple.settings);
const { bundleId, servicesId } = apple.settings;

afterAll(async () => {
  await apple.close();
  rmSync(folder, { recursive: true });
});

test.each([
  [true, 'sam@example.com'],
  ['true', 'sam@example.com'],
  [false, null],
  ['false', null],
  [undefined, null],
])('email_verified %j gives the address %j', async (email_verified, email) => {
  const claims = { email_verified };
  const { identityToken } = await apple.signIn({ sub: 'sam', nonce: 'n', email: 'sam@example.com', claims });
  expect(await appleId.verifyIdentity(identityToken, 'n')).toMatchObject({ sub: 'sam', email });
});

test.each([bundleId, servicesId])('a code for %s is good once, and for that client only', async clientId => {
  const { authorizationCode } = await apple.signIn({ sub: clientId, nonce: 'n', clientId });
  expect(await appleId.exchangeCode(authorizationCode, clientId === bundleId ? servicesId : bundleId)).toBeNull();
  const granted = await appleId.exchangeCode(authorizationCode, clientId);
  expect(granted).toEqual({ sub: clientId, refreshToken: apple.refreshTokens(clientId)[0] });
  expect(await appleId.exchangeCode(authorizationCode, clientId)).toBeNull();
});

test('a wrong developer key is a fault to retry, not a spent code', async () => {
  const privateKey = pemOf(generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey);
  const { authorizationCode } = await apple.signIn({ sub: 'kim', nonce: 'n' });
  const misconfigured = createAppleId({ ...apple.settings, privateKey });
  await expect(misconfigured.exchangeCode(authorizationCode, bundleId)).rejects.toThrow('invalid_client');
});

test("a good token is 'unavailable', not 'unauthorized', while Apple's keys are out of reach", async () => {
  const { identityToken } = await apple.signIn({ sub: 'kim', nonce: 'n' });
  const justStarted = createAppleId(apple.settings);
  apple.setOutage('unavailable');
  await expect(justStarted.verifyIdentity(identityToken, 'n')).rejects.toMatchObject({ code: 'unavailable' });
  apple.setOutage(null);
  expect(await justStarted.verifyIdentity(identityToken, 'n')).toMatchObject({ sub: 'kim' });
});

test.each([
  JSON.stringify({ type: 'consent-revoked', sub: 'kim', event_time: 1_700_000_000_000 }),
  { type: 'consent-revoked', sub: 'kim', event_time: 1_700_000_000 },
])('an account event is read from %j', async events => {
  const { payload } = await apple.notification({ type: '', sub: '', claims: { events, exp: undefined } });
  expect(await appleId.verifyNotification(payload)).toEqual({
    type: 'consent-revoked',
    sub: 'kim',
    happenedAt: new Date(1_700_000_000_000),
  });
});

test("the stand-in's keys and codes outlive it", async () => {
  const { identityToken, authorizationCode } = await apple.signIn({ sub: 'lee', nonce: 'n' });
  const restarted = await startAppleIdStandIn({ folder });
  const client = createAppleId(restarted.settings);
  expect(await client.verifyIdentity(identityToken, 'n')).toMatchObject({ sub: 'lee' });
  expect(await client.exchangeCode(authorizationCode, bundleId)).toMatchObject({ sub: 'lee' });
  await restarted.close();
});
