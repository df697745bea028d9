import { randomUUID } from 'node:crypto';
import { eq, isNull } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { signIn } from '../../testing/client';
import { warningsIn } from '../../testing/warnings';
import { useServer } from '../../testing/testServer';
import { appleGrants } from '../../schema/signIn';

const server = useServer();
const apple = () => server.standIns.appleId;
const grantsOf = (user: { id: string }) => server.db.select().from(appleGrants).where(eq(appleGrants.userId, user.id));
const awaitingRevocation = () => server.db.$count(appleGrants, isNull(appleGrants.userId));

/** A sign-in has fetched Apple's keys by then, as on any server that has been up for a moment. */
async function takeAppleDown(outage: 'unavailable' | 'hang' = 'unavailable') {
  const user = await server.signUp();
  await server.advance();
  apple().setOutage(outage);
  return user;
}

test("deletion revokes Apple's tokens, each under its own client id", async () => {
  const user = await server.signUp();
  const { sub } = user;
  await server.advance();
  await server.signIn({ sub });
  await signIn(server.url, request => apple().signIn({ ...request, clientId: apple().settings.servicesId }), { sub });
  await server.advance();
  const stored = await grantsOf(user);
  expect(stored.map(grant => grant.clientId).sort()).toEqual(['app.quickpoll', 'app.quickpoll.web']);
  expect(apple().refreshTokens(sub)).toHaveLength(3);
  const decoded = stored.flatMap(({ sealed }) => [
    sealed,
    ...sealed.split('.').map(part => Buffer.from(part, 'base64url')),
  ]);
  for (const token of apple().refreshTokens(sub)) expect(decoded.join()).not.toContain(token);

  await user.ok('DELETE', '/me');
  await server.advance();
  expect(apple().refreshTokens(sub)).toEqual([]);
  expect(await awaitingRevocation()).toBe(0);
});

test('with Apple down, sign-in succeeds and the code is exchanged later', async () => {
  await takeAppleDown();
  const user = await server.signUp();
  await server.advance();
  expect(apple().refreshTokens(user.sub)).toEqual([]);
  apple().setOutage(null);
  await server.advance(30);
  expect(apple().refreshTokens(user.sub)).toHaveLength(1);
  expect(warningsIn(server.logs)).toContain('/auth/token');
});

test('with Apple down, deletion succeeds and the revocation survives a restart', async () => {
  const user = await takeAppleDown();
  await user.ok('DELETE', '/me');
  await server.advance(24 * 3600);
  expect(apple().refreshTokens(user.sub)).toHaveLength(1);
  await server.restart();
  await server.advance(3600);
  expect(apple().refreshTokens(user.sub)).toEqual([]);
  expect(await awaitingRevocation()).toBe(0);
  expect(warningsIn(server.logs)).toContain('/auth/revoke');
});

test('an account deleted before its code was exchanged is revoked all the same', async () => {
  await takeAppleDown();
  const user = await server.signUp();
  await user.ok('DELETE', '/me');
  await server.advance();
  expect(await awaitingRevocation()).toBe(1);
  apple().setOutage(null);
  await server.advance(30);
  expect(apple().hasConsented(user.sub)).toBe(false);
  expect(await awaitingRevocation()).toBe(0);
});

test('a code that has run out is given up without asking Apple', async () => {
  await takeAppleDown();
  const user = await server.signUp();
  await server.db
    .update(appleGrants)
    .set({ codeExpiresAt: new Date(0) })
    .where(eq(appleGrants.userId, user.id));
  await server.advance();
  await server.advance(30);
  expect(await grantsOf(user)).toEqual([]);
  apple().setOutage(null);
});

test("a missing, unknown or someone else's code does not fail the sign-in, and is not kept", async () => {
  const { authorizationCode: borrowed } = await apple().signIn({ sub: randomUUID(), nonce: 'n' });
  for (const authorizationCode of [null, 'unknown', borrowed]) {
    const user = await signIn(server.url, async request => ({ ...(await apple().signIn(request)), authorizationCode }));
    await server.advance();
    expect(await grantsOf(user)).toEqual([]);
  }
});

test('an exchange that hangs holds up no sign-in, vote or deletion', async () => {
  const author = await takeAppleDown('hang');
  const turnedAway = apple().turnedAway();
  const voter = await server.signUp();
  await expect.poll(apple().turnedAway, { timeout: 30_000 }).toBeGreaterThan(turnedAway);
  expect((await voter.vote(await author.post())).status).toBe(200);
  await voter.ok('DELETE', '/me');
  expect(apple().hasConsented(voter.sub)).toBe(true);
  apple().setOutage(null);
  apple().dropWaiting();
  await server.advance(30);
  expect(apple().hasConsented(voter.sub)).toBe(false);
});
