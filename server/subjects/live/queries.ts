import { sql } from 'drizzle-orm';
import type { Status, Tally, Winner } from '../../../domain/poll';
import { isMember } from '../accounts/people';
import { isLiveSession } from '../../sessions/sessions';
import { lastSignOut, sessions, users } from '../../schema/accounts';
import { statement } from '../../db/statement';
import { polls } from '../../schema/polls';
import { canSee } from '../visibility/canSee';

export interface PollState extends Tally {
  pollId: string;
  /** Null when the row is gone, with its author's account. */
  status: Status | null;
  version: number;
  winner: Winner | null;
  /** Everyone may see it, or it went with its author, whose friends must still hear of that. */
  isForAllWatchers: boolean;
}

const { placeholder } = sql;
const now = sql`${placeholder('now')}::timestamptz`;

/** The polls whose version or status is not the one given. */
export const readChanges = statement<{ ids: string[]; versions: number[]; statuses: string[] }, PollState>(
  'live_changes',
  sql`select known.id as "pollId", polls.status, polls.version, votes_a as "votesA", votes_b as "votesB", winner,
        polls.id is null or ${canSee(null)} or (polls.status = 'deleted' and not exists (
          select from ${users} where ${users.id} = polls.author_id and ${isMember} offset 0)) as "isForAllWatchers"
      from unnest(${placeholder('ids')}::uuid[], ${placeholder('versions')}::int[], ${placeholder('statuses')}::text[])
        as known (id, version, status)
      left join ${polls} on polls.id = known.id
      where polls.id is null or polls.version <> known.version or polls.status::text <> known.status`,
);

/** The places, counted from 0, of the pairs whose sign-in still lasts and may see the poll. */
export const readPermitted = statement<{ tokenHashes: string[]; ids: string[]; now: Date }, { place: number }>(
  'live_permitted',
  sql`select (place - 1)::int as place
      from unnest(${placeholder('tokenHashes')}::text[], ${placeholder('ids')}::uuid[])
        with ordinality as watch (token_hash, poll_id, place)
      join ${sessions} on ${isLiveSession(sql`watch.token_hash`, now)}
      join ${polls} on polls.id = watch.poll_id
      where ${canSee(sessions.userId)}`,
);

export const readEnded = statement<{ tokenHashes: string[]; now: Date }, { tokenHash: string }>(
  'live_ended',
  sql`select held as "tokenHash" from unnest(${placeholder('tokenHashes')}::text[]) as held
      where not exists (select from ${sessions} where ${isLiveSession(sql`held`, now)} offset 0)`,
);

export const readSignOutMark = statement<object, { mark: string }>(
  'live_sign_out',
  sql`select mark from ${lastSignOut}`,
);
