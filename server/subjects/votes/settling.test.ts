import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addCrowd } from '../../testing/crowd';
import { seedPolls } from '../../testing/seedPolls';
import { useServer } from '../../testing/testServer';
import { settleChunk } from './settling';

const server = useServer();

test("a close tells the author's app of the poll, and its voters' apps of their records", async () => {
  const [author, voter] = await server.signUpMany(2);
  await voter.vote(await author.post());
  const sockets = [await author.connect(), await voter.connect()];
  await server.advance(3600);

  const topics = () => sockets.map(socket => socket.events.flatMap(event => event.topics ?? []));
  await expect.poll(topics).toEqual([expect.arrayContaining(['ownPolls']), ['profile']]);
  for (const socket of sockets) socket.close();
});

test('polls of any sizes that close together count each vote once, and the smallest is settled first', async () => {
  const { db } = server;
  const author = await server.signUp();
  await addCrowd(db, 'voter', 1100, 'UTC');
  await server.jobs.stop();

  const size = fc.oneof(fc.nat(6), fc.constantFrom(499, 500, 501, 1000, 1100));
  const closedTogether = fc.asyncProperty(fc.array(size, { minLength: 1, maxLength: 8 }), async sizes => {
    for (const votesA of sizes) {
      const winner = votesA % 2 ? 'A' : 'tie';
      const [poll] = await seedPolls(server, author, 1, { status: 'closed', winner, votesA, settleAfter: 0 });
      await db.execute(sql`
        insert into votes (voter_id, poll_id, choice, via, created_at)
        select id, ${poll!.id}, 'A', 'feed', now() from users where display_name = 'voter' limit ${votesA}`);
    }

    await settleChunk(db);
    const { rows: waiting } = await db.execute(sql`select votes_a from polls where settle_after is not null`);
    const smallest = Math.min(...sizes);
    if (smallest < 10) expect(waiting).not.toContainEqual({ votes_a: smallest });
    while (await settleChunk(db));

    const { rows: miscounted } = await db.execute(sql`
      select users.id from users, lateral (
        select count(*) as closed, count(*) filter (where winner = 'A') as won
        from votes join polls on polls.id = poll_id where voter_id = users.id) actual
      where (closed_votes, majority_votes) <> (closed, won)`);
    expect(miscounted).toEqual([]);
  });
  await fc.assert(closedTogether, { seed: 14, numRuns: 6 });
});
