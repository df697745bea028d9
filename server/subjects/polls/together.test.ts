import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { friends } from '../../schema/friends';
import { blocks, reports } from '../../schema/moderation';
import { polls } from '../../schema/polls';
import type { Client } from '../../testing/client';
import { useServer } from '../../testing/testServer';
import { readFeed } from './feeds';
import { dealQuickPick } from './quickPick';
import { findPoll } from './readPolls';

const server = useServer();

/** How many friends each viewer has. A page is drafted in different ways below and above a pageful of them. */
const CIRCLES = [0, 1, 3, 12, 20, 21, 35, 70];
const ids = (list: { id: string }[]) => list.map(poll => poll.id);
const draw = <T>(thing: fc.Arbitrary<T>, numRuns: number, seed: number) =>
  fc.sample(thing, { seed, numRuns, unbiased: true });

let viewers: (Client & { circle: string[]; dismissed: string[] })[];
let newestFirst: (typeof polls.$inferSelect)[];

// A few busy authors among many quiet ones, with shared timestamps, hidden polls, reports and blocks.
beforeAll(async () => {
  const people = await server.signUpMany(CIRCLES.length + 70);
  const now = server.clock.now();
  const plan = fc.record({
    author: fc.oneof(fc.nat(people.length - 1), fc.integer({ min: 7, max: 10 })),
    minutesAgo: fc.nat(150),
    audience: fc.constantFrom(...(['friends', 'friends', 'public'] as const)),
    category: fc.constantFrom(...(['Food', 'Food', 'Work'] as const)),
    hidden: fc.nat(9).map(n => n === 0),
  });
  const rows = draw(plan, 450, 14).map(({ author, minutesAgo, ...poll }) => ({
    ...poll,
    id: randomUUID(),
    authorId: people[author].id,
    textA: 'Tea',
    textB: 'Coffee',
    durationMinutes: 1440,
    createdAt: new Date(+now - minutesAgo * 60_000),
    closesAt: new Date(+now + (1440 - minutesAgo) * 60_000),
  }));
  newestFirst = (await server.db.insert(polls).values(rows).returning()).sort(
    (a, b) => +b.createdAt - +a.createdAt || (a.id < b.id ? 1 : -1),
  );

  viewers = [];
  for (const [place, size] of CIRCLES.entries()) {
    const viewer = people[place];
    const others = ids(people.slice(CIRCLES.length, CIRCLES.length + size));
    const [blocked, ...reported] = ids(draw(fc.shuffledSubarray(rows, { minLength: 60, maxLength: 60 }), 1, place)[0]);
    for (const friendId of others) await server.db.insert(friends).values({ userId: viewer.id, friendId });
    await server.db.insert(blocks).values({ blockerId: viewer.id, pollId: blocked, createdAt: now });
    await server.db
      .insert(reports)
      .values(reported.map(pollId => ({ reporterId: viewer.id, pollId, reason: 'Unkind', createdAt: now })));
    viewers.push(Object.assign(viewer, { circle: [viewer.id, ...others], dismissed: [blocked, ...reported] }));
  }
});

function expected({ id, circle, dismissed }: (typeof viewers)[number], scope: string) {
  return newestFirst.filter(
    poll =>
      poll.audience === scope &&
      (scope === 'public' || circle.includes(poll.authorId!)) &&
      (!poll.hidden || poll.authorId === id) &&
      !dismissed.includes(poll.id),
  );
}

test.each([
  ['friends', ''],
  ['friends', 'Work'],
  ['public', ''],
])('viewers who page through the %s feed at once each get their own, whole and in order %s', async (scope, chosen) => {
  const feeds = await Promise.all(viewers.map(viewer => viewer.allPolls(`/feed?scope=${scope}&category=${chosen}`)));
  for (const [place, viewer] of viewers.entries()) {
    const all = expected(viewer, scope).sort((a, b) => Number(b.category === chosen) - Number(a.category === chosen));
    expect(ids(feeds[place])).toEqual(ids(all));
  }
  expect(feeds.at(-1)!.length).toBeGreaterThan(100);
});

test('reads that share a query get what each would get alone', async () => {
  const friendsOnly = expected(viewers[2], 'friends')[0];
  const reads: ((viewerId: string) => Promise<unknown>)[] = [
    viewerId => readFeed(server.db, viewerId, { scope: 'friends' }),
    viewerId => readFeed(server.db, viewerId, { scope: 'public', status: 'open' }),
    viewerId => dealQuickPick(server.db, viewerId, undefined, server.clock.now()),
    viewerId => findPoll(server.db, viewerId, friendsOnly.id),
  ];
  for (const read of reads) {
    const alone = [];
    for (const viewer of viewers) alone.push(await read(viewer.id));
    expect(await Promise.all(ids(viewers).map(read))).toEqual(alone);
    expect(alone[0]).not.toEqual(alone[2]);
  }
});
