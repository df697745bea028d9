import { and, eq, inArray, isNull, max, sql, type SQL } from 'drizzle-orm';
import { id } from '../../../domain/wire/common';
import { users } from '../../schema/accounts';
import { noteChange } from '../../db/changes';
import type { Db } from '../../db/database';
import type { Facts, Platform } from '../../schema/subscriptionFacts';
import { entitlementOf, merge } from './facts';
import { nextRecheck } from './nextRecheck';
import type { Statement } from './statement';
import { subscriptions, type Subscription } from '../../schema/billing';

export function isSubscription(platform: Platform, storeId: string): SQL | undefined {
  return and(eq(subscriptions.platform, platform), eq(subscriptions.storeId, storeId));
}

const renewalIn = ({ renewal }: Facts): boolean | null => (renewal?.statedAt ? renewal.willRenew : null);

async function addFacts(
  tx: Db,
  platform: Platform,
  storeId: string,
  news: Facts,
): Promise<Subscription & { hasRenewalNews: boolean }> {
  // The update that changes nothing locks a row that is already there, and returns it.
  const [known] = await tx
    .insert(subscriptions)
    .values({ platform, storeId })
    .onConflictDoUpdate({
      target: [subscriptions.platform, subscriptions.storeId],
      set: { willRenew: subscriptions.willRenew },
    })
    .returning();
  const facts = merge(known!.facts, news);
  const change = { facts, ...entitlementOf(facts) };
  await tx.update(subscriptions).set(change).where(isSubscription(platform, storeId));
  return { ...known!, ...change, hasRenewalNews: renewalIn(facts) !== renewalIn(known!.facts) };
}

/** Unlike `lockUsers`, this includes the banned: a ban does not hand their subscription to a new account. */
async function lockAccounts(tx: Db, ids: string[]): Promise<string[]> {
  const accounts = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, ids), isNull(users.deletedAt)))
    .orderBy(users.id)
    .for('no key update');
  return accounts.map(account => account.id);
}

/**
 * Adds what a store said to what is known, settles whose subscription it is, and brings the accounts concerned up to
 * date. `claimantId` gets it only when no existing account has a better right.
 */
export async function recordStatement(
  tx: Db,
  statement: Statement,
  now: Date,
  claimantId?: string,
): Promise<Subscription> {
  const { platform, storeId, replaces } = statement;
  const replaced = replaces ? await addFacts(tx, platform, replaces, { isReplaced: true }) : undefined;
  const subscription = await addFacts(tx, platform, storeId, statement.facts);

  // Apple keeps one subscription per Apple account, so whoever paid for its latest period takes it over.
  const buyerId = id.safeParse(statement.buyerId).data;
  const isLatestPeriod = subscription.facts.period?.id === statement.facts.period?.id;
  const byRight = [isLatestPeriod && buyerId, subscription.userId, buyerId, replaced?.userId, claimantId].filter(
    candidate => typeof candidate === 'string',
  );
  const accounts = await lockAccounts(tx, byRight);
  const userId = byRight.find(candidate => accounts.includes(candidate)) ?? null;

  const isWatched = userId && statement.mayGoOn && !subscription.facts.isReplaced;
  await tx
    .update(subscriptions)
    .set({
      userId,
      recheckAt: isWatched ? nextRecheck(subscription.accessUntil, now) : null,
      ...(userId && statement.awaitsAcknowledgement && { acknowledgeAt: now }),
    })
    .where(isSubscription(platform, storeId));
  const longestAccess = tx
    .select({ until: max(subscriptions.accessUntil) })
    .from(subscriptions)
    .where(eq(subscriptions.userId, users.id));
  const changed = await tx
    .update(users)
    .set({ proExpiresAt: sql`${longestAccess}` })
    .where(and(inArray(users.id, accounts), sql`${users.proExpiresAt} is distinct from ${longestAccess}`))
    .returning({ id: users.id });
  const toTell = changed.map(account => account.id);
  if (userId && subscription.hasRenewalNews) toTell.push(userId);
  await noteChange(tx, [...new Set(toTell)], ['profile']);
  return { ...subscription, userId };
}
