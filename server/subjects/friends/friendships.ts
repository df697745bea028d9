import { and, eq, or, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../../db/database';
import { Refusal } from '../../core/refusal';
import { friendRequests, friends } from '../../schema/friends';

const MAX_FRIENDS = 5000;

function eitherWay(from: PgColumn, to: PgColumn, a: string, b: string): SQL | undefined {
  return or(and(eq(from, a), eq(to, b)), and(eq(from, b), eq(to, a)));
}

export function requestsBetween(a: string, b: string): SQL | undefined {
  return eitherWay(friendRequests.requesterId, friendRequests.addresseeId, a, b);
}

export async function areFriends(db: Db, a: string, b: string): Promise<boolean> {
  return (await db.$count(friends, and(eq(friends.userId, a), eq(friends.friendId, b)))) > 0;
}

/** Both users must be locked. */
export async function befriend(tx: Db, a: string, b: string): Promise<void> {
  for (const id of [a, b]) {
    if ((await tx.$count(friends, eq(friends.userId, id))) >= MAX_FRIENDS) {
      throw new Refusal('forbidden', `One of you already has ${MAX_FRIENDS} friends, which is the limit.`);
    }
  }
  await tx
    .insert(friends)
    .values([
      { userId: a, friendId: b },
      { userId: b, friendId: a },
    ])
    .onConflictDoNothing();
  await tx.update(friendRequests).set({ status: 'accepted' }).where(requestsBetween(a, b));
}

/** Ends a friendship and any request between the two. Both users must be locked. */
export async function partWays(tx: Db, a: string, b: string): Promise<void> {
  await tx.delete(friends).where(eitherWay(friends.userId, friends.friendId, a, b));
  await tx.update(friendRequests).set({ status: 'cancelled' }).where(requestsBetween(a, b));
}

/** Ends all of a locked user's friendships and requests. */
export async function leaveEveryone(tx: Db, userId: string): Promise<void> {
  await tx.delete(friends).where(or(eq(friends.userId, userId), eq(friends.friendId, userId)));
  await tx
    .delete(friendRequests)
    .where(or(eq(friendRequests.requesterId, userId), eq(friendRequests.addresseeId, userId)));
}
