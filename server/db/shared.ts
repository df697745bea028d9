import DataLoader from 'dataloader';
import { Placeholder, sql, type Query } from 'drizzle-orm';
import type { Db } from './database';
import { prepared, type Prepared } from './prepared';

/** The SQL type of each of a query's values. */
export type ValueTypes<Values> = Record<keyof Values, string>;

/** Few enough that a rush is spread over all of a pool's connections, and that nobody waits long for the others. */
const MOST_CALLS = 4;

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
export function shared<Values, Row>(name: string, query: Query, types: ValueTypes<Values>): Prepared<Values, Row> {
  const read = prepared<{ calls: string }, { rows: Row[] | null }>(name, forEachCall(query, types));
  const loaders = new WeakMap<Db, DataLoader<Values, { rows: Row[] | null }>>();
  return async (db, values) => {
    const loader =
      loaders.get(db) ??
      new DataLoader(calls => read(db, { calls: JSON.stringify(calls) }), { cache: false, maxBatchSize: MOST_CALLS });
    loaders.set(db, loader);
    return (await loader.load(values)).rows ?? [];
  };
}
