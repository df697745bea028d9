import { asc, desc, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { id } from '../../domain/wire/common';
import type { Poll, PollPage } from '../../domain/wire/polls';
import { readCursor, writeCursor } from '../http/cursor';
import { polls } from './tables';

export const PAGE_SIZE = 20;

export interface Order {
  by: 'createdAt' | 'closesAt';
  columns: SQL[];
  comesAfter: SQL;
}

export const NEWEST_FIRST: Order = {
  by: 'createdAt',
  columns: [desc(polls.createdAt), desc(polls.id)],
  comesAfter: sql`<`,
};
export const CLOSING_FIRST: Order = {
  by: 'closesAt',
  columns: [asc(polls.closesAt), asc(polls.id)],
  comesAfter: sql`>`,
};

/** One stretch of a list, such as the chosen category. `past` keeps the polls after the cursor. */
export type Stretch = (past: SQL | undefined, limit: number) => Promise<Poll[]>;

const position = z.tuple([
  z
    .string()
    .regex(/^[01]$/)
    .transform(Number),
  z
    .string()
    .regex(/^\d{1,14}$/)
    .transform(ms => new Date(Number(ms))),
  id,
]);

/** Pages through stretches in turn. A cursor is a stretch, a time and an id, so new polls shift nothing. */
export async function pageThrough(stretches: Stretch[], order: Order, cursor: string | undefined): Promise<PollPage> {
  const [first = 0, time, lastId] = cursor ? readCursor(cursor, position) : [];
  const found: { stretch: number; poll: Poll }[] = [];

  for (const [stretch, read] of stretches.entries()) {
    if (stretch < first || found.length > PAGE_SIZE) continue;
    const past =
      time && stretch === first
        ? sql`(${polls[order.by]}, ${polls.id}) ${order.comesAfter} (${time}::timestamptz, ${lastId}::uuid)`
        : undefined;
    for (const poll of await read(past, PAGE_SIZE + 1 - found.length)) found.push({ stretch, poll });
  }

  const last = found.length > PAGE_SIZE ? found[PAGE_SIZE - 1] : undefined;
  return {
    polls: found.slice(0, PAGE_SIZE).map(({ poll }) => poll),
    nextCursor: last ? writeCursor([last.stretch, Date.parse(last.poll[order.by]), last.poll.id]) : null,
  };
}
