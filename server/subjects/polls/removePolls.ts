import { and, inArray, ne, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { discardPhotos } from '../media/photos';
import { photos } from '../../schema/media';
import { polls } from '../../schema/polls';

/** Marks polls deleted, and erases their words and photos. Their votes stay in the voters' totals. */
export async function removePolls(tx: Db, which: SQL | undefined, now: Date, most?: number): Promise<number> {
  const standing = tx
    .select({ id: polls.id, photoA: polls.photoA, photoB: polls.photoB })
    .from(polls)
    .where(and(which, ne(polls.status, 'deleted')))
    .orderBy(polls.id)
    .for('update')
    .$dynamic();
  const found = await (most ? standing.limit(most) : standing);
  if (found.length === 0) return 0;

  const content = { question: null, textA: null, textB: null, photoA: null, photoB: null };
  await tx
    .update(polls)
    .set({ ...content, status: 'deleted', nudgeAt: null, version: sql`${polls.version} + 1` })
    .where(sql`${polls.id} = any(${sql.param(found.map(poll => poll.id))})`);
  const paths = found.flatMap(poll => [poll.photoA, poll.photoB]).filter(path => path !== null);
  await discardPhotos(tx, inArray(photos.path, paths), now);
  return found.length;
}
