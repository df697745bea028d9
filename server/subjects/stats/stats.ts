import { and, eq, gt, gte, isNotNull, isNull, lt, sql, type SQL } from 'drizzle-orm';
import { unionAll, type PgColumn } from 'drizzle-orm/pg-core';
import { after, DAY, MINUTE, type Clock } from '../../core/clock';
import type { Db } from '../../db/database';
import type { Job } from '../../jobs/jobs';
import { users } from '../../schema/accounts';
import { subscriberCounts } from '../../schema/operations';
import { polls } from '../../schema/polls';
import { votes } from '../../schema/votes';

/** The figures of one UTC day. They come from the rows that exist now, so erased accounts are not in them. */
export interface DayStats {
  day: string;
  newUsers: number;
  /** Those who voted or posted. */
  activeUsers: number;
  /** Users' polls, without the Daily Poll. */
  polls: number;
  /** Of those polls, the ones with at least three votes so far. */
  answeredPolls: number;
  votes: number;
  /** At the day's end, or now for today. Null if no server counted them. */
  subscribers: number | null;
}

const ENOUGH_VOTES = 3;

const dayOf = (time: Date): string => time.toISOString().slice(0, 10);
const utcDay = (time: PgColumn): SQL<string> => sql`(${time} at time zone 'UTC')::date::text`;
const tally = (of: SQL = sql`count(*)`): SQL<number> => of.mapWith(Number);

function countSubscribers(db: Db, now: Date, joinedBefore?: Date): Promise<number> {
  const joined = joinedBefore && lt(users.createdAt, joinedBefore);
  return db.$count(users, and(gt(users.proExpiresAt, now), isNull(users.deletedAt), joined));
}

/** Counts the subscribers once a day, as soon after midnight as a server runs. */
export function subscriberCountJob(db: Db, clock: Clock): Job {
  return {
    name: 'count subscribers',
    idleMs: MINUTE,
    async run() {
      const now = clock.now();
      const day = dayOf(after(now, -DAY));
      if ((await db.$count(subscriberCounts, eq(subscriberCounts.day, day))) > 0) return false;
      const subscribers = await countSubscribers(db, now, new Date(dayOf(now)));
      await db.insert(subscriberCounts).values({ day, subscribers }).onConflictDoNothing();
      return true;
    },
  };
}

/** The last `count` days, oldest first. */
export async function readStats(db: Db, now: Date, count: number): Promise<DayStats[]> {
  const days = Array.from({ length: count }, (_, place) => dayOf(after(now, (place + 1 - count) * DAY)));
  const since = new Date(days[0]!);
  const byUsers = and(gte(polls.createdAt, since), isNotNull(polls.authorId));
  const byDay = sql`1`;

  const joined = await db
    .select({ day: utcDay(users.createdAt), newUsers: tally() })
    .from(users)
    .where(gte(users.createdAt, since))
    .groupBy(byDay);
  const posted = await db
    .select({
      day: utcDay(polls.createdAt),
      polls: tally(),
      answeredPolls: tally(sql`count(*) filter (where ${polls.votesA} + ${polls.votesB} >= ${ENOUGH_VOTES})`),
    })
    .from(polls)
    .where(byUsers)
    .groupBy(byDay);
  const act = (time: PgColumn, user: PgColumn, isVote: SQL) => ({
    day: utcDay(time).as('day'),
    userId: sql`${user}`.as('user_id'),
    isVote: isVote.as('is_vote'),
  });
  const acts = unionAll(
    db
      .select(act(votes.createdAt, votes.voterId, sql`true`))
      .from(votes)
      .where(gte(votes.createdAt, since)),
    db
      .select(act(polls.createdAt, polls.authorId, sql`false`))
      .from(polls)
      .where(byUsers),
  ).as('acts');
  const acted = await db
    .select({
      day: acts.day,
      activeUsers: tally(sql`count(distinct ${acts.userId})`),
      votes: tally(sql`count(*) filter (where ${acts.isVote})`),
    })
    .from(acts)
    .groupBy(byDay);
  const counted = await db.select().from(subscriberCounts).where(gte(subscriberCounts.day, days[0]!));
  const today = { day: dayOf(now), subscribers: await countSubscribers(db, now) };

  const none = { newUsers: 0, activeUsers: 0, polls: 0, answeredPolls: 0, votes: 0, subscribers: null };
  const stats = new Map<string, DayStats>(days.map(day => [day, { day, ...none }]));
  for (const figures of [...joined, ...posted, ...acted, ...counted, today]) {
    Object.assign(stats.get(figures.day) ?? {}, figures);
  }
  return [...stats.values()];
}
