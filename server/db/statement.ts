import type { SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Db } from './database';

export type Statement<Values, Row> = (db: Db, values: Values) => Promise<Row[]>;

/** SQL for a hot path: built once, and planned once per connection. `Values` fills its placeholders. */
export function statement<Values extends object, Row>(name: string, text: SQL): Statement<Values, Row> {
  const query = new PgDialect().sqlToQuery(text);
  return async (db, values) => {
    const prepared = db._.session.prepareQuery(query, undefined, name, false);
    const { rows } = (await prepared.execute(values as Record<string, unknown>)) as { rows: Row[] };
    return rows;
  };
}
