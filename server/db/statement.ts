import { DrizzleQueryError, fillPlaceholders, sql, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Db } from './database';

export type Statement<Values, Row> = (db: Db, values: Values) => Promise<Row[]>;

/** The SQL of every statement, by name. */
export const STATEMENTS = new Map<string, string>();

const connections = new WeakMap<Db, pg.Pool | pg.PoolClient>();

/** Lets the statements that are run on `db` go straight to its PostgreSQL connections, which keep their plans. */
export function keepingPlans<T extends Db>(db: T, connection: pg.Pool | pg.PoolClient): T {
  connections.set(db, connection);
  return db;
}

const { DATE, INTERVAL, TIMESTAMP, TIMESTAMPTZ } = pg.types.builtins;
/** Drizzle leaves times as text, and a row must be the same whichever way it came. */
const types = new pg.TypeOverrides();
for (const time of [DATE, INTERVAL, TIMESTAMP, TIMESTAMPTZ]) types.setTypeParser(time, String);

interface Options {
  /**
   * Fetches all the rows as one JSON value. For a page of wide rows, decoding field by field is a third of this
   * process's work. Times must be selected as text or numbers, since JSON spells them differently.
   */
  asJson?: boolean;
}

/**
 * Raw SQL whose rows are read. `Values` fills its placeholders, and statement.test.ts checks `Row` against the columns
 * that PostgreSQL gives. It is built once and planned once per connection, which for a vote or a feed page saves more
 * time than the query takes.
 */
export function statement<Values extends object, Row>(
  name: string,
  query: SQL,
  { asJson = false }: Options = {},
): Statement<Values, Row> {
  const { sql: text, params } = new PgDialect().sqlToQuery(query);
  if ((STATEMENTS.get(name) ?? text) !== text) throw new Error(`Two statements are named ${name}`);
  STATEMENTS.set(name, text);
  if (!asJson) return prepared(name, text, params);
  const read = prepared<Values, { rows: Row[] | null }>(
    name,
    `select json_agg(found) as rows from (${text}) found`,
    params,
  );
  return async (db, values) => (await read(db, values))[0]?.rows ?? [];
}

function prepared<Values, Row>(name: string, text: string, params: unknown[]): Statement<Values, Row> {
  const pieces = text.split(/\$\d+/).map(piece => sql.raw(piece));

  return async (db, given) => {
    const values = fillPlaceholders(params, given as Record<string, unknown>);
    const connection = connections.get(db);
    if (!connection) {
      const filled = pieces.flatMap((piece, n) => (n === 0 ? [piece] : [sql.param(values[n - 1]), piece]));
      return (await db.execute(sql.join(filled))).rows as Row[];
    }
    try {
      return (await connection.query({ name, text, types }, values)).rows as Row[];
    } catch (cause) {
      throw new DrizzleQueryError(text, values, cause as Error);
    }
  };
}
