import { and, inArray, lte, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../db/database';

interface Queue {
  key: PgColumn;
  dueAt: PgColumn;
  limit: number;
  only?: SQL;
}

/**
 * Picks the rows longest due that no other process is taking. An update that moves their due time then claims them,
 * with no transaction held open while an outside service answers.
 */
export function takeDue(db: Db, now: Date, { key, dueAt, limit, only }: Queue): SQL {
  const due = db
    .select({ key })
    .from(key.table)
    .where(and(only, lte(dueAt, now)))
    .orderBy(dueAt)
    .limit(limit)
    .for('update', { skipLocked: true });
  return inArray(key, due);
}
