import { eq, sql } from 'drizzle-orm';
import { sessions, users } from '../../schema/accounts';
import type { Db } from '../../db/database';
import { statement } from '../../db/statement';
import { polls } from '../../schema/polls';
import { dailyPushes, outbox, type OutboxEvent } from '../../schema/notifications';
import { lastDailyPushTime, nextZoneMark, staleAt } from './timing';

/** One index probe per zone, where DISTINCT would read every user. */
const zonesInUse = statement<object, { timeZone: string }>(
  'zones_in_use',
  sql`with recursive zones (zone) as (
      select min(${users.timeZone}) from ${users}
      union all
      select (select min(${users.timeZone}) from ${users} where ${users.timeZone} > zone) from zones where zone is not null)
    select zone as "timeZone" from zones where zone is not null`,
);

/** Makes an event for each zone that has reached 09:00 since the Daily Poll's own event was last due. */
export async function greetMornings(tx: Db, { id, pollId, dueAt: since }: OutboxEvent, now: Date): Promise<void> {
  const [poll] = await tx.select({ closesAt: polls.closesAt }).from(polls).where(eq(polls.id, pollId!));
  if (!poll || poll.closesAt <= now) {
    await tx.delete(outbox).where(eq(outbox.id, id));
    return;
  }
  const mornings = (await zonesInUse(tx, {}))
    .map(({ timeZone }) => ({ timeZone, dueAt: lastDailyPushTime(timeZone, now) }))
    .filter(({ dueAt }) => dueAt >= since)
    .map(
      morning =>
        ({ ...morning, type: 'daily', lane: 'daily', pollId, staleAt: staleAt('daily', morning.dueAt) }) as const,
    );
  if (mornings.length > 0) await tx.insert(outbox).values(mornings);
  await tx
    .update(outbox)
    .set({ dueAt: nextZoneMark(now) })
    .where(eq(outbox.id, id));
}

const tellOnce = statement<{ userIds: string[]; pollId: string }, { userId: string }>(
  'mark_told_of_daily_poll',
  sql`insert into ${dailyPushes} (user_id, poll_id)
    select distinct ${sessions.userId}, ${sql.placeholder('pollId')}::uuid from ${sessions}
    where ${sessions.userId} = any(${sql.placeholder('userIds')}::uuid[]) and ${sessions.pushToken} is not null
    on conflict (user_id) do update set poll_id = excluded.poll_id where ${dailyPushes.pollId} <> excluded.poll_id
    returning user_id as "userId"`,
);

/** Those of the users who have a device and were not yet told of this Daily Poll. From now on they have been. */
export async function markTold(tx: Db, userIds: string[], pollId: string): Promise<string[]> {
  return (await tellOnce(tx, { userIds, pollId })).map(row => row.userId);
}
