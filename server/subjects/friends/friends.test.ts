import { expect, test } from 'vitest';
import type { Client } from '../../testing/client';
import { useServer } from '../../testing/testServer';
import { users } from '../../schema/accounts';

const server = useServer();
const ask = (from: Client, to: Client) => from.ok('POST', '/friend-requests', { userId: to.id });
const NOBODY = { friends: [], incoming: [], outgoing: [] };

test('a request is sent, accepted, and the friendship removed', async () => {
  const [ann, bob] = await server.signUpMany(2);
  const { id } = await ask(ann, bob);
  expect((await ask(ann, bob)).id).toBe(id);
  expect((await bob.get('/friends')).incoming).toMatchObject([{ id, user: { handle: ann.handle } }]);
  expect((await bob.get('/me')).waitingRequests).toBe(1);
  expect((await ann.send('POST', `/friend-requests/${id}/accept`)).status).toBe(404);

  await bob.ok('POST', `/friend-requests/${id}/accept`);
  expect(await ann.get('/friends')).toMatchObject({ ...NOBODY, friends: [{ id: bob.id }] });
  expect(await bob.get('/me')).toMatchObject({ friendCount: 1, waitingRequests: 0 });

  await ann.ok('DELETE', `/friends/${bob.id}`);
  expect((await bob.send('POST', `/friend-requests/${id}/accept`)).status).toBe(404);
  expect([await ann.get('/friends'), await bob.get('/friends')]).toEqual([NOBODY, NOBODY]);
});

test('requests that cross become a friendship, even when simultaneous', async () => {
  const [ann, bob] = await server.signUpMany(2);
  const answers = await Promise.all([ask(ann, bob), ask(bob, ann)]);
  expect(answers.map(answer => answer.status).sort()).toEqual(['accepted', 'pending']);
  expect(await bob.get('/friends')).toMatchObject({ ...NOBODY, friends: [{ id: ann.id }] });
});

test('a declined sender is not told, and can still cancel', async () => {
  const [ann, bob] = await server.signUpMany(2);
  const { id } = await ask(ann, bob);
  const before = await ann.get('/friends');
  await bob.ok('POST', `/friend-requests/${id}/decline`);
  expect([await ann.get('/friends'), await bob.get('/friends')]).toEqual([before, NOBODY]);
  await ann.ok('DELETE', `/friend-requests/${id}`);
  expect(await ann.get('/friends')).toEqual(NOBODY);
});

test('nobody can befriend themselves, or an account that has not finished setup', async () => {
  const [ann, unfinished] = [await server.signUp(), await server.signIn()];
  expect((await ann.send('POST', '/friend-requests', { userId: ann.id })).body.error).toBe('invalid');
  for (const userId of [unfinished.id, 'malformed']) {
    expect((await ann.send('POST', '/friend-requests', { userId })).body.error).toBe('not_found');
  }
});

test('search takes a handle as people type it, and _ and % are plain characters', async () => {
  const searcher = await server.signUp();
  for (const handle of ['sam_1', 'sam_12', 'samx1']) await server.signUp({ handle });
  const find = async (typed: string) =>
    (await searcher.get(`/users?handle=${encodeURIComponent(typed)}`)).users.map((user: any) => user.handle);
  expect(await find(' @Sam_1 ')).toEqual(['sam_1', 'sam_12']);
  expect(await find('sam')).toEqual(['sam_1', 'sam_12', 'samx1']);
  for (const typed of ['%', 's%', '_', '', '@', '\0', '\\']) expect(await find(typed)).toEqual([]);
});

test('contacts find only those who chose it, keep no address, and are limited', async () => {
  const seeker = await server.signUp();
  const willing = await server.signUp({ email: 'Willing@example.com', findableByContacts: true });
  await server.signUp({ email: 'private@example.com' });
  const lookUp = () =>
    seeker.send('POST', '/contacts/matches', { emails: [' willing@EXAMPLE.com\n', 'private@example.com', 'nobody'] });

  expect((await lookUp()).body.users).toMatchObject([{ id: willing.id }]);
  expect(JSON.stringify(await server.db.select().from(users))).not.toMatch(/example\.com/i);
  await willing.ok('PATCH', '/me', { findableByContacts: false });
  for (let lookUps = 1; lookUps < 10; lookUps++) expect((await lookUp()).body.users).toEqual([]);
  const refused = await lookUp();
  expect([refused.body.error, Number(refused.headers.get('retry-after')) > 0]).toEqual(['rate_limited', true]);
});
