import { bigint, index, pgEnum, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { CHOICES, VIAS } from '../../domain/poll';
import { users } from './accounts';
import { moment } from './columns';
import { polls } from './polls';

export const choice = pgEnum('choice', CHOICES);
export const via = pgEnum('via', VIAS);

export const votes = pgTable(
  'votes',
  {
    voterId: uuid('voter_id')
      .notNull()
      .references(() => users.id),
    pollId: uuid('poll_id')
      .notNull()
      .references(() => polls.id),
    /** Drawn while the poll is locked, so a poll's votes commit in this order. */
    seq: bigint('seq', { mode: 'number' }).generatedAlwaysAsIdentity(),
    createdAt: moment('created_at').notNull(),
    choice: choice('choice').notNull(),
    via: via('via').notNull(),
  },
  vote => [
    primaryKey({ columns: [vote.voterId, vote.pollId] }),
    index('votes_by_poll').on(vote.pollId, vote.seq),
    index('votes_by_voter').on(vote.voterId, vote.createdAt, vote.pollId),
  ],
);
