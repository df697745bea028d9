import { existsSync } from 'node:fs';
import { access, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import pLimit from 'p-limit';
import type { Logger } from 'pino';
import { LIMITS } from '../../core/limits';
import { unavailable } from '../../core/refusal';
import { StartupError } from '../../core/startupError';

// An unmounted volume looks like an empty folder, where erasing would succeed and erase nothing.
const MARKER = '.quick-poll-photos';
// A volume that hangs keeps every thread that touches it. Sign-in and DNS need one of Node's four.
const THREADS = 3;

export interface FolderOptions {
  /** Whether the database names any photo, so that the folder cannot be a new one. */
  inUse: boolean;
  log: Pick<Logger, 'warn'>;
}

/** Runs file operations, one after another within `work`. A failure or a hang is refused as `unavailable`. */
export type OnDisk = <T>(work: () => Promise<T>) => Promise<T>;

async function claim(dir: string, inUse: boolean): Promise<void> {
  if (inUse && !existsSync(join(dir, MARKER))) {
    throw new StartupError(
      `${dir} is not the folder that holds this database's photos; mount that one, or create ${MARKER} in this one to go on without them.`,
    );
  }
  try {
    await mkdir(dir, { recursive: true });
    await writeFile(join(dir, MARKER), '', { flush: true });
  } catch (error) {
    throw new StartupError(`The photo folder ${dir} cannot be written (${(error as NodeJS.ErrnoException).code}).`);
  }
}

export async function openPhotoFolder(dir: string, { inUse, log }: FolderOptions): Promise<OnDisk> {
  await claim(dir, inUse);
  const inTurn = pLimit(THREADS);
  let failing = false;

  return async <T>(work: () => Promise<T>) => {
    if (inTurn.pendingCount >= LIMITS.waitingFiles) throw unavailable('Photo storage is busy.');
    let timer: NodeJS.Timeout | undefined;
    let waitingWork: typeof work | null = work;
    try {
      const result = await new Promise<T>((resolve, reject) => {
        timer = setTimeout(reject, LIMITS.fileMs, { code: 'ETIMEDOUT' });
        inTurn(async () => {
          await access(join(dir, MARKER));
          if (waitingWork) resolve(await waitingWork());
        }).catch(reject);
      });
      failing = false;
      return result;
    } catch (error) {
      if (!failing) log.warn({ code: (error as NodeJS.ErrnoException).code }, 'The photo folder failed');
      failing = true;
      throw unavailable('Photo storage is out of reach.');
    } finally {
      clearTimeout(timer);
      // Work that timed out in the queue is never started, and lets go of its upload's bytes.
      waitingWork = null;
    }
  };
}
