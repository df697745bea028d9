import { inArray } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { CATEGORIES } from '../../../domain/poll';
import type { Client } from '../../testing/client';
import { useServer } from '../../testing/testServer';
import { polls } from '../../schema/polls';

const server = useServer();
const ids = (list: { id: string }[]) => list.map(poll => poll.id);
let viewer: Client;
let stranger: Client;
let posted: any[] = [];

// More friends than fit on a page, some far busier than others, and runs of polls that share a timestamp.
beforeAll(async () => {
  const [first, second, ...friends] = await server.signUpMany(28);
  [viewer, stranger] = [first, second];
  const authors = [viewer, stranger, ...friends];
  await Promise.all([...friends.map(friend => friend.befriend(viewer)), ...authors.map(author => author.subscribe())]);
  const plan = fc.record({
    author: fc.oneof(fc.nat(3), fc.nat(27)),
    audience: fc.constantFrom('friends', 'public'),
    category: fc.oneof(fc.constant('Food'), fc.constantFrom(...CATEGORIES)),
    durationMinutes: fc.constantFrom(5, 60, 1440),
  });
  for (const { author, ...poll } of fc.sample(plan, { seed: 10, numRuns: 180, unbiased: true })) {
    posted.push({ ...(await authors[author].post(poll)), by: authors[author] });
  }
  const twins = posted.slice(40, 130);
  await server.db
    .update(polls)
    .set({ createdAt: new Date(twins[0].createdAt) })
    .where(inArray(polls.id, ids(twins)));
  for (const twin of twins) twin.createdAt = twins[0].createdAt;
  posted = posted.sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? 1 : -1));
  await server.advance(400);
});

const visible = (scope: string) =>
  posted.filter(poll => poll.audience === scope && (scope === 'public' || poll.by !== stranger));

test.each(['public', 'friends'])('the %s feed pages newest first, with no gap or repeat', async scope => {
  const feed = await viewer.allPolls(`/feed?scope=${scope}&category=`);
  expect(ids(feed)).toEqual(ids(visible(scope)));
  expect(new Set(feed.map(poll => poll.status))).toEqual(new Set(['open', 'closed']));
  expect(feed.map(poll => poll.author?.handle)).toEqual(
    visible(scope).map(poll => (scope === 'friends' ? poll.by.handle : undefined)),
  );
});

test.each([
  ['public', 'Food'],
  ['public', 'Work'],
  ['friends', 'Food'],
  ['friends', 'Work'],
])('across the whole %s feed, %s rises to the top', async (scope, category) => {
  const all = visible(scope);
  const expected = [
    ...all.filter(poll => poll.category === category),
    ...all.filter(poll => poll.category !== category),
  ];
  expect(ids(await viewer.allPolls(`/feed?scope=${scope}&category=${category}`))).toEqual(ids(expected));
});

test("Quick Pick deals friends' polls, then public ones, soonest to close first", async () => {
  const [daily] = [(await viewer.get('/feed?scope=public')).daily];
  const dealt = (scope: string, ...more: any[]) =>
    [...visible(scope).filter(poll => poll.by !== viewer && poll.durationMinutes > 5), ...more].sort((a, b) =>
      a.closesAt + a.id < b.closesAt + b.id ? -1 : 1,
    );
  const [voted, ...rest] = [...dealt('friends'), ...dealt('public', daily)];
  await viewer.vote(voted);
  expect(ids(await viewer.allPolls('/quick-pick'))).toEqual(ids(rest));
});

test('a poll about to close is not dealt', async () => {
  const poll = await stranger.post({ durationMinutes: 5 });
  expect(ids(await viewer.allPolls('/quick-pick'))).toContain(poll.id);
  await server.advance(270);
  expect(ids(await viewer.allPolls('/quick-pick'))).not.toContain(poll.id);
});

test('a poll that arrives between two pages shifts nothing', async () => {
  const before = ids(await viewer.allPolls('/feed?scope=public'));
  const first = await viewer.get('/feed?scope=public');
  await stranger.post();
  const second = await viewer.get(`/feed?scope=public&cursor=${first.nextCursor}`);
  expect(ids([...first.polls, ...second.polls])).toEqual(before.slice(0, 40));
});

test.each(['nonsense', '%00', Buffer.from('0/1/not-an-id').toString('base64url')])(
  'the cursor %s is invalid',
  async cursor => {
    expect(await viewer.send('GET', `/feed?scope=public&cursor=${cursor}`)).toMatchObject({
      status: 400,
      body: { field: 'cursor' },
    });
  },
);

test('a cursor from past the chosen category is invalid without that category', async () => {
  const { nextCursor } = await viewer.get('/feed?scope=public&category=Work');
  expect((await viewer.send('GET', `/feed?scope=public&cursor=${nextCursor}`)).body.error).toBe('invalid');
});
