import DataLoader from 'dataloader';
import { Placeholder, sql, type Query } from 'drizzle-orm';
import type { Db } from './database';
import { prepared, type Statement } from './prepared';

/** The SQL type of each of a query's values. */
export type ValueTypes<Values> = Record<keyof Values, string>;

interface Found<Row> {
  rows: Row[] | null;
}

/** Few enough that a rush is spread over all of a pool's connections, and that nobody waits long for the others. */
const MOST_CALLS = 4;

const riders = new WeakMap<Db, number>();

/** How many calls wait on another's query, which a pool's own count of waiting queries leaves out. */
export const ridersOn = (db: Db): number => riders.get(db) ?? 0;

/** Runs a query once for each row of `calls`, and gives each run's rows as one JSON value. */
function forEachCall({ sql: text, params }: Query, types: Record<string, string>): Query {
  const fixed: unknown[] = [sql.placeholder('calls')];
  const forOne = text.replace(/\$(\d+)/g, (_, place) => {
    const param = params[place - 1];
    return param instanceof Placeholder ? `calls."${param.name}"` : `$${fixed.push(param)}`;
  });
  const columns = Object.entries(types).map(([column, type]) => `"${column}" ${type}`);
  return {
    sql: `select (select json_agg(found) from (${forOne}) found) as rows
      from rows from (json_to_recordset($1::text::json) as (${columns.join()})) with ordinality as calls
      order by ordinality`,
    params: fixed,
  };
}

/**
 * Lets the calls that are made in one turn of the event loop share a query. For a page of polls, sending the query
 * and starting its plan are a third of the work, and decoding its rows field by field would be another third.
 */
export function shared<Values, Row>(name: string, query: Query, types: ValueTypes<Values>): Statement<Values, Row> {
  const read = prepared<{ calls: string }, Found<Row>>(name, forEachCall(query, types));
  const loaders = new WeakMap<Db, DataLoader<Values, Found<Row>>>();

  function readAll(db: Db, calls: readonly Values[]): Promise<Found<Row>[]> {
    const ride = (sign: 1 | -1): void => void riders.set(db, ridersOn(db) + sign * (calls.length - 1));
    ride(1);
    return read(db, { calls: JSON.stringify(calls) }).finally(() => ride(-1));
  }

  return async (db, values) => {
    const loader =
      loaders.get(db) ?? new DataLoader(calls => readAll(db, calls), { cache: false, maxBatchSize: MOST_CALLS });
    loaders.set(db, loader);
    return (await loader.load(values)).rows ?? [];
  };
}
