import { and, sql, type SQL } from 'drizzle-orm';
import type { PollPage } from '../../../domain/wire/polls';
import { after, SECOND } from '../../core/clock';
import type { Db } from '../../db/database';
import { friends } from '../../schema/friends';
import { isWelcome } from '../visibility/feedConditions';
import { votes } from '../../schema/votes';
import { CLOSING_FIRST, PAGE_LIMIT, pageThrough, type Position } from './paging';
import { pollQuery, VIEWER, type PollQuery } from './readPolls';
import { IS_OPEN, polls } from '../../schema/polls';

/** A poll with less left than this could close before its card reaches the top of the stack. */
const TIME_TO_VOTE = 45 * SECOND;

// One look-up per poll. Reading all of a voter's recent votes at once is slower unless nearly every poll is passed over.
const HAS_VOTED = sql`exists (
  select from ${votes} where ${votes.voterId} = ${VIEWER} and ${votes.pollId} = ${polls.id} offset 0)`;

// CASE makes the vote the first check, and so the only one for a poll that is passed over.
const VOTABLE = sql`case when ${polls.authorId} = ${VIEWER} or ${HAS_VOTED} then false else ${isWelcome(VIEWER)} end`;

// The sub-select keeps the planner from the index of all open polls, which it prefers while they are few.
const FROM_FRIENDS = sql`${polls.id} = any(array(
  select theirs.id from ${friends}, lateral (
    select ${polls.id} from ${polls}
    where ${polls.authorId} = ${friends.friendId} and ${polls.status} = (select 'open'::poll_status)
      and ${polls.audience} = 'friends' offset 0) theirs
  where ${friends.userId} = ${VIEWER}))`;

const FROM_ANYONE = sql`${polls.audience} = 'public' and ${IS_OPEN}`;

function deck(name: string, source: SQL): PollQuery<Position> {
  return pollQuery(name, and(source, CLOSING_FIRST.isPast, VOTABLE), CLOSING_FIRST.orderBy, PAGE_LIMIT);
}

const DECKS = [deck('friends_deck', FROM_FRIENDS), deck('public_deck', FROM_ANYONE)];

export function dealQuickPick(db: Db, viewerId: string, cursor: string | undefined, now: Date): Promise<PollPage> {
  // One lower bound, since an index scan that is given two may start from the earlier.
  const soonest = { ...CLOSING_FIRST.start, time: after(now, TIME_TO_VOTE) };
  const stretches = DECKS.map(
    deal => (from: Position) => deal(db, { viewerId, ...(from.time < soonest.time ? soonest : from) }),
  );
  return pageThrough(stretches, CLOSING_FIRST, cursor);
}
