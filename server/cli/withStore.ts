import { resolve } from 'node:path';
import { z } from 'zod';
import { systemClock, type Clock } from '../core/clock';
import type { Database, Db } from '../db/database';
import { deriveKeys, type Keys } from '../core/secrets';
import { databaseUrl, readEnvironment, secret } from './environment';
import { openLocalData } from './localCommand';

export interface Store {
  db: Db;
  clock: Clock;
  keys: Keys;
  photoDir: string;
}

interface Opened {
  database: Database;
  clock: Clock;
  secret: string;
  photoDir: string;
  close(): Promise<void>;
}

async function openProduction(): Promise<Opened> {
  const env = readEnvironment(z.object({ DATABASE_URL: databaseUrl, SECRET: secret, PHOTO_DIR: z.string() }));
  const { openPostgres } = await import('../db/postgres');
  const database = await openPostgres(env.DATABASE_URL, 'production');
  return { database, clock: systemClock, secret: env.SECRET, photoDir: resolve(env.PHOTO_DIR), close: database.close };
}

/** Runs a command on production's data, or on that of a local mode that is not running. */
export async function withStore<T>({ local }: { local?: boolean }, work: (store: Store) => Promise<T>): Promise<T> {
  const { database, clock, secret, photoDir, close }: Opened = await (local ? openLocalData() : openProduction());
  return work({ db: database.db, clock, keys: deriveKeys(secret), photoDir }).finally(close);
}
