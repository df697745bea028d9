import { isNotNull, max } from 'drizzle-orm';
import { after, DAY, MINUTE, type Clock } from '../../core/clock';
import type { Db } from '../../db/database';
import type { Job } from '../../jobs/jobs';
import { announce } from '../notifications/announce';
import { polls } from '../../schema/polls';
import { DILEMMAS, type Dilemma } from './bank/dilemmas';

/** The first unused dilemma in the bank, or else the one that was used longest ago. */
async function nextDilemma(db: Db): Promise<Dilemma> {
  const used = await db
    .select({ id: polls.dilemmaId, on: max(polls.dailyDate) })
    .from(polls)
    .where(isNotNull(polls.dailyDate))
    .groupBy(polls.dilemmaId);
  const dates = new Map(used.map(({ id, on }) => [id, on]));
  const lastUsed = (dilemma: Dilemma): string => dates.get(dilemma.id) ?? '';
  return DILEMMAS.reduce((best, dilemma) => (lastUsed(dilemma) < lastUsed(best) ? dilemma : best));
}

async function postDaily(tx: Db, date: string, now: Date): Promise<void> {
  const { id, text, optionA, optionB, category } = await nextDilemma(tx);
  const midnight = new Date(date);
  const posted = await tx
    .insert(polls)
    .values({
      dailyDate: date,
      dilemmaId: id,
      question: text,
      textA: optionA,
      textB: optionB,
      audience: 'public',
      category,
      durationMinutes: DAY / MINUTE,
      createdAt: midnight,
      closesAt: after(midnight, DAY),
    })
    .onConflictDoNothing()
    .returning({ id: polls.id });
  await announce(
    tx,
    posted.map(poll => ({ type: 'daily', pollId: poll.id })),
    now,
  );
}

export function dailyPollJob(db: Db, clock: Clock): Job {
  let postedFor: string | undefined;
  return {
    name: 'post the Daily Poll',
    async run() {
      const now = clock.now();
      const date = now.toISOString().slice(0, 10);
      if (date === postedFor) return false;
      await db.transaction(tx => postDaily(tx, date, now));
      postedFor = date;
      return true;
    },
  };
}
