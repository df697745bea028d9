import { and, eq, inArray, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Topic } from '../../../domain/wire/events';
import { Refusal } from '../../core/refusal';
import { noteChange } from '../../db/changes';
import type { Db } from '../../db/database';
import { friendRequests, friends, rebuffs, UNANSWERED } from '../../schema/friends';
import { announce } from '../notifications/announce';

const MAX_FRIENDS = 5000;

/** All that a friendship's start or end changes for each of the two. */
const FRIENDSHIP: Topic[] = ['friends', 'profile', 'friendPolls', 'activity'];

function eitherWay(from: PgColumn, to: PgColumn, a: string, b: string): SQL | undefined {
  return or(and(eq(from, a), eq(to, b)), and(eq(from, b), eq(to, a)));
}

export function requestsBetween(a: string, b: string): SQL | undefined {
  return eitherWay(friendRequests.requesterId, friendRequests.addresseeId, a, b);
}

export function isFriendOf(userId: SQLWrapper | string, friendId: SQLWrapper | string): SQL {
  return sql`exists (select from ${friends} where ${friends.userId} = ${userId} and ${friends.friendId} = ${friendId})`;
}

export async function areFriends(db: Db, a: string, b: string): Promise<boolean> {
  return (await db.$count(friends, and(eq(friends.userId, a), eq(friends.friendId, b)))) > 0;
}

export async function rebuff(tx: Db, userId: string, otherId: string): Promise<void> {
  await tx.insert(rebuffs).values({ userId, otherId }).onConflictDoNothing();
}

export function hasRebuffed(userId: SQLWrapper, otherId: string): SQL {
  return sql`exists (select from ${rebuffs} where ${rebuffs.userId} = ${userId} and ${rebuffs.otherId} = ${otherId})`;
}

/** The user agrees to the friendship that the other offered. Both must be locked. */
export async function befriend(tx: Db, userId: string, otherId: string, now: Date): Promise<void> {
  for (const id of [userId, otherId]) {
    if ((await tx.$count(friends, eq(friends.userId, id))) >= MAX_FRIENDS) {
      throw new Refusal('forbidden', `One of you already has ${MAX_FRIENDS} friends, which is the limit.`);
    }
  }
  await tx
    .insert(friends)
    .values([
      { userId, friendId: otherId },
      { userId: otherId, friendId: userId },
    ])
    .onConflictDoNothing();
  await tx.update(friendRequests).set({ status: 'accepted' }).where(requestsBetween(userId, otherId));
  await tx.delete(rebuffs).where(eitherWay(rebuffs.userId, rebuffs.otherId, userId, otherId));
  await noteChange(tx, [userId, otherId], FRIENDSHIP);
  await announce(tx, [{ type: 'friendAdded', askerId: otherId, accepterId: userId }], now);
}

/** Does nothing unless they are friends. Both must be locked. */
export async function removeFriend(tx: Db, userId: string, friendId: string): Promise<void> {
  const ended = await tx
    .delete(friends)
    .where(eitherWay(friends.userId, friends.friendId, userId, friendId))
    .returning();
  if (ended.length === 0) return;
  await tx.update(friendRequests).set({ status: 'cancelled' }).where(requestsBetween(userId, friendId));
  await rebuff(tx, userId, friendId);
  await noteChange(tx, [userId, friendId], FRIENDSHIP);
}

/** Tells everyone whose lists name the user: friends, and the other side of each request that they can see. */
export async function noteToCircle(tx: Db, userId: string): Promise<void> {
  const { requesterId, addresseeId, status } = friendRequests;
  const circle = sql`
    select ${friends.friendId} from ${friends} where ${friends.userId} = ${userId}
    union select ${addresseeId} from ${friendRequests} where ${requesterId} = ${userId} and ${status} = 'pending'
    union select ${requesterId} from ${friendRequests} where ${addresseeId} = ${userId} and ${inArray(status, UNANSWERED)}`;
  await noteChange(tx, circle, FRIENDSHIP);
}

/** Ends all of a locked user's friendships and requests. */
export async function leaveEveryone(tx: Db, userId: string): Promise<void> {
  await noteToCircle(tx, userId);
  await tx.delete(friends).where(or(eq(friends.userId, userId), eq(friends.friendId, userId)));
  await tx
    .delete(friendRequests)
    .where(or(eq(friendRequests.requesterId, userId), eq(friendRequests.addresseeId, userId)));
}
