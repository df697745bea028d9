import { and, inArray, ne, sql, type SQL } from 'drizzle-orm';
import type { RemovalReason } from '../../../domain/poll';
import type { Db } from '../../db/database';
import { discardPhotos } from '../media/photos';
import { photos } from '../../schema/media';
import { polls } from '../../schema/polls';
import { announce } from '../notifications/announce';
import { NO_CONTENT, photosOf } from './content';
import { noteListed } from './noting';

/**
 * Marks polls deleted, and erases their words and photos. Their votes stay in the voters' totals.
 * An operator gives a `removal`, which the author then sees in the poll's place.
 */
export async function removePolls(
  tx: Db,
  which: SQL | undefined,
  now: Date,
  most?: number,
  removal?: RemovalReason,
): Promise<number> {
  const standing = tx
    .select()
    .from(polls)
    .where(and(which, ne(polls.status, 'deleted')))
    .orderBy(polls.id)
    .for('update')
    .$dynamic();
  const found = await (most ? standing.limit(most) : standing);
  if (found.length === 0) return 0;

  await tx
    .update(polls)
    .set({
      ...NO_CONTENT,
      removal,
      ...(removal && { hidden: false }),
      decision: null,
      status: 'deleted',
      nudgeAt: null,
      version: sql`${polls.version} + 1`,
    })
    .where(sql`${polls.id} = any(${sql.param(found.map(poll => poll.id))})`);
  await discardPhotos(tx, inArray(photos.path, found.flatMap(photosOf)), now);
  await noteListed(tx, found);
  await announce(
    tx,
    found.map(poll => ({ type: 'changed', pollId: poll.id })),
    now,
  );
  return found.length;
}
