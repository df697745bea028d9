import { and, count, eq, isNotNull, min, ne, or, sql, type SQL } from 'drizzle-orm';
import { cleanHandle } from '../../../domain/handle';
import { readLink } from '../../../domain/links';
import { id } from '../../../domain/wire/common';
import { users, type User } from '../../schema/accounts';
import type { Db } from '../../db/database';
import { polls, type PollRow } from '../../schema/polls';
import { StartupError } from '../../core/startupError';
import { AWAITS_REVIEW } from './reporting';
import { reports } from '../../schema/moderation';

/** What an operator decides on: a poll with its author (a Daily Poll has none), or a named user. */
export type Case = { poll: PollRow; user: User | null } | { poll: null; user: User };

export type Waiting = Case & { reports: number; since: Date | null };

export interface FiledReport {
  reporter: string | null;
  reason: string;
  reviewed: boolean;
  createdAt: Date;
}

export function reportsOf({ poll, user }: Case): SQL {
  return poll ? eq(reports.pollId, poll.id) : eq(reports.userId, user.id);
}

/** Takes a poll's id or share link, or a user's id or handle. */
export async function findCase(db: Db, typed: string): Promise<Case> {
  const link = readLink(typed);
  const uuid = id.safeParse(link?.kind === 'poll' ? link.pollId : typed).data;
  if (uuid) {
    const [found] = await db
      .select({ poll: polls, user: users })
      .from(polls)
      .leftJoin(users, eq(users.id, polls.authorId))
      .where(eq(polls.id, uuid));
    if (found) return found;
  }
  const [user] = await db
    .select()
    .from(users)
    .where(uuid ? eq(users.id, uuid) : eq(users.handle, cleanHandle(typed)));
  if (!user) throw new StartupError(`No poll or user matches ${JSON.stringify(typed)}. Give a poll id or a @handle.`);
  return { poll: null, user };
}

/** Hidden polls first, then the most reported, then the longest waiting. */
export async function waitingCases(db: Db): Promise<Waiting[]> {
  const tally = { reports: count(reports.id), since: min(reports.createdAt) };
  // A poll stays hidden, and so on this list, even if all its reporters have since deleted their accounts.
  const reportedPolls = await db
    .select({ poll: polls, user: users, ...tally })
    .from(polls)
    .leftJoin(users, eq(users.id, polls.authorId))
    .leftJoin(reports, and(eq(reports.pollId, polls.id), AWAITS_REVIEW))
    .where(or(isNotNull(reports.id), and(eq(polls.hidden, true), ne(polls.status, 'deleted'))))
    .groupBy(polls.id, users.id);
  const reportedUsers = await db
    .select({ poll: sql<null>`null`, user: users, ...tally })
    .from(users)
    .innerJoin(reports, and(eq(reports.userId, users.id), AWAITS_REVIEW))
    .groupBy(users.id);

  const hidden = ({ poll }: Case): number => Number(poll?.hidden ?? false);
  return [...reportedPolls, ...reportedUsers].sort(
    (a, b) => hidden(b) - hidden(a) || b.reports - a.reports || Number(a.since) - Number(b.since),
  );
}

export function readReports(db: Db, subject: Case): Promise<FiledReport[]> {
  return db
    .select({
      reporter: users.handle,
      reason: reports.reason,
      reviewed: sql<boolean>`not ${AWAITS_REVIEW}`,
      createdAt: reports.createdAt,
    })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.reporterId))
    .where(reportsOf(subject))
    .orderBy(reports.createdAt);
}
