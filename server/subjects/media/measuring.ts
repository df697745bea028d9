import { and, eq, gt, isNull } from 'drizzle-orm';
import sharp from 'sharp';
import { HOUR } from '../../core/clock';
import { Refusal } from '../../core/refusal';
import type { Db } from '../../db/database';
import type { Job } from '../../jobs/jobs';
import { photos } from '../../schema/media';
import type { PhotoStore } from './photoStore';

const CHUNK = 20;

/** Null for a file that is lost or damaged. An outage still rejects. */
async function measure(store: PhotoStore, path: string): Promise<{ width: number; height: number } | null> {
  try {
    const { width, height } = await sharp(await store.read(path, 'full')).metadata();
    return { width, height };
  } catch (error) {
    if (error instanceof Refusal && error.code === 'unavailable') throw error;
    return null;
  }
}

/** Release 1.0.0 stored photos upright, but without their size. A restart goes on with those that are left. */
export function measuringJob(db: Db, store: PhotoStore): Job {
  // Going by path steps past a photo that cannot be measured. The next start tries it again.
  let reached = '';
  return {
    name: 'measure older photos',
    idleMs: HOUR,
    restPerWork: 1,
    async run() {
      const unmeasured = await db
        .select({ path: photos.path })
        .from(photos)
        .where(and(isNull(photos.width), gt(photos.path, reached)))
        .orderBy(photos.path)
        .limit(CHUNK);
      for (const { path } of unmeasured) {
        const size = await measure(store, path);
        if (size) await db.update(photos).set(size).where(eq(photos.path, path));
        reached = path;
      }
      return unmeasured.length > 0;
    },
  };
}
