import { and, desc, eq, isNotNull } from 'drizzle-orm';
import type { Me } from '../../../domain/wire/accounts';
import type { Db } from '../../db/database';
import { subscriptions } from '../../schema/billing';

/** Of a user's subscriptions, the one that lasts longest. */
export async function subscriptionOf(db: Db, userId: string): Promise<Me['subscription']> {
  const [longest] = await db
    .select({ platform: subscriptions.platform, willRenew: subscriptions.willRenew })
    .from(subscriptions)
    .where(and(eq(subscriptions.userId, userId), isNotNull(subscriptions.accessUntil)))
    .orderBy(desc(subscriptions.accessUntil))
    .limit(1);
  return longest ?? null;
}
