import { index, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { key, moment } from './columns';
import { polls } from './polls';

const poll = () =>
  uuid('poll_id')
    .notNull()
    .references(() => polls.id, { onDelete: 'cascade' });

/** Revoking an invitation deletes its row. Change one only while holding the author's lock. */
export const invitations = pgTable('invitations', {
  pollId: poll().primaryKey(),
  /** Not a hash, because the author gets the same link each time they ask. It admits nobody after the poll's close. */
  token: key('token').notNull().unique(),
  /** A count of its own, so that an arrival who is removed or deletes their account frees no place. */
  brought: integer('brought').notNull().default(0),
});

/** Who became the author's friend through an invitation to this poll. */
export const arrivals = pgTable(
  'arrivals',
  {
    pollId: poll(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: moment('created_at').notNull(),
  },
  arrival => [primaryKey({ columns: [arrival.pollId, arrival.userId] }), index('arrivals_by_user').on(arrival.userId)],
);
