import { randomBytes } from 'node:crypto';
import { and, eq, isNotNull } from 'drizzle-orm';
import { lockViewer } from '../accounts/people';
import { after, DAY, HOUR } from '../../core/clock';
import type { Db } from '../../db/database';
import { LIMITS } from '../../core/limits';
import { Refusal } from '../../core/refusal';
import type { PhotoStore } from './photoStore';
import type { Prepared } from './prepare';
import { photoErasures, photos } from '../../schema/media';

export async function refuseHoarding(db: Db, uploaderId: string): Promise<void> {
  const unused = await db.$count(photos, and(eq(photos.uploaderId, uploaderId), isNotNull(photos.unusedUntil)));
  if (unused < LIMITS.unusedUploadsPerUser) return;
  throw new Refusal('rate_limited', `You have ${unused} uploads that you have not used. Try again tomorrow.`, {
    retryAfterSeconds: 3600,
  });
}

export async function keepUpload(
  db: Db,
  store: PhotoStore,
  uploaderId: string,
  { width, height, ...files }: Prepared,
  now: Date,
): Promise<string> {
  const path = `${randomBytes(16).toString('hex')}.jpg`;
  // The files are due for erasure until their row exists, so a crash in between strands nothing.
  await db.insert(photoErasures).values({ path, dueAt: after(now, HOUR) });
  await store.save(path, files);
  await db.transaction(async tx => {
    await lockViewer(tx, uploaderId);
    await tx.insert(photos).values({ path, uploaderId, width, height, unusedUntil: after(now, DAY) });
    await tx.delete(photoErasures).where(eq(photoErasures.path, path));
  });
  return path;
}
