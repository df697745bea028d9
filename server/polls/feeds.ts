import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { Audience, Category } from '../../domain/poll';
import type { Poll, PollPage } from '../../domain/wire/polls';
import type { Db } from '../db/database';
import { friends } from '../friends/tables';
import { isWelcome } from '../moderation/feedConditions';
import { NEWEST_FIRST, PAGE_LIMIT, pageThrough, type Position } from './paging';
import { pollQuery, VIEWER, type PollQuery } from './readPolls';
import { IN_FEED, polls } from './tables';
import { canSee } from './visibility';

const { orderBy, isPast } = NEWEST_FIRST;
const PAGE = sql`${orderBy} ${PAGE_LIMIT}`;

/**
 * The newest polls of a viewer's circle. Only the authors whose latest poll would make the page can reach it,
 * so the cost is one look-up per friend, however much each has posted.
 */
function amongNewestOfCircle(wanted: SQL | undefined): SQL {
  const newestBy = (author: SQL, limit: SQL): SQL => sql`lateral (
    select ${polls.id}, ${polls.createdAt} from ${polls}
    where ${and(eq(polls.authorId, author), wanted, canSee(VIEWER))} ${orderBy} ${limit})`;
  return sql`${polls.id} = any(array(
    select page.id from (
      select circle.id
      from (select ${friends.friendId} as id from ${friends} where ${friends.userId} = ${VIEWER}
            union all select ${VIEWER}) circle, ${newestBy(sql`circle.id`, sql`limit 1`)} latest
      order by latest.created_at desc, latest.id desc ${PAGE_LIMIT}
    ) recent, ${newestBy(sql`recent.id`, PAGE_LIMIT)} page
    order by page.created_at desc, page.id desc ${PAGE_LIMIT}))`;
}

type FeedStretch = PollQuery<Position & { category: Category | undefined }>;

function feed(scope: Audience): Record<'whole' | 'chosen' | 'others', FeedStretch> {
  const stretch = (name: string, inCategory?: SQL): FeedStretch => {
    const wanted = and(IN_FEED[scope], inCategory, isPast, isWelcome(VIEWER));
    return pollQuery(`${scope}_${name}`, scope === 'public' ? wanted : amongNewestOfCircle(wanted), PAGE);
  };
  const category = sql.placeholder('category');
  return {
    whole: stretch('feed'),
    chosen: stretch('category', eq(polls.category, category)),
    others: stretch('other_categories', ne(polls.category, category)),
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
