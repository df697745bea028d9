import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { polls } from '../../schema/polls';
import { blocks, reports } from '../../schema/moderation';

/**
 * Whether a poll belongs in this viewer's feeds. Polls that vanished together, or came back together, would be
 * linked to one author. So a block spares what was posted before it, and lifting it returns only its own poll.
 */
export function isWelcome(viewerId: SQLWrapper): SQL {
  // OFFSET 0 keeps each of these one look-up per poll.
  return sql`(
    not exists (
      select from ${reports} where ${reports.pollId} = ${polls.id} and ${reports.reporterId} = ${viewerId} offset 0)
    and not (${polls.audience} = 'public' and exists (
      select from ${blocks}
      where ${blocks.blockerId} = ${viewerId} and ${blocks.authorId} = ${polls.authorId}
        and ((${blocks.pollId} = ${polls.id} and ${blocks.liftedAt} is null)
          or (${polls.createdAt} > ${blocks.createdAt} and ${polls.createdAt} <= coalesce(${blocks.liftedAt}, 'infinity')))
      offset 0)))`;
}

export function hasBlockedByName(blocker: SQLWrapper | string, blocked: SQLWrapper | string): SQL {
  return sql`exists (select from ${blocks} where ${blocks.userId} = ${blocked} and ${blocks.blockerId} = ${blocker})`;
}
