import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { sql } from 'drizzle-orm';
import type { Db } from '../db/database';

export function photoFiles(photoDir: string) {
  return readdirSync(photoDir, { recursive: true, encoding: 'utf8' })
    .filter(file => file.endsWith('.jpg'))
    .map(file => basename(file))
    .sort();
}

/** Every row of every table, whatever tables there are, but for the passing notes that sockets are told from. */
export async function everyRow(db: Db) {
  const { rows: tables } = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' and tablename <> 'changes'`,
  );
  const all: Record<string, any[]> = {};
  for (const { name } of tables) {
    const { rows } = await db.execute(sql`select to_jsonb(t) as row from ${sql.identifier(name)} t order by t::text`);
    all[name] = rows.map(({ row }) => row);
  }
  return all;
}
