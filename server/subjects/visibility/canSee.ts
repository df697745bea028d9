import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { friends } from '../../schema/friends';
import { polls } from '../../schema/polls';

type PollColumns = Record<'authorId' | 'audience' | 'hidden', SQLWrapper>;

const isOpenToAll = (poll: PollColumns): SQL => sql`(${poll.audience} = 'public' and not ${poll.hidden})`;

/** The one rule for who sees a poll, its photos, its counts and its pushes. */
function rule(viewerId: SQLWrapper | string, poll: PollColumns, isFriend: SQL): SQL {
  const isAuthor = sql`(${poll.authorId} = ${viewerId}) is true`;
  return sql`(${isOpenToAll(poll)} or ${isAuthor} or (not ${poll.hidden} and ${isFriend}))`;
}

/** A null viewer is signed out. */
export function canSee(viewerId: SQLWrapper | string | null, poll: PollColumns = polls): SQL {
  if (viewerId === null) return isOpenToAll(poll);
  // OFFSET 0 keeps this one look-up per poll; without it PostgreSQL may first read all the viewer's friends.
  const isFriend = sql`exists (
    select from ${friends} where ${friends.userId} = ${viewerId} and ${friends.friendId} = ${poll.authorId} offset 0)`;
  return rule(viewerId, poll, isFriend);
}

/** For a query that reads only the polls of the viewer and their friends, and so need not look each friendship up. */
export const canSeeInCircle = (viewerId: SQLWrapper): SQL => rule(viewerId, polls, sql`true`);
