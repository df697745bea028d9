import { and, eq, gt, isNotNull, sql, type SQL } from 'drizzle-orm';
import { users } from '../../schema/accounts';
import type { Db } from '../../db/database';
import type { Job } from '../../jobs/jobs';
import { polls } from '../../schema/polls';
import { votes } from '../../schema/votes';

const CHUNK = 200;

/** Adds one chunk of a closed poll's votes to their voters' records, from which titles follow. */
export async function settleChunk(tx: Db, among?: SQL): Promise<boolean> {
  const [poll] = await tx
    .select({ id: polls.id, winner: polls.winner, settleAfter: polls.settleAfter })
    .from(polls)
    .where(and(isNotNull(polls.settleAfter), among))
    .orderBy(polls.closesAt)
    .limit(1)
    .for('no key update', { skipLocked: true });
  if (!poll) return false;

  const chunk = await tx
    .select({ voterId: votes.voterId, choice: votes.choice, seq: votes.seq })
    .from(votes)
    .where(and(eq(votes.pollId, poll.id), gt(votes.seq, poll.settleAfter ?? 0)))
    .orderBy(votes.seq)
    .limit(CHUNK);
  if (chunk.length > 0) {
    const voters = sql.param(chunk.map(vote => vote.voterId));
    const winners = sql.param(chunk.filter(vote => vote.choice === poll.winner).map(vote => vote.voterId));
    await tx.execute(
      sql`select from ${users} where ${users.id} = any(${voters}) order by ${users.id} for no key update`,
    );
    await tx
      .update(users)
      .set({
        closedVotes: sql`${users.closedVotes} + 1`,
        majorityVotes: sql`${users.majorityVotes} + (${users.id} = any(${winners}))::int`,
      })
      .where(sql`${users.id} = any(${voters})`);
  }
  await tx
    .update(polls)
    .set({ settleAfter: chunk[CHUNK - 1]?.seq ?? null })
    .where(eq(polls.id, poll.id));
  return true;
}

export function settlingJob(db: Db): Job {
  return { name: 'settle votes', restPerWork: 6, run: () => db.transaction(tx => settleChunk(tx)) };
}
