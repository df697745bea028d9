import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

interface Rows<Row> {
  rows: Row[];
}

interface RowsResult extends PgQueryResultHKT {
  type: Rows<this['row']>;
}

/** PostgreSQL, the embedded database, or a transaction on either. */
export type Db = PgDatabase<RowsResult>;

declare const pool: unique symbol;

/**
 * For what must never queue behind other work: votes, sign-in checks and live events. Whoever uses it gathers its
 * questions into groups and asks one group at a time, so its few connections are enough.
 */
export type UrgentDb = Db & { [pool]: 'urgent' };

/** For the statements that read a page of a list along an index. A rush of readers waits here, and slows no write. */
export type ListsDb = Db & { [pool]: 'lists' };

/** Three pools of connections to one database. */
export interface Database {
  /** For transactions, jobs, and whatever else the other two are not for. */
  db: Db;
  urgent: UrgentDb;
  lists: ListsDb;
  /** How many queries are waiting for a connection of `db` or `lists`. A shared one counts once for each caller. */
  backlog(): number;
  close(): Promise<void>;
}
