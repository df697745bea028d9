import { isNotNull } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { polls } from '../../schema/polls';
import { useServer } from '../../testing/testServer';
import { DILEMMAS } from './bank/dilemmas';
import { dailyPollJob } from './dailyPoll';

const server = useServer();

test('there is one Daily Poll a UTC date, which closes at midnight and is in no list', async () => {
  const user = await server.signUp();
  const { daily, polls: listed } = await user.get('/feed?scope=public');
  expect(listed).toEqual([]);
  expect(daily).toMatchObject({
    isDaily: true,
    audience: 'public',
    author: null,
    durationMinutes: 1440,
    status: 'open',
  });
  expect(daily.closesAt.slice(10)).toBe('T00:00:00.000Z');
  await server.restart();
  expect((await user.get('/feed?scope=friends')).daily.id).toBe(daily.id);

  await user.vote(daily, 'B');
  await server.advanceTo(daily.closesAt);
  expect((await user.get('/feed?scope=public')).daily.question).not.toBe(daily.question);
  expect(await user.get(`/polls/${daily.id}`)).toMatchObject({ status: 'closed', winner: 'B' });
});

test('a missed midnight is made up at start-up', async () => {
  const user = await server.signUp();
  await server.jobs.stop();
  server.clock.advance(3.5 * 86_400_000);
  await server.restart();
  const { daily } = await user.get('/feed?scope=public');
  expect(daily.createdAt.slice(0, 10)).toBe(server.clock.now().toISOString().slice(0, 10));
});

test('every dilemma is used before the least recently used returns', async () => {
  await server.jobs.stop();
  const job = dailyPollJob(server.db, server.clock);
  for (let day = 0; day < DILEMMAS.length; day++) {
    server.clock.advance(86_400_000);
    await job.run();
  }
  const rows = await server.db.select().from(polls).where(isNotNull(polls.dailyDate)).orderBy(polls.dailyDate);
  const used = rows.map(poll => poll.dilemmaId);
  expect(new Set(used.slice(0, DILEMMAS.length)).size).toBe(DILEMMAS.length);
  expect(used.slice(DILEMMAS.length, DILEMMAS.length + 3)).toEqual(used.slice(0, 3));
});
