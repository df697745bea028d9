import { and, desc, eq, isNotNull, ne, sql, type SQL } from 'drizzle-orm';
import type { Audience, Category } from '../../domain/poll';
import type { Poll, PollPage } from '../../domain/wire/polls';
import type { Db } from '../db/database';
import { friends } from '../friends/tables';
import { isWelcome } from '../moderation/feedConditions';
import { NEWEST_FIRST, pageThrough, type Stretch } from './paging';
import { readPolls } from './readPolls';
import { IN_FEED, polls } from './tables';
import { canSee } from './visibility';

/**
 * The newest polls of a viewer's circle. Only the authors whose latest poll is among the `limit` newest
 * can reach the page, so the cost is one look-up per friend, however much each has posted.
 */
function amongNewestOfCircle(viewerId: string, wanted: SQL | undefined, limit: number): SQL {
  const newestBy = (author: SQL, most: number): SQL => sql`lateral (
    select ${polls.id}, ${polls.createdAt} from ${polls}
    where ${and(eq(polls.authorId, author), wanted, canSee(viewerId))}
    order by ${sql.join(NEWEST_FIRST.columns, sql`, `)} limit ${most})`;
  return sql`${polls.id} = any(array(
    select page.id from (
      select circle.id
      from (select ${friends.friendId} as id from ${friends} where ${friends.userId} = ${viewerId}
            union all select ${viewerId}) circle, ${newestBy(sql`circle.id`, 1)} latest
      order by latest.created_at desc, latest.id desc limit ${limit}
    ) recent, ${newestBy(sql`recent.id`, limit)} page
    order by page.created_at desc, page.id desc limit ${limit}))`;
}

interface FeedQuery {
  scope: Audience;
  category?: Category;
  cursor?: string;
}

export function readFeed(db: Db, viewerId: string, { scope, category, cursor }: FeedQuery): Promise<PollPage> {
  const stretch =
    (inCategory?: SQL): Stretch =>
    (past, limit) => {
      const wanted = and(IN_FEED[scope], inCategory, past, isWelcome(viewerId));
      const where = scope === 'public' ? wanted : amongNewestOfCircle(viewerId, wanted, limit);
      return readPolls(db, viewerId, { where, orderBy: NEWEST_FIRST.columns, limit });
    };
  const stretches = category
    ? [stretch(eq(polls.category, category)), stretch(ne(polls.category, category))]
    : [stretch()];
  return pageThrough(stretches, NEWEST_FIRST, cursor);
}

export async function readDaily(db: Db, viewerId: string): Promise<Poll | null> {
  const latest = db
    .select({ id: polls.id })
    .from(polls)
    .where(isNotNull(polls.dailyDate))
    .orderBy(desc(polls.dailyDate))
    .limit(1);
  const where = and(eq(polls.id, latest), ne(polls.status, 'deleted'), isWelcome(viewerId));
  const [daily] = await readPolls(db, viewerId, { where, limit: 1 });
  return daily ?? null;
}

export function readOwnPolls(
  db: Db,
  viewerId: string,
  query: { status: 'open' | 'closed'; cursor?: string },
): Promise<PollPage> {
  const own: Stretch = (past, limit) =>
    readPolls(db, viewerId, {
      where: and(eq(polls.authorId, viewerId), eq(polls.status, query.status), past),
      orderBy: NEWEST_FIRST.columns,
      limit,
    });
  return pageThrough([own], NEWEST_FIRST, query.cursor);
}
