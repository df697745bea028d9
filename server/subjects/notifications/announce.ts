import { DateTime } from 'luxon';
import type { PushType } from '../../../domain/pushes';
import type { Db } from '../../db/database';
import { outbox } from '../../schema/notifications';
import { staleAt } from './timing';

export type Announcement =
  { type: Exclude<PushType, 'request'>; pollId: string } | { type: 'request'; requestId: string };

function eventFor(announcement: Announcement, now: Date): typeof outbox.$inferInsert {
  if (announcement.type !== 'daily') {
    return { ...announcement, lane: 'prompt', dueAt: now, staleAt: staleAt(announcement.type, now) };
  }
  // Due from midnight, which is already 09:00 in Tokyo, although the poll is made a moment later.
  return { ...announcement, lane: 'daily', dueAt: DateTime.fromJSDate(now).toUTC().startOf('day').toJSDate() };
}

/** Call it in the transaction that causes the events, so that both are stored or neither is. */
export async function announce(tx: Db, announcements: Announcement[], now: Date): Promise<void> {
  if (announcements.length > 0) await tx.insert(outbox).values(announcements.map(one => eventFor(one, now)));
}
