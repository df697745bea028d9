import type { SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import { prepared, type Statement } from './prepared';
import { shared, type ValueTypes } from './shared';

export type { Statement };

/** The SQL of every statement, by name. */
export const STATEMENTS = new Map<string, string>();

interface Options<Values> {
  /**
   * For a select that many requests run at once, which then share a query. A value that PostgreSQL refuses would fail
   * them all, so each must be validated. Rows come as JSON, so select times as text or numbers.
   */
  sharedAs?: ValueTypes<Values>;
}

/**
 * Raw SQL whose rows are read. `Values` fills its placeholders, and statement.test.ts checks `Row` against the columns
 * that PostgreSQL gives. It is built once and planned once per connection, which for a vote or a feed page saves more
 * time than the query takes.
 */
export function statement<Values extends object, Row>(
  name: string,
  source: SQL,
  { sharedAs }: Options<Values> = {},
): Statement<Values, Row> {
  const query = new PgDialect().sqlToQuery(source);
  if ((STATEMENTS.get(name) ?? query.sql) !== query.sql) throw new Error(`Two statements are named ${name}`);
  STATEMENTS.set(name, query.sql);
  return sharedAs ? shared(name, query, sharedAs) : prepared(name, query);
}
