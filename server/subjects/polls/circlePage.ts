import { and, eq, sql, type SQL } from 'drizzle-orm';
import { friends } from '../../schema/friends';
import { polls } from '../../schema/polls';
import { canSeeInCircle } from '../visibility/canSee';
import { NEWEST_FIRST, PAGE_LIMIT, PAGE_ROWS } from './paging';
import { VIEWER } from './readPolls';

const { orderBy } = NEWEST_FIRST;

/** How many of each author's polls are glanced at: one, and a share of three more pages. */
const DEPTH = sql`(select 1 + 3 * ${PAGE_ROWS} / count(*) from circle)`;

/** A poll that is older than a full draft's last cannot be on the page. */
const FLOOR = sql`coalesce((select min(created_at) from draft having count(*) = ${PAGE_ROWS}), '-infinity')`;

/**
 * A page of the newest polls of a viewer and their friends, for about one index look-up per friend, however much each
 * has posted. An index finds the `listed` polls in order, and `wanted` has to be checked poll by poll.
 *
 * It glances at each author's newest few in the index alone, and drafts a page from those. Only an author whose glance
 * ended inside the draft can have more that belongs on it.
 */
export function circlePage(listed: SQL | undefined, wanted: SQL | undefined): SQL {
  const shown = and(wanted, canSeeInCircle(VIEWER));
  const listedBy = (author: SQL): SQL => sql`${polls} where ${and(eq(polls.authorId, author), listed)}`;
  return sql`(
    with circle as materialized (
      select ${friends.friendId} as author from ${friends} where ${friends.userId} = ${VIEWER} union all select ${VIEWER}
    ), glanced as materialized (
      select author, newest.* from circle, lateral (
        select ${polls.id}, ${polls.createdAt} from ${listedBy(sql`author`)} ${orderBy} limit ${DEPTH}) newest
    ), draft as materialized (
      select poll.* from (select * from glanced order by created_at desc, id desc offset 0) sorted, lateral (
        select * from ${polls} where ${polls.id} = sorted.id and ${shown} offset 0) poll
      order by sorted.created_at desc, sorted.id desc ${PAGE_LIMIT}
    ), cut_short as (
      select author, array_agg(id) as seen from glanced where created_at >= ${FLOOR}
      group by author having count(*) = ${DEPTH}
    )
    select * from draft
    union all
    select more.* from cut_short, lateral (
      select * from ${listedBy(sql`author`)} and ${polls.createdAt} >= ${FLOOR} and ${polls.id} <> all(seen) and ${shown}
      ${orderBy} ${PAGE_LIMIT}) more
    order by created_at desc, id desc ${PAGE_LIMIT})`;
}
