import { systemClock, type Clock } from '../core/clock';
import { deriveKeys, type Keys } from '../core/secrets';
import type { Database, Db } from '../db/database';
import { addressOf, photoKey, type PhotoPlace } from '../subjects/media/storage';
import { databaseUrl, PHOTO_RULES, photoPlace, photoSettings, readEnvironment, secret } from './environment';
import { openLocalData } from './localCommand';

export interface Store {
  db: Db;
  clock: Clock;
  keys: Keys;
  photoDir: string;
  /** Where the operator finds a photo: a file's path, or an s3:// address. */
  photoLocation(path: string): string;
}

interface Opened {
  database: Database;
  clock: Clock;
  secret: string;
  photos: PhotoPlace;
  close(): Promise<void>;
}

async function openProduction(): Promise<Opened> {
  const env = readEnvironment(photoSettings.extend({ DATABASE_URL: databaseUrl, SECRET: secret }), PHOTO_RULES);
  const { openPostgres } = await import('../db/postgres');
  const database = await openPostgres(env.DATABASE_URL, 'production');
  return { database, clock: systemClock, secret: env.SECRET, photos: photoPlace(env), close: database.close };
}

async function openLocal(): Promise<Opened> {
  const data = await openLocalData();
  return { ...data, photos: { dir: data.photoDir } };
}

/** Runs a command on production's data, or on that of a local mode that is not running. */
export async function withStore<T>({ local }: { local?: boolean }, work: (store: Store) => Promise<T>): Promise<T> {
  const { database, clock, secret, photos, close } = await (local ? openLocal() : openProduction());
  return work({
    db: database.db,
    clock,
    keys: deriveKeys(secret),
    photoDir: addressOf(photos),
    photoLocation: path => addressOf(photos, photoKey(path, 'full')),
  }).finally(close);
}
