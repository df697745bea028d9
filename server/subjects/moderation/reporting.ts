import { and, eq, not } from 'drizzle-orm';
import { lockViewer } from '../accounts/people';
import type { Db } from '../../db/database';
import { polls } from '../../schema/polls';
import { spendDailyCap } from '../quotas/allowances';
import { lockOthersPoll, lockViewerAndUser } from './locks';
import { reports } from '../../schema/moderation';

export const REPORTS_THAT_HIDE = 5;

export const AWAITS_REVIEW = not(reports.reviewed);

interface Report {
  reporterId: string;
  reason: string;
  createdAt: Date;
}

/** The poll's lock puts simultaneous reports in single file, so the fifth always sees the four before it. */
export async function reportPoll(tx: Db, pollId: string, report: Report): Promise<void> {
  const poll = await lockOthersPoll(tx, report.reporterId, pollId, 'report');
  const reporter = await lockViewer(tx, report.reporterId);
  const stored = await tx
    .insert(reports)
    .values({ ...report, pollId, reviewed: poll.dailyDate !== null })
    .onConflictDoNothing()
    .returning({ id: reports.id });
  if (stored.length === 0) return;
  await spendDailyCap(tx, reporter, 'reports', report.createdAt);
  if ((await tx.$count(reports, and(eq(reports.pollId, pollId), AWAITS_REVIEW))) >= REPORTS_THAT_HIDE) {
    await tx.update(polls).set({ hidden: true }).where(eq(polls.id, pollId));
  }
}

/** Unlike a poll, a person can do something new. So once a report is reviewed, its reporter may file another. */
export async function reportUser(tx: Db, userId: string, report: Report): Promise<void> {
  const reporter = await lockViewerAndUser(tx, report.reporterId, userId, 'report');
  const stored = await tx
    .insert(reports)
    .values({ ...report, userId })
    .onConflictDoUpdate({
      target: [reports.userId, reports.reporterId],
      set: { ...report, reviewed: false },
      setWhere: eq(reports.reviewed, true),
    })
    .returning({ id: reports.id });
  if (stored.length > 0) await spendDailyCap(tx, reporter, 'reports', report.createdAt);
}
