import { and, eq, gt, inArray, isNull, lte, ne, not, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { PUSH_SETTING } from '../../../domain/pushes';
import { sessions, users } from '../../schema/accounts';
import { after, DAY } from '../../core/clock';
import type { Db } from '../../db/database';
import { friendRequests } from '../../schema/friends';
import { polls } from '../../schema/polls';
import { canSee } from '../visibility/canSee';
import type { Push } from '../../services/fcm/message';
import { votes } from '../../schema/votes';
import { composePush } from './compose';
import { deliveries, type Lane } from '../../schema/notifications';

/** All of a batch is sent at once, so a crash loses only pushes that were in flight. */
export const BATCH = 100;

export interface Claim {
  id: number;
  /** Counting the one about to be made. */
  attempts: number;
  push: Push;
}

const sender = alias(users, 'sender');

function isStillNews(now: Date): SQL | undefined {
  const hasVoted = sql`exists (
    select from ${votes} where ${votes.voterId} = ${users.id} and ${votes.pollId} = ${polls.id} offset 0)`;
  const aboutItsPoll = and(
    ne(polls.status, 'deleted'),
    not(polls.hidden),
    canSee(users.id),
    or(eq(deliveries.type, 'result'), gt(polls.closesAt, now)),
    or(ne(deliveries.type, 'daily'), not(hasVoted)),
  );
  return and(
    or(isNull(deliveries.staleAt), gt(deliveries.staleAt, now)),
    or(aboutItsPoll, eq(friendRequests.status, 'pending')),
  );
}

async function composeWanted(tx: Db, ids: number[], now: Date): Promise<Claim[]> {
  const namedAuthor = sql`case when ${polls.audience} = 'friends' then ${polls.authorId} end`;
  const rows = await tx
    .select({
      delivery: deliveries,
      poll: polls,
      token: sessions.pushToken,
      userId: users.id,
      prefs: users.notifPrefs,
      senderName: sender.displayName,
    })
    .from(deliveries)
    .innerJoin(sessions, eq(sessions.tokenHash, deliveries.sessionHash))
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(polls, eq(polls.id, deliveries.pollId))
    .leftJoin(friendRequests, eq(friendRequests.id, deliveries.requestId))
    .leftJoin(sender, eq(sender.id, sql`coalesce(${friendRequests.requesterId}, ${namedAuthor})`))
    .where(and(inArray(deliveries.id, ids), not(deliveries.claimed), gt(sessions.expiresAt, now), isStillNews(now)));

  return rows.flatMap(({ delivery, token, prefs, ...about }) =>
    token && prefs[PUSH_SETTING[delivery.type]]
      ? {
          id: delivery.id,
          attempts: delivery.attempts + 1,
          push: { token, ...composePush({ ...delivery, ...about }, now) },
        }
      : [],
  );
}

/**
 * Claims the lane's due deliveries that are still wanted, and drops the rest. Null when none was due.
 * The claims must commit before they are sent. One that a crash leaves behind comes due a day later, and is dropped.
 */
export async function claimBatch(tx: Db, lane: Lane, now: Date): Promise<Claim[] | null> {
  const due = await tx
    .select({ id: deliveries.id })
    .from(deliveries)
    .where(and(eq(deliveries.lane, lane), lte(deliveries.dueAt, now)))
    .orderBy(deliveries.dueAt)
    .limit(BATCH)
    .for('update', { skipLocked: true });
  if (due.length === 0) return null;

  const ids = due.map(({ id }) => id);
  const claims = await composeWanted(tx, ids, now);
  const wanted = claims.map(({ id }) => id);
  await tx
    .update(deliveries)
    .set({ claimed: true, attempts: sql`${deliveries.attempts} + 1`, dueAt: after(now, DAY) })
    .where(inArray(deliveries.id, wanted));
  await tx.delete(deliveries).where(
    inArray(
      deliveries.id,
      ids.filter(id => !wanted.includes(id)),
    ),
  );
  return claims;
}
