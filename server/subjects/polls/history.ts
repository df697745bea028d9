import { and, eq, sql } from 'drizzle-orm';
import type { Poll, PollPage } from '../../../domain/wire/polls';
import type { Db } from '../../db/database';
import { statement } from '../../db/statement';
import { HAS_ENDED, polls } from '../../schema/polls';
import { votes } from '../../schema/votes';
import { canSee } from '../visibility/canSee';
import { isWelcome } from '../visibility/feedConditions';
import { NEWEST_FIRST, PAGE_LIMIT, PAGE_SIZE, pageThrough, type Position } from './paging';
import { pollQuery, VIEWER } from './readPolls';
import { readSeqCursor, writeCursor } from '../../core/cursor';

const IS_MINE = eq(polls.authorId, VIEWER);
const PAGE = sql`${NEWEST_FIRST.orderBy} ${PAGE_LIMIT}`;

const OWN_POLLS = {
  // The sub-select keeps the planner from the indexes of everyone's open polls.
  open: pollQuery<Position>(
    'own_open_polls',
    and(IS_MINE, sql`${polls.status} = (select 'open'::poll_status)`, NEWEST_FIRST.isPast),
    PAGE,
  ),
  closed: pollQuery<Position>('own_closed_polls', and(IS_MINE, HAS_ENDED, NEWEST_FIRST.isPast), PAGE),
};

export function readOwnPolls(db: Db, viewerId: string, status: 'open' | 'closed', cursor?: string): Promise<PollPage> {
  return pageThrough([from => OWN_POLLS[status](db, { viewerId, ...from })], NEWEST_FIRST, cursor);
}

const postedWithKey = pollQuery<{ key: string }>(
  'posted_with_key',
  and(IS_MINE, eq(polls.idempotencyKey, sql.placeholder('key'))),
);

export async function findPost(db: Db, viewerId: string, key: string): Promise<Poll | null> {
  const [poll] = await postedWithKey(db, { viewerId, key });
  return poll ?? null;
}

const latestVotes = statement<{ viewerId: string; before: number }, { pollId: string; seq: string }>(
  'latest_votes',
  sql`select poll_id as "pollId", seq::text from ${votes}
    where voter_id = ${VIEWER} and seq < ${sql.placeholder('before')} and exists (
      select from ${polls} where ${polls.id} = ${votes.pollId}
        and ${polls.status} <> 'deleted' and ${canSee(VIEWER)} and ${isWelcome(VIEWER)} offset 0)
    order by ${votes.seq} desc ${PAGE_LIMIT}`,
);

const IDS = sql`${sql.placeholder('ids')}::uuid[]`;
const inGivenOrder = pollQuery<{ ids: string[] }>(
  'polls_by_ids',
  sql`${polls.id} = any(${IDS})`,
  sql`order by array_position(${IDS}, ${polls.id})`,
);

export async function readVotedPolls(db: Db, viewerId: string, cursor?: string): Promise<PollPage> {
  const found = await latestVotes(db, { viewerId, before: readSeqCursor(cursor) });
  const last = found.length > PAGE_SIZE ? found[PAGE_SIZE - 1] : undefined;
  return {
    polls: await inGivenOrder(db, { viewerId, ids: found.slice(0, PAGE_SIZE).map(vote => vote.pollId) }),
    nextCursor: last ? writeCursor([last.seq]) : null,
  };
}
