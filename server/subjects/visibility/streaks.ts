import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { after, MINUTE, type Clock } from '../../core/clock';
import type { Db } from '../../db/database';
import { statement } from '../../db/statement';
import type { Job } from '../../jobs/jobs';
import { blocks, streaks, streakSearch } from '../../schema/moderation';
import { IN_FEED, polls } from '../../schema/polls';
import { WITHHELD_TIMES } from './feedConditions';

/*
 * A feed reads polls in order and passes over those that are withheld from its viewer, which takes as long as there
 * are such polls in a row. So a job notes the streaks, the times in which one author alone posted, and a feed leaps
 * over those that are withheld. They only save work: `isWelcome` still decides on every poll that is read.
 */

const SHORTEST_STREAK = 20;
const CHUNK = 5000;
/** By then, every poll of an earlier time has been committed. */
const SETTLED_AFTER = MINUTE;

/** Each chunk starts a streak's length before the end of the last, so the parts of a long streak overlap and merge. */
const searchChunk = statement<{ settled: Date }, { hasMoved: boolean }>(
  'search_for_streaks',
  sql`with chunk as (
      select author_id, created_at, row_number() over (order by created_at, id) as place from ${polls}
      where ${IN_FEED.public} and created_at < ${sql.placeholder('settled')}
        and created_at >= coalesce((select resume_at from ${streakSearch}), '-infinity')
      order by created_at, id limit ${sql.raw(String(CHUNK))}
    ), found as (
      select author_id, tstzrange(min(created_at), max(created_at), '()') as span
      from (select *, place - row_number() over (partition by author_id order by place) as streak from chunk) numbered
      group by author_id, streak having count(*) >= ${sql.raw(String(SHORTEST_STREAK))}
    ), noted as (
      insert into ${streaks} (author_id, spans) select author_id, range_agg(span) from found group by author_id order by author_id
      on conflict (author_id) do update set spans = ${streaks.spans} + excluded.spans
      where not ${streaks.spans} @> excluded.spans
    )
    insert into ${streakSearch} (resume_at)
    select created_at from chunk order by place desc offset ${sql.raw(String(SHORTEST_STREAK - 1))} limit 1
    on conflict (${sql.identifier('only')}) do update set resume_at = excluded.resume_at
    where ${streakSearch.resumeAt} < excluded.resume_at
    returning true as "hasMoved"`,
);

export function streaksJob(db: Db, clock: Clock): Job {
  return {
    name: 'find streaks',
    idleMs: MINUTE,
    restPerWork: 4,
    run: async () => (await searchChunk(db, { settled: after(clock.now(), -SETTLED_AFTER) })).length > 0,
  };
}

/**
 * Reads a page of the Public feed, from the time `latest` back, without the streaks that are withheld from its viewer.
 * `read` selects a page from one stretch of time, newest first. For nearly every viewer there is only one stretch.
 */
export function aroundWithheldStreaks(
  viewerId: SQLWrapper,
  latest: SQLWrapper,
  read: (inStretch: SQL) => SQL,
  limit: SQL,
): SQL {
  const withheld = sql`(
    select coalesce(range_agg(span), '{}') from ${blocks} join ${streaks} on ${streaks.authorId} = ${blocks.authorId},
      unnest(${streaks.spans} * ${WITHHELD_TIMES}) span
    where ${blocks.blockerId} = ${viewerId})`;
  const stretches = sql`(
    select lower(stretch) as earliest, upper(stretch) as latest
    from unnest(tstzmultirange(tstzrange('-infinity', ${latest}::timestamptz, '[]')) - ${withheld}) stretch
    order by stretch desc)`;
  const inStretch = sql`${polls.createdAt} between stretches.earliest and stretches.latest`;
  // Sorting the whole would read every stretch. A lateral join takes them in their order, and stops at the limit.
  return sql`(select page.* from ${stretches} stretches, lateral ${read(inStretch)} page ${limit})`;
}
