import { sql } from 'drizzle-orm';
import { customType, index, pgTable, text } from 'drizzle-orm/pg-core';
import { moment } from './columns';

const transactionId = customType<{ data: string }>({ dataType: () => 'xid8' });
const list = (name: string) =>
  text(name)
    .array()
    .notNull()
    .default(sql`'{}'`);

/**
 * What changed in the last few minutes, for every process to pass on to its sockets. A row is written in the
 * transaction that makes the change: by `noteChange`, or by the triggers on polls, friends and sessions.
 */
export const changes = pgTable(
  'changes',
  {
    xid: transactionId('xid')
      .notNull()
      .default(sql`pg_current_xact_id()`),
    /** On real time, not the product clock. */
    notedAt: moment('noted_at').notNull().defaultNow(),
    pollTags: list('poll_tags'),
    userTags: list('user_tags'),
    /** Empty when there is nothing to tell the users, but their sign-ins or what they may see have changed. */
    topics: list('topics'),
    /** Sign-ins that need not be told, because the answer to their own request did that. */
    sessionTags: list('session_tags'),
  },
  change => [index('changes_by_transaction').on(change.xid)],
);
