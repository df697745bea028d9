import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import { users } from '../../schema/accounts';
import type { Clock } from '../../core/clock';
import type { Db } from '../../db/database';
import { isLockTimeout } from '../../db/errors';
import type { Job } from '../../jobs/jobs';
import { discardPhotos } from '../media/photos';
import { photos } from '../../schema/media';
import { removePolls } from '../polls/removePolls';
import { follows, IS_OPEN, polls } from '../../schema/polls';
import { settleChunk } from '../votes/settling';
import { votes } from '../../schema/votes';

const POLLS_PER_CHUNK = 50;
const ROWS_PER_CHUNK = 1000;
/** Well under PostgreSQL's deadlock_timeout, so that erasing gives way before anyone is picked as a victim. */
const LOCK_PATIENCE = '250ms';

/** Open polls are recounted. A closed poll keeps the totals that it announced. */
async function withdrawVotes(tx: Db, userId: string): Promise<boolean> {
  const cast = await tx
    .select({ pollId: votes.pollId })
    .from(votes)
    .where(eq(votes.voterId, userId))
    .limit(POLLS_PER_CHUNK);
  if (cast.length === 0) return false;
  const ids = cast.map(vote => vote.pollId);
  await tx.select({ id: polls.id }).from(polls).where(inArray(polls.id, ids)).orderBy(polls.id).for('no key update');
  await tx.execute(sql`
    with withdrawn as (
      delete from ${votes} where ${and(eq(votes.voterId, userId), inArray(votes.pollId, ids))} returning poll_id, choice)
    update ${polls}
    set votes_a = votes_a - (choice = 'A')::int, votes_b = votes_b - (choice = 'B')::int, version = version + 1
    from withdrawn where id = poll_id and ${IS_OPEN}`);
  return true;
}

/** Returns whether anything of the user's polls was left. Votes go only once they count in their voters' records. */
async function erasePolls(tx: Db, userId: string): Promise<boolean> {
  const own = await tx
    .select({ id: polls.id, settleAfter: polls.settleAfter })
    .from(polls)
    .where(eq(polls.authorId, userId))
    .orderBy(polls.id)
    .limit(POLLS_PER_CHUNK)
    .for('update');
  if (own.length === 0) return false;
  const ids = own.map(poll => poll.id);
  if (own.some(poll => poll.settleAfter !== null)) return settleChunk(tx, inArray(polls.id, ids));

  for (const table of [votes, follows]) {
    const { rows } = await tx.execute(sql`
      delete from ${table}
      where ctid = any(array(select ctid from ${table} where ${inArray(table.pollId, ids)} limit ${ROWS_PER_CHUNK}))
      returning 1`);
    if (rows.length === ROWS_PER_CHUNK) return true;
  }
  await tx.delete(polls).where(inArray(polls.id, ids));
  return true;
}

async function eraseNext(tx: Db, userId: string, now: Date): Promise<boolean> {
  // Two erasers of one account would each lock polls that the other had just finished with, out of order.
  const { rows } = await tx.execute<{ alone: boolean }>(sql`
    select pg_try_advisory_xact_lock(hashtextextended(${`erase ${userId}`}, 0)) as alone,
      set_config('lock_timeout', ${LOCK_PATIENCE}, true)`);
  if (!rows[0]?.alone) return true;

  if ((await removePolls(tx, eq(polls.authorId, userId), now, POLLS_PER_CHUNK)) > 0) return true;
  if ((await withdrawVotes(tx, userId)) || (await erasePolls(tx, userId))) return true;
  await discardPhotos(tx, eq(photos.uploaderId, userId), now);
  await tx.delete(users).where(eq(users.id, userId));
  return false;
}

/** One small step of erasing a closed account, unless its rows are busy. Returns false once the user's row is gone. */
export async function eraseChunk(db: Db, userId: string, now: Date): Promise<boolean> {
  try {
    return await db.transaction(tx => eraseNext(tx, userId, now));
  } catch (error) {
    if (isLockTimeout(error)) return true;
    throw error;
  }
}

export function erasingJob(db: Db, clock: Clock): Job {
  return {
    name: 'erase deleted accounts',
    restPerWork: 9,
    async run() {
      const [user] = await db
        .select({ id: users.id })
        .from(users)
        .where(isNotNull(users.deletedAt))
        .orderBy(users.deletedAt)
        .limit(1);
      if (user) await eraseChunk(db, user.id, clock.now());
      return user !== undefined;
    },
  };
}
