import { expect, test } from 'vitest';
import { statsTable } from '../../cli/statsCommand';
import { useServer } from '../../testing/testServer';
import { readStats } from './stats';

const server = useServer();

test('each day has its own users, polls, votes and subscribers', async () => {
  const [author, ...voters] = await server.signUpMany(5);
  const [answered, ignored] = [await author.post(), await author.post({ durationMinutes: 1440 })];
  for (const voter of voters.slice(0, 3)) await voter.vote(answered);
  await voters[0].vote(ignored);
  await author.subscribe();
  await server.advance(23 * 3600 + 55 * 60);
  await voters[1].vote(ignored);
  await (await server.signUp()).subscribe();

  const stats = await readStats(server.db, server.clock.now(), 2);

  expect(stats).toMatchObject([
    { newUsers: 5, activeUsers: 4, polls: 2, answeredPolls: 1, votes: 4, subscribers: 1 },
    { newUsers: 1, activeUsers: 1, polls: 0, answeredPolls: 0, votes: 1, subscribers: 2 },
  ]);
  expect(
    statsTable(stats)
      .split('\n')
      .slice(1)
      .map(row => row.split(/ +/).slice(1)),
  ).toEqual([
    ['5', '4', '2', '4', '1', '50%'],
    ['1', '1', '0', '1', '2', '-'],
  ]);
  expect((await readStats(server.db, server.clock.now(), 30))[0]).toMatchObject({ votes: 0, subscribers: null });
});
