import { customType, timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** Text compared byte by byte, whatever the database's locale: fast for keys, and right for prefix ranges. */
export const key = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

/** Milliseconds, as in JavaScript, so a cursor names its row exactly. */
export function moment(name: string): PgTimestampBuilderInitial<string> {
  return timestamp(name, { withTimezone: true, precision: 3 });
}
