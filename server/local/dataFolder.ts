import { randomBytes } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import lockfile from 'proper-lockfile';
import { SECOND, type Clock } from '../core/clock';
import type { Database } from '../db/database';
import { openEmbedded } from '../db/embedded';
import { openPostgres } from '../db/postgres';
import { StartupError } from '../core/startupError';
import { keptState } from './standIns/keptState';

const STALE_MS = 6 * SECOND;

export interface LocalClock extends Clock {
  advance(milliseconds: number): void;
}

/** A local mode's data, held by one process at a time. */
export interface DataFolder {
  database: Database;
  secret: string;
  photoDir: string;
  clock: LocalClock;
  close(): Promise<void>;
}

/** The lock of a crashed process goes stale, and is waited out. */
async function lock(dir: string): Promise<() => Promise<void>> {
  try {
    await mkdir(dir, { recursive: true });
    return await lockfile.lock(dir, {
      lockfilePath: join(dir, 'in-use.lock'),
      stale: STALE_MS,
      update: SECOND,
      // Another process may have the database by now, and a graceful stop would write to it.
      onCompromised() {
        console.error(`Stopped, because this process no longer holds the data folder ${dir}.`);
        process.exit(1);
      },
      retries: { retries: STALE_MS / 250 + 6, factor: 1, minTimeout: 250 },
    });
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const cause =
      code === 'ELOCKED' ? 'is in use by another Quick Poll; stop that one, or' : `cannot be written (${code});`;
    throw new StartupError(`The data folder ${dir} ${cause} choose another with DATA_DIR.`);
  }
}

export async function openDataFolder(dir: string, databaseUrl: string | undefined): Promise<DataFolder> {
  const unlock = await lock(dir);
  try {
    const kept = await keptState(dir, 'local', () => ({ secret: randomBytes(32).toString('hex'), clockAheadMs: 0 }));
    const database = await (databaseUrl ? openPostgres(databaseUrl, 'local') : openEmbedded(join(dir, 'database')));
    return {
      database,
      secret: kept.state.secret,
      photoDir: join(dir, 'photos'),
      clock: {
        now: () => new Date(Date.now() + kept.state.clockAheadMs),
        advance(milliseconds) {
          kept.state.clockAheadMs += milliseconds;
          kept.save();
        },
      },
      close: () => database.close().finally(unlock),
    };
  } catch (error) {
    await unlock();
    throw error;
  }
}
