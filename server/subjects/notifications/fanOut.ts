import { and, eq, lte, sql } from 'drizzle-orm';
import { sessions } from '../../schema/accounts';
import type { Db } from '../../db/database';
import { greetMornings, markTold } from './mornings';
import { nextRecipients } from './recipients';
import { deliveries, outbox, type Lane, type OutboxEvent } from '../../schema/notifications';

/** How many events one transaction takes, and how many recipients of each. */
const CHUNKS: Record<Lane, { events: number; recipients: number }> = {
  prompt: { events: 50, recipients: 50 },
  crowd: { events: 2, recipients: 500 },
  daily: { events: 1, recipients: 1000 },
};

/** The lock passes over a device that is signing out at this moment, where the foreign key would fail the chunk. */
async function queueDeliveries(tx: Db, eventId: number, userIds: string[], now: Date): Promise<void> {
  await tx.execute(sql`
    insert into ${deliveries} (type, lane, poll_id, request_id, stale_at, due_at, session_hash)
    select type, lane, poll_id, request_id, stale_at, ${now}::timestamptz, ${sessions.tokenHash}
    from ${outbox}, ${sessions}
    where ${outbox.id} = ${eventId} and ${sessions.userId} = any(${sql.param(userIds)}) and ${sessions.pushToken} is not null
    for key share of ${sessions}`);
}

/** Returns where the event's next chunk starts, or null when it is finished. */
async function fanOutChunk(tx: Db, event: OutboxEvent, now: Date): Promise<string | null> {
  if (event.staleAt && event.staleAt <= now) return null;
  const { userIds, afterUserId } = await nextRecipients(tx, event, CHUNKS[event.lane].recipients);
  await queueDeliveries(
    tx,
    event.id,
    event.type === 'daily' ? await markTold(tx, userIds, event.pollId!) : userIds,
    now,
  );
  return afterUserId;
}

/** Turns a chunk of the lane's due events into deliveries, and says whether there were any. */
export async function fanOut(tx: Db, lane: Lane, now: Date): Promise<boolean> {
  const due = await tx
    .select()
    .from(outbox)
    .where(and(eq(outbox.lane, lane), lte(outbox.dueAt, now)))
    .orderBy(outbox.dueAt)
    .limit(CHUNKS[lane].events)
    .for('update', { skipLocked: true });

  for (const event of due) {
    if (event.type === 'daily' && event.timeZone === null) {
      await greetMornings(tx, event, now);
      continue;
    }
    const afterUserId = await fanOutChunk(tx, event, now);
    const itself = eq(outbox.id, event.id);
    // An unfinished event goes to the back, so large ones take turns.
    const rest = { afterUserId, dueAt: now, lane: lane === 'prompt' ? 'crowd' : lane } as const;
    await (afterUserId ? tx.update(outbox).set(rest).where(itself) : tx.delete(outbox).where(itself));
  }
  return due.length > 0;
}
