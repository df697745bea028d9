import type { Db } from '../db/database';
import { polls } from '../schema/polls';

/** Stores more polls than one author may post in an hour. They are public and open for an hour unless changed. */
export function seedPolls(
  { db, clock }: { db: Db; clock: { now(): Date } },
  author: { id: string },
  count: number,
  changes: Partial<typeof polls.$inferInsert> = {},
) {
  const createdAt = clock.now();
  const poll = {
    authorId: author.id,
    textA: 'Tea',
    textB: 'Coffee',
    audience: 'public',
    category: 'Food',
    durationMinutes: 60,
    createdAt,
    closesAt: new Date(+createdAt + 3_600_000),
    ...changes,
  } as const;
  return db.insert(polls).values(Array(count).fill(poll)).returning();
}
