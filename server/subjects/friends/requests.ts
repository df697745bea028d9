import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Answer } from '../../../domain/wire/routes';
import { lockUsers } from '../accounts/people';
import { after, DAY } from '../../core/clock';
import type { Db } from '../../db/database';
import { notFound, Refusal } from '../../core/refusal';
import { hasBlockedByName } from '../visibility/feedConditions';
import { announce } from '../notifications/announce';
import { areFriends, befriend, requestsBetween } from './friendships';
import { friendRequests } from '../../schema/friends';

const QUIET_TIME = 7 * DAY;
export const MAX_WAITING = 500;

type Request = typeof friendRequests.$inferSelect;

/** As far as its sender knows. */
export const UNANSWERED: Request['status'][] = ['pending', 'declined'];

async function lockPair(tx: Db, a: string, b: string): Promise<void> {
  const members = (await lockUsers(tx, [a, b])).filter(user => user.handle !== null);
  if (members.length < 2) throw notFound();
}

async function blocked(tx: Db, blockerId: string, blockedId: string): Promise<boolean> {
  const { rows } = await tx.execute(sql`select where ${hasBlockedByName(blockerId, blockedId)}`);
  return rows.length > 0;
}

export async function sendRequest(
  tx: Db,
  requesterId: string,
  addresseeId: string,
  now: Date,
): Promise<Answer<'POST /friend-requests'>> {
  if (requesterId === addresseeId) throw new Refusal('invalid', "You can't befriend yourself.", { field: 'userId' });
  await lockPair(tx, requesterId, addresseeId);
  if (await blocked(tx, requesterId, addresseeId)) throw new Refusal('forbidden', 'Unblock this person first.');

  const earlier = await tx.select().from(friendRequests).where(requestsBetween(requesterId, addresseeId));
  const mine = earlier.find(request => request.requesterId === requesterId);
  const theirs = earlier.find(request => request.requesterId === addresseeId);
  const either = theirs ?? mine;
  if (either && (await areFriends(tx, requesterId, addresseeId))) return { id: either.id, status: 'accepted' };

  // To a blocked sender, the request looks like any other that goes unanswered.
  const unwanted = await blocked(tx, addresseeId, requesterId);
  if (theirs && UNANSWERED.includes(theirs.status) && !unwanted) {
    await befriend(tx, requesterId, addresseeId);
    return { id: theirs.id, status: 'accepted' };
  }
  if (mine?.status === 'pending') return { id: mine.id, status: 'pending' };

  const waiting = and(eq(friendRequests.requesterId, requesterId), inArray(friendRequests.status, UNANSWERED));
  if ((await tx.$count(friendRequests, waiting)) >= MAX_WAITING) {
    throw new Refusal('forbidden', `You have ${MAX_WAITING} requests waiting. Cancel some first.`);
  }
  const buzz = !unwanted && (!mine?.notifiedAt || after(mine.notifiedAt, QUIET_TIME) <= now);
  const state = {
    status: unwanted ? 'declined' : 'pending',
    createdAt: now,
    ...(buzz && { notifiedAt: now }),
  } as const;
  const [{ id }] = (await tx
    .insert(friendRequests)
    .values({ requesterId, addresseeId, ...state })
    .onConflictDoUpdate({ target: [friendRequests.requesterId, friendRequests.addresseeId], set: state })
    .returning()) as [Request];
  if (buzz) await announce(tx, [{ type: 'request', requestId: id }], now);
  return { id, status: 'pending' };
}

/** A request as it stands once both its users are locked. It exists only for the one in `role`. */
async function lockRequest(
  tx: Db,
  id: string,
  role: 'requesterId' | 'addresseeId',
  viewerId: string,
): Promise<Request> {
  const read = async (): Promise<Request> => {
    const [request] = await tx
      .select()
      .from(friendRequests)
      .where(and(eq(friendRequests.id, id), eq(friendRequests[role], viewerId)));
    if (!request) throw notFound();
    return request;
  };
  const { requesterId, addresseeId } = await read();
  await lockUsers(tx, [requesterId, addresseeId]);
  return read();
}

export async function acceptRequest(tx: Db, id: string, viewerId: string): Promise<void> {
  const { status, requesterId } = await lockRequest(tx, id, 'addresseeId', viewerId);
  if (status === 'accepted') return;
  if (status !== 'pending') throw notFound();
  await lockPair(tx, requesterId, viewerId);
  await befriend(tx, requesterId, viewerId);
}

export async function declineRequest(tx: Db, id: string, viewerId: string): Promise<void> {
  const { status } = await lockRequest(tx, id, 'addresseeId', viewerId);
  if (status === 'pending')
    await tx.update(friendRequests).set({ status: 'declined' }).where(eq(friendRequests.id, id));
}

export async function cancelRequest(tx: Db, id: string, viewerId: string): Promise<void> {
  const { status } = await lockRequest(tx, id, 'requesterId', viewerId);
  if (UNANSWERED.includes(status))
    await tx.update(friendRequests).set({ status: 'cancelled' }).where(eq(friendRequests.id, id));
}
