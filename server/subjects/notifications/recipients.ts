import { and, eq, gt, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { users } from '../../schema/accounts';
import type { Db } from '../../db/database';
import { friendRequests, friends } from '../../schema/friends';
import { follows, polls } from '../../schema/polls';
import type { OutboxEvent } from '../../schema/notifications';

export interface Recipients {
  userIds: string[];
  /** Where the next chunk starts, or null after the last. */
  afterUserId: string | null;
}

/** The next chunk of those whom an event may concern. Whether each still wants it is settled when it is sent. */
export async function nextRecipients(tx: Db, event: OutboxEvent, limit: number): Promise<Recipients> {
  async function chunk(userId: PgColumn, among: SQL): Promise<Recipients> {
    const rows = await tx
      .select({ userId })
      .from(userId.table)
      .where(and(among, event.afterUserId ? gt(userId, event.afterUserId) : undefined))
      .orderBy(userId)
      .limit(limit);
    const userIds = rows.map(row => row.userId as string);
    return { userIds, afterUserId: userIds[limit - 1] ?? null };
  }

  if (event.type === 'request') return chunk(friendRequests.addresseeId, eq(friendRequests.id, event.requestId!));
  if (event.type === 'daily') return chunk(users.id, eq(users.timeZone, event.timeZone!));

  const [poll] = await tx.select({ authorId: polls.authorId }).from(polls).where(eq(polls.id, event.pollId!));
  const authorId = poll?.authorId;
  if (event.type === 'nudge') return { userIds: authorId ? [authorId] : [], afterUserId: null };
  if (event.type === 'friendPost') return chunk(friends.friendId, eq(friends.userId, authorId!));

  // The author hears first, and once, even if they follow their own poll.
  const followers = await chunk(follows.userId, eq(follows.pollId, event.pollId!));
  const author = authorId && !event.afterUserId ? [authorId] : [];
  return { ...followers, userIds: [...author, ...followers.userIds.filter(id => id !== authorId)] };
}
