import { sql } from 'drizzle-orm';
import { changeOf, noteChange } from '../../db/changes';
import type { Db } from '../../db/database';
import { statement } from '../../db/statement';
import { friends } from '../../schema/friends';
import type { PollRow } from '../../schema/polls';

const tellFriends = statement<{ authors: string[] }, object>(
  'note_for_friends',
  changeOf(sql`select friend_id from ${friends} where user_id = any(${sql.placeholder('authors')}::uuid[])`, [
    'friendPolls',
    'activity',
  ]),
);

/** Tells the apps whose lists gain or lose these polls. Friends never hear of a public one, which would name its author. */
export async function noteListed(tx: Db, changed: Pick<PollRow, 'authorId' | 'audience'>[]): Promise<void> {
  const authors = changed.map(poll => poll.authorId);
  const named = changed.flatMap(poll => (poll.audience === 'friends' && poll.authorId) || []);
  await noteChange(tx, authors, ['ownPolls', 'profile', 'activity']);
  if (named.length > 0) await tellFriends(tx, { authors: named });
}
