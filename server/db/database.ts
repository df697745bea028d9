import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

interface Rows<Row> {
  rows: Row[];
}

interface RowsResult extends PgQueryResultHKT {
  type: Rows<this['row']>;
}

/** PostgreSQL, the embedded database, or a transaction on either. */
export type Db = PgDatabase<RowsResult>;

export interface Database {
  db: Db;
  /** Connections kept for votes and live counts, which never queue behind other work. */
  express: Db;
  /** Connections for the prepared statements behind feeds, Quick Pick and search. */
  lists: Db;
  /** How many queries are waiting for a connection. */
  backlog(): number;
  close(): Promise<void>;
}
