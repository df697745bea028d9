import { expect, test } from 'vitest';
import { everyRow } from '../../testing/stored';
import { useServer } from '../../testing/testServer';

const server = useServer();

test('setup takes a handle as people type it, and a handle has one owner', async () => {
  const rivals = [await server.signIn(), await server.signIn()];
  const answers = await Promise.all(
    rivals.map((rival, place) =>
      rival.send('PATCH', '/me', { displayName: ' Sam ', handle: [' @Sam_1 ', 'SAM_1'][place] }),
    ),
  );
  expect(answers.sort((a, b) => a.status - b.status)).toMatchObject([
    { status: 200, body: { displayName: 'Sam', handle: 'sam_1', title: 'Cucumber', isPro: false } },
    { status: 409, body: { error: 'handle_taken', field: 'handle' } },
  ]);
});

test.each([
  [{ handle: 'nameless' }, 'displayName'],
  [{ displayName: 'S', handle: 'short_name' }, 'displayName'],
  [{ displayName: 'Sam', handle: 'no spaces' }, 'handle'],
  [{ timeZone: 'Mars/Olympus' }, 'timeZone'],
  [{ notifPrefs: { daily: 'no' } }, 'notifPrefs'],
])('%j is refused by the name of its field', async (change, field) => {
  expect(await (await server.signIn()).send('PATCH', '/me', change)).toMatchObject({
    status: 400,
    body: { error: 'invalid', field },
  });
});

test('notification settings merge, and what the server decides cannot be set', async () => {
  const user = await server.signUp();
  await Promise.all([{ daily: false }, { nudges: false }].map(notifPrefs => user.ok('PATCH', '/me', { notifPrefs })));
  const me = await user.ok('PATCH', '/me', { votesCast: 500, isPro: true, proExpiresAt: '2099-01-01T00:00:00Z' });
  expect(me).toMatchObject({ votesCast: 0, isPro: false });
  expect(me.notifPrefs).toEqual({ friendPosts: true, results: true, nudges: false, requests: true, daily: false });
  expect(Object.keys(me)).not.toContain('appleSub');
});

test('a sign-in lasts 90 days from its last use, a vote included, and only its hash is stored', async () => {
  const [reader, voter, absent] = await server.signUpMany(3);
  expect(JSON.stringify(await everyRow(server.db))).not.toContain(reader.token!.split('.')[1]);
  await server.advance(89 * 86400);
  const { daily } = await reader.get('/feed?scope=public');
  await voter.vote(daily);
  await server.advance(89 * 86400);
  const statuses = await Promise.all([reader, voter, absent].map(async user => (await user.send('GET', '/me')).status));
  expect(statuses).toEqual([200, 200, 401]);
  expect((await absent.vote(daily)).body.error).toBe('unauthorized');
});
