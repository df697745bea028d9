import { sql, type SQL } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { key, moment } from './columns';
import type { Facts, Platform } from './subscriptionFacts';

/** A row outlives its account, unlinked, so that an old receipt cannot undo a refund. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    platform: text('platform').$type<Platform>().notNull(),
    storeId: key('store_id').notNull(),
    userId: uuid('user_id').references(() => users.id, { onDelete: 'set null' }),
    facts: jsonb('facts').$type<Facts>().notNull().default({}),
    accessUntil: moment('access_until'),
    willRenew: boolean('will_renew').notNull().default(false),
    /** When to try next. Google refunds a purchase that is not acknowledged within three days. */
    acknowledgeAt: moment('acknowledge_at'),
    /** When to ask Google Play about it again. By its default, a row that has never been given a time is due. */
    recheckAt: moment('recheck_at').defaultNow(),
  },
  subscription => [
    primaryKey({ columns: [subscription.platform, subscription.storeId] }),
    index('subscriptions_by_user').on(subscription.userId),
    index('subscriptions_to_acknowledge')
      .on(subscription.acknowledgeAt)
      .where(sql`${subscription.acknowledgeAt} is not null`),
    index('subscriptions_to_recheck')
      .on(subscription.recheckAt)
      .where(sql`${subscription.recheckAt} is not null`),
  ],
);

/** Null while the store has not said: an App Store receipt is silent about renewal, and only a notification tells. */
export const WILL_RENEW: SQL<boolean | null> =
  sql`case when ${subscriptions.facts} #>> '{renewal,statedAt}' <> '0' then ${subscriptions.willRenew} end`;

export type Subscription = typeof subscriptions.$inferSelect;
