import { and, inArray, lte } from 'drizzle-orm';
import { WINNERS, winnerOf } from '../../../domain/poll';
import type { Clock } from '../../core/clock';
import type { Db } from '../../db/database';
import type { Job } from '../../jobs/jobs';
import { takeDue } from '../../jobs/takeDue';
import { announce } from '../notifications/announce';
import { IS_OPEN, polls } from '../../schema/polls';

const CHUNK = 100;
const VOTES_THAT_NEED_NO_NUDGE = 3;

/** Touches only the polls and the outbox. Voters' totals follow in votes/settling.ts. */
async function closeDuePolls(tx: Db, now: Date): Promise<boolean> {
  const due = await tx
    .select()
    .from(polls)
    .where(and(IS_OPEN, lte(polls.closesAt, now)))
    .orderBy(polls.closesAt, polls.id)
    .limit(CHUNK)
    .for('update', { skipLocked: true });

  for (const winner of WINNERS) {
    const ids = due.filter(poll => winnerOf(poll) === winner).map(poll => poll.id);
    if (ids.length === 0) continue;
    await tx
      .update(polls)
      .set({ status: 'closed', winner, nudgeAt: null, settleAfter: 0 })
      .where(inArray(polls.id, ids));
  }
  await announce(
    tx,
    due.filter(poll => !poll.hidden).map(poll => ({ type: 'result', pollId: poll.id })),
    now,
  );
  return due.length > 0;
}

async function nudgeQuietPolls(tx: Db, now: Date): Promise<boolean> {
  const isDue = takeDue(tx, now, { key: polls.id, dueAt: polls.nudgeAt, limit: CHUNK });
  const due = await tx.update(polls).set({ nudgeAt: null }).where(isDue).returning();

  const quiet = due.filter(
    poll => poll.closesAt > now && !poll.hidden && poll.votesA + poll.votesB < VOTES_THAT_NEED_NO_NUDGE,
  );
  await announce(
    tx,
    quiet.map(poll => ({ type: 'nudge', pollId: poll.id })),
    now,
  );
  return due.length > 0;
}

export function closingJobs(db: Db, clock: Clock): Job[] {
  return [
    { name: 'close polls', run: () => db.transaction(tx => closeDuePolls(tx, clock.now())) },
    { name: 'nudge authors', run: () => db.transaction(tx => nudgeQuietPolls(tx, clock.now())) },
  ];
}
