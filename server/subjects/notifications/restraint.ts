import { and, eq, isNull, lte, notExists, or, sql } from 'drizzle-orm';
import { after, DAY, MINUTE } from '../../core/clock';
import type { Db } from '../../db/database';
import { statement } from '../../db/statement';
import { friendRequests } from '../../schema/friends';
import { deliveries, outbox, pushedPosts } from '../../schema/notifications';

const POSTS_PUSHED = { most: 3, within: 10 * MINUTE };
const REQUEST_QUIET_TIME = 7 * DAY;

const MOST = sql.raw(String(POSTS_PUSHED.most));

const takeTurn = statement<{ authorId: string; now: Date; since: Date }, object>(
  'take_push_turn',
  sql`insert into ${pushedPosts} (author_id, times)
    values (${sql.placeholder('authorId')}, array[${sql.placeholder('now')}::timestamptz])
    on conflict (author_id) do update set times = (excluded.times || ${pushedPosts.times})[1:${MOST}]
    where (${pushedPosts.times}[${MOST}] > ${sql.placeholder('since')}) is not true
    returning author_id`,
);

/** Uses up one of the author's turns, if they have one. Public polls never count: a gap would give them away. */
export async function mayPushPost(tx: Db, authorId: string, now: Date): Promise<boolean> {
  return (await takeTurn(tx, { authorId, now, since: after(now, -POSTS_PUSHED.within) })).length > 0;
}

/** One sender's requests reach a phone once a week. A push counts while it is on its way, and once it has left. */
export async function mayPushRequest(tx: Db, requestId: string, now: Date): Promise<boolean> {
  const { notifiedAt } = friendRequests;
  const isDue = and(
    eq(friendRequests.id, requestId),
    or(isNull(notifiedAt), lte(notifiedAt, after(now, -REQUEST_QUIET_TIME))),
    ...[outbox, deliveries].map(queue => notExists(tx.select().from(queue).where(eq(queue.requestId, requestId)))),
  );
  return (await tx.$count(friendRequests, isDue)) > 0;
}
