import { and, eq } from 'drizzle-orm';
import { titleFor } from '../../../domain/titles';
import type { Me } from '../../../domain/wire/accounts';
import { subscriptionOf } from './subscriptionOf';
import type { Db } from '../../db/database';
import { friendRequests, friends } from '../../schema/friends';
import { quotasOf } from '../quotas/quotas';
import { isPro } from '../accounts/people';
import { signedOut } from '../../sessions/sessions';
import { users } from '../../schema/accounts';

export async function readMe(db: Db, userId: string, now: Date): Promise<Me> {
  const [row] = await db
    .select({
      user: users,
      friendCount: db.$count(friends, eq(friends.userId, userId)),
      waitingRequests: db.$count(
        friendRequests,
        and(eq(friendRequests.addresseeId, userId), eq(friendRequests.status, 'pending')),
      ),
    })
    .from(users)
    .where(eq(users.id, userId));
  if (!row) throw signedOut();
  const { user, friendCount, waitingRequests } = row;
  const pro = isPro(user, now);
  return {
    ...user,
    friendCount,
    waitingRequests,
    title: titleFor(user),
    isPro: pro,
    proExpiresAt: user.proExpiresAt?.toISOString() ?? null,
    subscription: pro ? await subscriptionOf(db, userId) : null,
    quota: await quotasOf(db, user, now),
  };
}
