import { and, eq, gte, ne, sql, type SQL } from 'drizzle-orm';
import type { Audience, Category } from '../../../domain/poll';
import type { Poll, PollPage } from '../../../domain/wire/polls';
import type { Db } from '../../db/database';
import { friends } from '../../schema/friends';
import { isWelcome } from '../visibility/feedConditions';
import { NEWEST_FIRST, PAGE_LIMIT, PAGE_SIZE, pageThrough, type Position } from './paging';
import { pollQuery, VIEWER, type PollQuery } from './readPolls';
import { IN_FEED, polls } from '../../schema/polls';
import { canSee } from '../visibility/canSee';

const { orderBy, isPast } = NEWEST_FIRST;
const PAGE = sql`${orderBy} ${PAGE_LIMIT}`;

/**
 * The newest polls of a viewer's circle, for one index look-up per friend, however much each has posted.
 * A page cannot reach back past the point where a pageful of authors' latest polls are there to fill it.
 */
function amongNewestOfCircle(listed: SQL | undefined, wanted: SQL | undefined): SQL {
  const shown = and(wanted, canSee(VIEWER));
  const newestBy = (author: SQL, only: SQL | undefined, limit: SQL): SQL => sql`lateral (
    select ${polls.id}, ${polls.createdAt} from ${polls}
    where ${and(eq(polls.authorId, author), listed, only)} ${orderBy} ${limit})`;
  const floor = sql`coalesce((select created_at from pageful), '-infinity')`;
  return sql`${polls.id} = any(array(
    with latest as materialized (
      select circle.author, newest.*
      from (select ${friends.friendId} as author from ${friends} where ${friends.userId} = ${VIEWER}
            union all select ${VIEWER}) circle, ${newestBy(sql`circle.author`, undefined, sql`limit 1`)} newest
    ), pageful as materialized (
      select created_at from (select * from latest order by created_at desc offset 0) sorted
      where exists (select from ${polls} where ${polls.id} = sorted.id and ${shown} offset 0)
      order by created_at desc offset ${sql.raw(String(PAGE_SIZE))} limit 1
    )
    select page.id
    from latest, ${newestBy(sql`latest.author`, and(gte(polls.createdAt, floor), shown), PAGE_LIMIT)} page
    where latest.created_at >= ${floor}
    order by page.created_at desc, page.id desc ${PAGE_LIMIT}))`;
}

type FeedStretch = PollQuery<Position & { category: Category | undefined }>;

function feed(scope: Audience): Record<'whole' | 'chosen' | 'others', FeedStretch> {
  // An index finds the `listed` polls in order. `wanted` has to be checked poll by poll.
  const stretch = (name: string, only: { listed?: SQL; wanted?: SQL }): FeedStretch => {
    const listed = and(IN_FEED[scope], only.listed, isPast);
    const wanted = and(only.wanted, isWelcome(VIEWER));
    const which = scope === 'public' ? and(listed, wanted) : amongNewestOfCircle(listed, wanted);
    return pollQuery(`${scope}_${name}`, which, PAGE);
  };
  const category = sql.placeholder('category');
  return {
    whole: stretch('feed', {}),
    chosen: stretch('category', { listed: eq(polls.category, category) }),
    others: stretch('other_categories', { wanted: ne(polls.category, category) }),
  };
}

const FEEDS = { public: feed('public'), friends: feed('friends') };

interface FeedQuery {
  scope: Audience;
  category?: Category;
  cursor?: string;
}

export function readFeed(db: Db, viewerId: string, { scope, category, cursor }: FeedQuery): Promise<PollPage> {
  const { whole, chosen, others } = FEEDS[scope];
  const stretches = (category ? [chosen, others] : [whole]).map(
    read => (from: Position) => read(db, { viewerId, category, ...from }),
  );
  return pageThrough(stretches, NEWEST_FIRST, cursor);
}

const latestDaily = pollQuery(
  'daily_poll',
  sql`${polls.dailyDate} = (select max(${polls.dailyDate}) from ${polls})
    and ${polls.status} <> 'deleted' and ${isWelcome(VIEWER)}`,
);

export async function readDaily(db: Db, viewerId: string): Promise<Poll | null> {
  const [daily] = await latestDaily(db, { viewerId });
  return daily ?? null;
}

interface OwnQuery {
  status: 'open' | 'closed';
  cursor?: string;
}

const ownPolls = pollQuery<Position & Pick<OwnQuery, 'status'>>(
  'own_polls',
  and(eq(polls.authorId, VIEWER), eq(polls.status, sql.placeholder('status')), isPast),
  PAGE,
);

export function readOwnPolls(db: Db, viewerId: string, { status, cursor }: OwnQuery): Promise<PollPage> {
  return pageThrough([from => ownPolls(db, { viewerId, status, ...from })], NEWEST_FIRST, cursor);
}
