import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { FriendRequest } from '../../../domain/wire/friends';
import type { Answer } from '../../../domain/wire/routes';
import { isMember, person } from '../accounts/people';
import { users } from '../../schema/accounts';
import type { Db } from '../../db/database';
import { MAX_WAITING, UNANSWERED } from './requests';
import { friendRequests, friends } from '../../schema/friends';

export async function readCircle(db: Db, viewerId: string): Promise<Answer<'GET /friends'>> {
  const requests = (other: PgColumn, which: SQL | undefined): Promise<FriendRequest[]> =>
    db
      .select({ id: friendRequests.id, user: person })
      .from(friendRequests)
      .innerJoin(users, and(eq(users.id, other), isMember))
      .where(which)
      .orderBy(desc(friendRequests.createdAt))
      .limit(MAX_WAITING);

  const { requesterId, addresseeId, status } = friendRequests;
  const [circle, incoming, outgoing] = await Promise.all([
    db
      .select(person)
      .from(friends)
      .innerJoin(users, and(eq(users.id, friends.friendId), isMember))
      .where(eq(friends.userId, viewerId))
      .orderBy(users.handle),
    requests(requesterId, and(eq(addresseeId, viewerId), eq(status, 'pending'))),
    requests(addresseeId, and(eq(requesterId, viewerId), inArray(status, UNANSWERED))),
  ]);
  return { friends: circle, incoming, outgoing };
}
