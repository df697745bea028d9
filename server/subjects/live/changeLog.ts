import { lt, sql } from 'drizzle-orm';
import type { Topic } from '../../../domain/wire/events';
import { MINUTE, SECOND } from '../../core/clock';
import type { Db } from '../../db/database';
import { statement } from '../../db/statement';
import type { Job } from '../../jobs/jobs';
import { changes } from '../../schema/changes';

const KEPT_MS = 2 * MINUTE;
/** Well under the time that a change is kept, which runs from the start of its transaction. */
const LONGEST_GAP_MS = 30 * SECOND;

export interface Change {
  pollTags: string[];
  userTags: string[];
  topics: Topic[];
  sessionTags: string[];
}

interface Reading {
  snapshot: string;
  readAt: string;
  wentBack: boolean;
  found: Change[];
}

const since = sql`${sql.placeholder('snapshot')}::text::pg_snapshot`;
const notedSince = sql`${sql.placeholder('notedSince')}::text::timestamptz`;

// Transactions do not commit in the order in which they are numbered, so no counter can say how far a reader has got.
// A snapshot can: what is new is what had not begun, or was still running, when the last one was taken.
const readSince = statement<{ snapshot: string | null; notedSince: string | null }, Reading>(
  'live_changes',
  sql`select pg_current_snapshot()::text as snapshot, now()::text as "readAt",
        (pg_snapshot_xmax(pg_current_snapshot()) < pg_snapshot_xmax(${since})) is true as "wentBack",
        coalesce(json_agg(json_build_object(
          'pollTags', poll_tags, 'userTags', user_tags, 'topics', topics, 'sessionTags', session_tags)), '[]') as found
      from (
        select * from ${changes} where xid >= pg_snapshot_xmax(${since}) and xid < pg_snapshot_xmax(pg_current_snapshot())
        union all select * from ${changes} where xid = any(array(select pg_snapshot_xip(${since})))
        union all select * from ${changes} where ${notedSince} is not null and noted_at >= ${notedSince}
      ) as unread`,
);

export interface News {
  changes: Change[];
  /** After so long a gap that changes may have been forgotten, or a failover to a replica that was behind. */
  mayLackSome: boolean;
}

export interface ChangeLog {
  /** What has committed since the last read. One that fails loses nothing, though the next may repeat a change. */
  read(): Promise<News>;
  /** Makes the next read start afresh, for when nobody is listening. */
  skip(): void;
}

export function followChanges(db: Db): ChangeLog {
  let last: { snapshot: string; readAt: string; askedAt: number } | undefined;
  let hasFailed = false;
  return {
    async read() {
      // Unlike performance.now(), this goes on while the machine sleeps.
      const askedAt = Date.now();
      // A database that crashed may hand out its last few numbers again, so after a failure times count too.
      const position = { snapshot: last?.snapshot ?? null, notedSince: last && hasFailed ? last.readAt : null };
      hasFailed = true;
      const [{ snapshot, readAt, wentBack, found }] = (await readSince(db, position)) as [Reading];
      hasFailed = false;
      const isGap = last !== undefined && Date.now() - last.askedAt > LONGEST_GAP_MS;
      last = { snapshot, readAt, askedAt };
      return { changes: found, mayLackSome: isGap || wentBack };
    },
    skip() {
      last = undefined;
    },
  };
}

export function forgetChangesJob(db: Db): Job {
  return {
    name: 'forget changes',
    idleMs: 15 * SECOND,
    async run() {
      await db.delete(changes).where(lt(changes.notedAt, sql`now() - ${`${KEPT_MS} ms`}::interval`));
      return false;
    },
  };
}
