import { access, mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Logger } from 'pino';
import { unavailable } from '../http/refusal';

export const PHOTO_SIZES = ['full', 'card'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];
export type PhotoFiles = Record<PhotoSize, Buffer>;

/** Photos as files in one folder, which several processes may share. An outage is refused as `unavailable`. */
export interface PhotoStore {
  save(path: string, files: PhotoFiles): Promise<void>;
  read(path: string, size: PhotoSize): Promise<Buffer>;
  erase(path: string): Promise<void>;
}

export function photoFile(dir: string, path: string, size: PhotoSize): string {
  return join(dir, path.slice(0, 2), size === 'full' ? path : `${size}-${path}`);
}

async function syncFolder(folder: string): Promise<void> {
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

export async function openPhotoStore(dir: string, log: Pick<Logger, 'warn'>): Promise<PhotoStore> {
  // An unmounted volume looks like an empty folder, where erasing would succeed and erase nothing.
  const marker = join(dir, '.quick-poll-photos');
  await mkdir(dir, { recursive: true });
  await writeFile(marker, '');

  async function whileMounted<T>(work: () => Promise<T>): Promise<T> {
    try {
      await access(marker);
      return await work();
    } catch (error) {
      log.warn({ code: (error as NodeJS.ErrnoException).code }, 'The photo folder failed');
      throw unavailable('Photo storage is out of reach.');
    }
  }

  return {
    save: (path, files) =>
      whileMounted(async () => {
        const folder = join(dir, path.slice(0, 2));
        await mkdir(folder, { recursive: true });
        await Promise.all(PHOTO_SIZES.map(size => writeFile(photoFile(dir, path, size), files[size], { flush: true })));
        if (process.platform !== 'win32') await syncFolder(folder);
      }),
    read: (path, size) => whileMounted(() => readFile(photoFile(dir, path, size))),
    erase: path =>
      whileMounted(async () => {
        await Promise.all(PHOTO_SIZES.map(size => rm(photoFile(dir, path, size), { force: true })));
      }),
  };
}
