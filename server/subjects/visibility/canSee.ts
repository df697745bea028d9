import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { friends } from '../../schema/friends';
import { polls } from '../../schema/polls';

type PollColumns = Record<'authorId' | 'audience' | 'hidden', SQLWrapper>;

/** The one rule for who sees a poll, its photos, its counts and its pushes. A null viewer is signed out. */
export function canSee(viewerId: SQLWrapper | string | null, poll: PollColumns = polls): SQL {
  if (viewerId === null) return sql`(${poll.audience} = 'public' and not ${poll.hidden})`;
  // OFFSET 0 keeps this one look-up per poll; without it PostgreSQL may first read all the viewer's friends.
  const isFriend = sql`exists (
    select from ${friends} where ${friends.userId} = ${viewerId} and ${friends.friendId} = ${poll.authorId} offset 0)`;
  const isAuthor = sql`(${poll.authorId} = ${viewerId}) is true`;
  return sql`(${canSee(null, poll)} or ${isAuthor} or (not ${poll.hidden} and ${isFriend}))`;
}
