import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { notFound } from '../../core/refusal';
import { openPhotoFolder, type FolderOptions } from './photoFolder';

const PHOTO_SIZES = ['full', 'card'] as const;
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
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

export async function openPhotoStore(dir: string, options: FolderOptions): Promise<PhotoStore> {
  const onDisk = await openPhotoFolder(dir, options);

  /** The change outlasts a power cut, as the row that records it will. */
  const changeFiles = (path: string, change: (file: string, size: PhotoSize) => Promise<void>): Promise<void> =>
    onDisk(async () => {
      const folder = dirname(photoFile(dir, path, 'full'));
      await mkdir(folder, { recursive: true });
      for (const size of PHOTO_SIZES) await change(photoFile(dir, path, size), size);
      await syncFolder(folder);
    });

  return {
    save: (path, files) => changeFiles(path, (file, size) => writeFile(file, files[size], { flush: true })),
    erase: path => changeFiles(path, file => rm(file, { force: true })),
    async read(path, size) {
      const jpeg = await onDisk(() => readFile(photoFile(dir, path, size)).catch(nullIfMissing));
      if (!jpeg) throw notFound();
      return jpeg;
    },
  };
}
