import { sql } from 'drizzle-orm';
import type { AppConfig } from '../../domain/wire/service';
import { StartupError } from '../core/startupError';
import type { Db } from './database';

export type Mode = AppConfig['mode'];

/** Local mode lets anyone be anyone, so its data and production's must never meet. */
export async function stamp(db: Db, mode: Mode): Promise<void> {
  await db.transaction(async tx => {
    const { rows: tables } = await tx.execute<{ name: string }>(
      sql`select tablename as name from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`,
    );
    if (tables.length === 0) {
      await tx.execute(sql`create table quick_poll_stamp (mode text primary key)`);
      await tx.execute(sql`insert into quick_poll_stamp values (${mode})`);
      return;
    }
    if (!tables.some(table => table.name === 'quick_poll_stamp')) {
      throw new StartupError('The database holds tables that Quick Poll did not make; give it an empty database.');
    }
    const { rows } = await tx.execute<{ mode: Mode }>(sql`select mode from quick_poll_stamp`);
    if (rows[0]?.mode !== mode) {
      throw new StartupError(`The database was made in ${rows[0]?.mode} mode, so ${mode} mode will not open it.`);
    }
  });
}
