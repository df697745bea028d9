import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Clock } from '../../core/clock';
import { noteChange } from '../../db/changes';
import type { Db } from '../../db/database';
import { statement } from '../../db/statement';
import type { Job } from '../../jobs/jobs';
import { takeDue, whenDue } from '../../jobs/takeDue';
import { users } from '../../schema/accounts';
import { activity, activityBacklog, type ActivityKind } from '../../schema/activity';
import { nextRecipients } from './recipients';

/** How many friends and followers one transaction reaches, shared among its pieces of news. */
const RECIPIENTS_AT_ONCE = 100;
const NEWS_AT_ONCE = 50;
/** So that an ordinary poll is done with at once, however many close beside it. */
const LEAST_SHARE = 10;

export interface Entry {
  userId: string;
  kind: ActivityKind;
  pollId?: string;
  personId?: string;
  isRead?: boolean;
  createdAt: Date;
}

/** A `friendPost` is for the author's friends, and the rest for the poll's followers. */
export type CrowdNews = Pick<typeof activityBacklog.$inferSelect, 'kind' | 'pollId' | 'createdAt'> & {
  afterUserId: string | null;
};

const rowsOf = (json: string | Placeholder): SQL => sql`json_to_recordset(${json}::text::json) as entry (
  "userId" uuid, kind activity_kind, "pollId" uuid, "personId" uuid, "isRead" boolean, "createdAt" timestamptz)`;

/** Nobody is told the same thing twice, so what can happen again must first make room. */
export async function forgetEarlier(tx: Db, entries: Entry[]): Promise<void> {
  if (entries.length === 0) return;
  await tx.execute(sql`
    delete from ${activity} using ${rowsOf(JSON.stringify(entries))}
    where user_id = "userId" and ${activity.kind} = entry.kind and (poll_id = "pollId" or person_id = "personId")`);
}

/** The lock passes over an account that is being erased at this moment, where the foreign key would fail them all. */
const insertEntries = statement<{ entries: string }, object>(
  'store_entries',
  sql`insert into ${activity} (user_id, kind, poll_id, person_id, is_read, created_at)
    select "userId", kind, "pollId", "personId", "isRead" is true, "createdAt"
    from ${rowsOf(sql.placeholder('entries'))}, lateral (
      select from ${users} where ${users.id} = "userId" and ${users.deletedAt} is null for key share) living
    on conflict do nothing`,
);

async function storeEntries(tx: Db, entries: Entry[]): Promise<void> {
  if (entries.length > 0) await insertEntries(tx, { entries: JSON.stringify(entries) });
}

/** Stores the entries, and those for the first stretch of each crowd. The rest of a crowd is left to the job. */
export async function recordActivity(tx: Db, entries: Entry[], news: CrowdNews[], now: Date): Promise<void> {
  const most = Math.max(LEAST_SHARE, Math.floor(RECIPIENTS_AT_ONCE / news.length));
  const reached = await nextRecipients(
    tx,
    news.map(one => ({ ...one, most, crowd: one.kind === 'friendPost' ? 'friends' : 'followers' }) as const),
  );
  await storeEntries(tx, [
    ...entries,
    ...reached.flatMap(([{ kind, pollId, createdAt }, { userIds }]) =>
      kind ? userIds.map(userId => ({ userId, kind, pollId, createdAt })) : [],
    ),
  ]);
  const told = [...entries.map(entry => entry.userId), ...reached.flatMap(([, { userIds }]) => userIds)];
  await noteChange(tx, [...new Set(told)], ['activity']);

  const unfinished = reached.flatMap(([{ kind, pollId, createdAt }, { afterUserId }]) =>
    afterUserId ? { kind, pollId, createdAt, afterUserId, dueAt: now } : [],
  );
  if (unfinished.length > 0) await tx.insert(activityBacklog).values(unfinished);
}

/** What is still unfinished goes to the back, so large crowds take turns. */
async function reachFurther(tx: Db, now: Date): Promise<boolean> {
  const due = takeDue(tx, now, { key: activityBacklog.id, dueAt: activityBacklog.dueAt, limit: NEWS_AT_ONCE });
  const news = await tx.delete(activityBacklog).where(due).returning();
  await recordActivity(tx, [], news, now);
  return news.length > 0;
}

export function crowdActivityJob(db: Db, clock: Clock): Job {
  return {
    name: 'write activity for crowds',
    restPerWork: 3,
    ...whenDue(db, clock, { dueAt: activityBacklog.dueAt }, reachFurther),
  };
}
