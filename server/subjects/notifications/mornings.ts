import { eq, sql } from 'drizzle-orm';
import { sessions, users } from '../../schema/accounts';
import type { Db } from '../../db/database';
import { polls } from '../../schema/polls';
import { dailyPushes, outbox, type OutboxEvent } from '../../schema/notifications';
import { lastDailyPushTime, nextZoneMark, staleAt } from './timing';

/** One index probe per zone, where DISTINCT would read every user. */
async function zonesInUse(tx: Db): Promise<string[]> {
  const { rows } = await tx.execute<{ zone: string }>(sql`
    with recursive zones (zone) as (
      select min(${users.timeZone}) from ${users}
      union all
      select (select min(${users.timeZone}) from ${users} where ${users.timeZone} > zone) from zones where zone is not null)
    select zone from zones where zone is not null`);
  return rows.map(row => row.zone);
}

/** Makes an event for each zone that has reached 09:00 since the Daily Poll's own event was last due. */
export async function greetMornings(tx: Db, { id, pollId, dueAt: since }: OutboxEvent, now: Date): Promise<void> {
  const [poll] = await tx.select({ closesAt: polls.closesAt }).from(polls).where(eq(polls.id, pollId!));
  if (!poll || poll.closesAt <= now) {
    await tx.delete(outbox).where(eq(outbox.id, id));
    return;
  }
  const mornings = (await zonesInUse(tx))
    .map(timeZone => ({ timeZone, dueAt: lastDailyPushTime(timeZone, now) }))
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

/** Those of the users who have a device and were not yet told of this Daily Poll. From now on they have been. */
export async function markTold(tx: Db, userIds: string[], pollId: string): Promise<string[]> {
  const { rows } = await tx.execute<{ user_id: string }>(sql`
    insert into ${dailyPushes} (user_id, poll_id)
    select distinct ${sessions.userId}, ${pollId}::uuid from ${sessions}
    where ${sessions.userId} = any(${sql.param(userIds)}) and ${sessions.pushToken} is not null
    on conflict (user_id) do update set poll_id = excluded.poll_id where ${dailyPushes.pollId} <> excluded.poll_id
    returning user_id`);
  return rows.map(row => row.user_id);
}
