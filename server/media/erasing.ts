import { inArray, lte } from 'drizzle-orm';
import { MINUTE, type Clock } from '../clock';
import type { Db } from '../db/database';
import type { Job } from '../jobs/jobs';
import { discardPhotos } from './photos';
import type { PhotoStore } from './photoStore';
import { photoErasures, photos } from './tables';

const CHUNK = 50;

function discardUnused(tx: Db, now: Date): Promise<number> {
  const unused = tx
    .select({ path: photos.path })
    .from(photos)
    .where(lte(photos.unusedUntil, now))
    .limit(CHUNK)
    .for('update', { skipLocked: true });
  return discardPhotos(tx, inArray(photos.path, unused), now);
}

/** Erasing twice is harmless, so no row is claimed, and no transaction waits on the disk. */
async function eraseFiles(db: Db, store: PhotoStore, now: Date): Promise<boolean> {
  const due = await db.select().from(photoErasures).where(lte(photoErasures.dueAt, now)).limit(CHUNK);
  if (due.length === 0) return false;
  const paths = due.map(erasure => erasure.path);
  for (const path of paths) await store.erase(path);
  await db.delete(photoErasures).where(inArray(photoErasures.path, paths));
  return true;
}

export function photoJobs(db: Db, clock: Clock, store: PhotoStore): Job[] {
  return [
    {
      name: 'discard unused uploads',
      idleMs: MINUTE,
      run: async () => (await db.transaction(tx => discardUnused(tx, clock.now()))) > 0,
    },
    { name: 'erase photo files', run: () => eraseFiles(db, store, clock.now()) },
  ];
}
