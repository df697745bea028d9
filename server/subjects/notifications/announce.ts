import { and, eq, not, sql } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { ModerationNotice } from '../../../domain/wire/activity';
import type { Db } from '../../db/database';
import { statement } from '../../db/statement';
import { friendRequests } from '../../schema/friends';
import { deliveries, outbox } from '../../schema/notifications';
import { polls } from '../../schema/polls';
import { forgetEarlier, recordActivity, type CrowdNews, type Entry } from './entries';
import { mayPushPost, mayPushRequest } from './restraint';
import { staleAt } from './timing';

export type Announcement =
  /** `changed` adds no entry. It has a poll's followers read theirs again. */
  | { type: 'friendPost' | 'result' | 'nudge' | 'daily' | 'decision' | 'changed'; pollId: string }
  | { type: 'moderation'; pollId: string; notice: ModerationNotice }
  | { type: 'request'; requestId: string }
  /** The accepter is whoever acts now, so it is no news to them. */
  | { type: 'friendAdded'; askerId: string; accepterId: string };

interface Consequences {
  entries: Entry[];
  /** Entries that take the place of an earlier one like them. */
  renewed: Entry[];
  crowds: CrowdNews[];
  pushes: (typeof outbox.$inferInsert)[];
}

const readAuthors = statement<{ ids: string[] }, { id: string; authorId: string | null }>(
  'authors_of',
  sql`select id, author_id as "authorId" from ${polls} where id = any(${sql.placeholder('ids')}::uuid[])`,
);

async function authorsOf(tx: Db, announcements: Announcement[]): Promise<Map<string, string | null>> {
  const ids = announcements.flatMap(one => ('pollId' in one ? one.pollId : []));
  if (ids.length === 0) return new Map();
  const rows = await readAuthors(tx, { ids });
  return new Map(rows.map(poll => [poll.id, poll.authorId]));
}

/** A hidden poll's result waits in the queues, at whichever step it had reached. */
async function releaseResult(tx: Db, pollId: string, now: Date): Promise<void> {
  await tx
    .update(outbox)
    .set({ dueAt: now })
    .where(and(eq(outbox.pollId, pollId), eq(outbox.type, 'result')));
  await tx
    .update(deliveries)
    .set({ dueAt: now })
    .where(and(eq(deliveries.pollId, pollId), eq(deliveries.type, 'result'), not(deliveries.claimed)));
}

async function consequencesOf(tx: Db, announcements: Announcement[], now: Date): Promise<Consequences> {
  const all: Consequences = { entries: [], renewed: [], crowds: [], pushes: [] };
  const authors = await authorsOf(tx, announcements);

  function tellAuthor(kind: Entry['kind'], pollId: string, among = all.entries): void {
    const userId = authors.get(pollId);
    if (userId) among.push({ userId, kind, pollId, createdAt: now });
  }
  function tellOfPerson(kind: Entry['kind'], userId: string, personId: string, isRead = false): void {
    all.renewed.push({ userId, kind, personId, isRead, createdAt: now });
  }
  function tellCrowd(kind: CrowdNews['kind'], pollId: string): void {
    all.crowds.push({ kind, pollId, createdAt: now, afterUserId: null });
  }
  function push(event: Pick<typeof outbox.$inferInsert, 'type' | 'pollId' | 'requestId'>): void {
    all.pushes.push({ ...event, lane: 'prompt', dueAt: now, staleAt: staleAt(event.type, now) });
  }

  for (const one of announcements) {
    switch (one.type) {
      case 'friendPost':
        tellCrowd('friendPost', one.pollId);
        if (await mayPushPost(tx, authors.get(one.pollId)!, now)) push({ type: 'friendPost', pollId: one.pollId });
        break;
      case 'result':
        tellAuthor('result', one.pollId);
        tellCrowd('result', one.pollId);
        push({ type: 'result', pollId: one.pollId });
        break;
      case 'nudge':
        tellAuthor('nudge', one.pollId);
        push({ type: 'nudge', pollId: one.pollId });
        break;
      case 'daily': {
        // Due from midnight, which is already 09:00 in Tokyo, although the poll is made a moment later.
        const dueAt = DateTime.fromJSDate(now).toUTC().startOf('day').toJSDate();
        all.pushes.push({ type: 'daily', pollId: one.pollId, lane: 'daily', dueAt });
        break;
      }
      case 'decision':
        tellCrowd('decision', one.pollId);
        break;
      case 'changed':
        tellCrowd(null, one.pollId);
        break;
      case 'moderation':
        tellAuthor(one.notice, one.pollId, all.renewed);
        tellCrowd(null, one.pollId);
        if (one.notice === 'restored') await releaseResult(tx, one.pollId, now);
        break;
      case 'request': {
        const [request] = await tx.select().from(friendRequests).where(eq(friendRequests.id, one.requestId));
        tellOfPerson('request', request!.addresseeId, request!.requesterId);
        if (await mayPushRequest(tx, one.requestId, now)) push(one);
        break;
      }
      case 'friendAdded':
        tellOfPerson('friendAdded', one.askerId, one.accepterId);
        tellOfPerson('friendAdded', one.accepterId, one.askerId, true);
    }
  }
  return all;
}

/**
 * Tells those whom each event concerns, in Activity and, where the event has a push, on their phones.
 * Call it in the transaction that causes the events, so that both are stored or neither is.
 */
export async function announce(tx: Db, announcements: Announcement[], now: Date): Promise<void> {
  const { entries, renewed, crowds, pushes } = await consequencesOf(tx, announcements, now);
  await forgetEarlier(tx, renewed);
  await recordActivity(tx, [...entries, ...renewed], crowds, now);
  if (pushes.length > 0) await tx.insert(outbox).values(pushes);
}
