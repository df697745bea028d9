import { and, gt, sql, type SQL } from 'drizzle-orm';
import type { PollPage } from '../../domain/wire/polls';
import { after, SECOND } from '../clock';
import type { Db } from '../db/database';
import { friends } from '../friends/tables';
import { isWelcome } from '../moderation/feedConditions';
import { votes } from '../votes/tables';
import { CLOSING_FIRST, pageThrough, type Stretch } from './paging';
import { readPolls } from './readPolls';
import { IS_OPEN, polls } from './tables';

/** A poll with less left than this could close before its card reaches the top of the stack. */
const TIME_TO_VOTE = 45 * SECOND;

export function dealQuickPick(db: Db, viewerId: string, cursor: string | undefined, now: Date): Promise<PollPage> {
  const votable = and(
    IS_OPEN,
    gt(polls.closesAt, after(now, TIME_TO_VOTE)),
    sql`${polls.authorId} is distinct from ${viewerId}`,
    sql`not exists (select from ${votes} where ${votes.voterId} = ${viewerId} and ${votes.pollId} = ${polls.id} offset 0)`,
    isWelcome(viewerId),
  );
  const stretch =
    (source: SQL): Stretch =>
    (past, limit) =>
      readPolls(db, viewerId, { where: and(source, votable, past), orderBy: CLOSING_FIRST.columns, limit });

  const fromFriends = sql`${polls.id} = any(array(
    select theirs.id from ${friends}, lateral (
      select ${polls.id} from ${polls}
      where ${polls.authorId} = ${friends.friendId} and ${IS_OPEN} and ${polls.audience} = 'friends' offset 0) theirs
    where ${friends.userId} = ${viewerId}))`;
  return pageThrough([stretch(fromFriends), stretch(sql`${polls.audience} = 'public'`)], CLOSING_FIRST, cursor);
}
