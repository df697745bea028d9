import { DrizzleQueryError, fillPlaceholders, sql, type Query } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Db } from './database';

export type Statement<Values, Row> = (db: Db, values: Values) => Promise<Row[]>;

const connections = new WeakMap<Db, pg.Pool | pg.PoolClient>();

/** Lets the statements that are run on `db` go straight to its connections, which keep their plans. */
export function keepingPlans<T extends Db>(db: T, connection: pg.Pool | pg.PoolClient): T {
  connections.set(db, connection);
  return db;
}

const { DATE, INTERVAL, TIMESTAMP, TIMESTAMPTZ } = pg.types.builtins;
/** Drizzle leaves times as text, and a row must be the same whichever way it came. */
const types = new pg.TypeOverrides();
for (const time of [DATE, INTERVAL, TIMESTAMP, TIMESTAMPTZ]) types.setTypeParser(time, String);

/** Runs a query under a name, so that each connection plans it once. */
export function prepared<Values, Row>(name: string, { sql: text, params }: Query): Statement<Values, Row> {
  const pieces = text.split(/\$\d+/).map(piece => sql.raw(piece));
  const places = Array.from(text.matchAll(/\$(\d+)/g), ([, place]) => Number(place) - 1);

  return async (db, given) => {
    const values = fillPlaceholders(params, given as Record<string, unknown>);
    const connection = connections.get(db);
    if (!connection) {
      const filled = pieces.flatMap((piece, n) => (n === 0 ? [piece] : [sql.param(values[places[n - 1]!]), piece]));
      return (await db.execute(sql.join(filled))).rows as Row[];
    }
    try {
      return (await connection.query({ name, text, types }, values)).rows as Row[];
    } catch (cause) {
      throw new DrizzleQueryError(text, values, cause as Error);
    }
  };
}

interface Preparable<Result> {
  prepare(name: string): { execute(values: Record<string, unknown>): Promise<Result> };
}

export type Built<Values, Result> = (db: Db, values: Values) => Promise<Result>;

let builtQueries = 0;

/**
 * A Drizzle query with placeholders, built and planned once per connection. Building one takes this process two or
 * three times as long as running it, so this is for those that every post runs.
 */
export function builtOnce<Result>(build: (db: Db) => Preparable<Result>): Built<Record<string, unknown>, Result> {
  const name = `built_${builtQueries++}`;
  const built = new WeakMap<pg.Pool | pg.PoolClient, ReturnType<Preparable<Result>['prepare']>>();
  return (db, values) => {
    const connection = connections.get(db);
    if (!connection) return build(db).prepare(name).execute(values);
    const query = built.get(connection) ?? build(drizzle(connection) as Db).prepare(name);
    built.set(connection, query);
    return query.execute(values);
  };
}
