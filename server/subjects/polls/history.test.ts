import { expect, test } from 'vitest';
import { A_POLL } from '../../testing/client';
import { seedPolls } from '../../testing/seedPolls';
import { useServer } from '../../testing/testServer';

const server = useServer();
const idsOf = (polls: { id: string }[]) => polls.map(poll => poll.id);

test('Voted pages latest vote first, with each pick and result', async () => {
  const [author, voter] = await server.signUpMany(2);
  const polls = await seedPolls(server, author, 23);
  for (const poll of polls) await voter.vote(poll, 'B');
  await server.advance(3600);
  const voted = await voter.allPolls('/me/votes');
  expect(idsOf(voted)).toEqual(idsOf(polls).reverse());
  expect(voted[0]).toMatchObject({ myVote: 'B', winner: 'B' });
  expect(await author.allPolls('/me/votes')).toEqual([]);
});

test('Voted leaves out what was deleted, reported or lost with a friendship', async () => {
  const [author, voter] = await server.signUpMany(2);
  await Promise.all([author.subscribe(), author.befriend(voter)]);
  const [kept, deleted, reported] = [await author.post(), await author.post(), await author.post()];
  for (const poll of [kept, deleted, reported, await author.post({ audience: 'friends' })]) await voter.vote(poll);
  await author.ok('DELETE', `/polls/${deleted.id}`);
  await voter.ok('POST', `/polls/${reported.id}/reports`, { reason: 'Spam' });
  await author.ok('DELETE', `/friends/${voter.id}`);
  expect(idsOf(await voter.allPolls('/me/votes'))).toEqual([kept.id]);
});

test('a post can be found by its key, by its author only, whatever became of it', async () => {
  const [author, other] = await server.signUpMany(2);
  const { id } = await author.ok('POST', '/polls', A_POLL, { 'idempotency-key': 'a key' });
  expect(await other.get('/me/post?key=a%20key')).toEqual({ poll: null });
  await author.ok('DELETE', `/polls/${id}`);
  expect((await author.get('/me/post?key=a%20key')).poll).toMatchObject({ id, status: 'deleted' });
});

test.each(['public', 'friends'])('the Open filter keeps the order of the %s feed', async audience => {
  const [author, reader] = await server.signUpMany(2);
  await author.befriend(reader);
  await server.advance(86_400);
  for (const [category, hours] of [
    ['Food', 1],
    ['Work', 9],
    ['Food', 9],
    ['Work', 1],
  ] as const) {
    await seedPolls(server, author, 12, {
      audience: audience as 'public',
      category,
      closesAt: new Date(+server.clock.now() + hours * 3_600_000),
    });
    await server.advance(1);
  }
  await server.advance(3600);
  for (const query of [`scope=${audience}`, `scope=${audience}&category=Work`]) {
    const open = (await reader.allPolls(`/feed?${query}`)).filter(poll => poll.status === 'open');
    expect(open).toHaveLength(24);
    expect(idsOf(await reader.allPolls(`/feed?${query}&status=open`))).toEqual(idsOf(open));
  }
});

test("the feed leads to yesterday's Daily Poll, which never stands in for a reported one", async () => {
  const reader = await server.signUp();
  const { daily: yesterday } = await reader.get('/feed?scope=public');
  await server.advance(86_400);
  const { daily, previousDailyId } = await reader.get('/feed?scope=public');
  expect(previousDailyId).toBe(yesterday.id);
  await reader.ok('POST', `/polls/${daily.id}/reports`, { reason: 'Dull' });
  expect((await reader.get('/feed?scope=public')).daily).toBeNull();
});
