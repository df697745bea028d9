import pg from 'pg';
import { afterEach, beforeAll, beforeEach } from 'vitest';
import { startPostgres, type Postgres } from '../../scripts/postgres';
import { startProduction, type Production } from '../../server/testing/production';
import { createDatabase } from '../../server/testing/testServer';
import { Ledger } from './Ledger';

export type Sql = (text: string, values?: unknown[]) => Promise<any[]>;

/** The test's own way into a database. It outlives a restart of PostgreSQL. */
export function connectTo(databaseUrl: string) {
  const ignore = () => {};
  const pool = new pg.Pool({ connectionString: databaseUrl })
    .on('error', ignore)
    .on('connect', client => client.on('error', ignore));
  const sql: Sql = async (text, values) => (await pool.query(text, values)).rows;

  /** Runs `work` while a transaction holds the locks that `statement` takes. */
  async function holding<T>(
    statement: string,
    work: (inTransaction: (text: string) => Promise<unknown>) => Promise<T>,
  ) {
    const client = await pool.connect();
    try {
      await client.query(`begin; ${statement}`);
      return await work(text => client.query(text));
    } finally {
      client.release(true);
    }
  }

  const lockWaits = async () => (await sql("select from pg_stat_activity where wait_event_type = 'Lock'")).length;

  return { databaseUrl, sql, holding, lockWaits, disconnect: () => pool.end() };
}

export type Site = Production &
  ReturnType<typeof connectTo> & {
    postgres: Postgres;
    ledger: Ledger;
    pushes: Production['standIns']['fcm']['pushes'];
  };

/** A PostgreSQL for the file, and for each test an empty database with production's surroundings. */
export function useSite() {
  const site = {} as Site;

  beforeAll(async () => {
    site.postgres = await startPostgres();
    return () => site.postgres.remove();
  });

  beforeEach(async () => {
    const { url } = await createDatabase(site.postgres.url);
    const production = await startProduction({ databaseUrl: url });
    Object.assign(site, production, connectTo(url), { ledger: new Ledger(), pushes: production.standIns.fcm.pushes });
  });

  afterEach(async () => {
    await site.close();
    await site.disconnect();
  });

  return site;
}
