import { sql } from 'drizzle-orm';
import { after, DAY, MINUTE, type Clock } from '../../core/clock';
import type { Db } from '../../db/database';
import type { Job } from '../../jobs/jobs';
import { earliest } from '../../jobs/takeDue';
import { activity } from '../../schema/activity';

export const KEPT_FOR = 30 * DAY;
const CHUNK = 1000;

export function activityExpiryJob({ db, clock }: { db: Db; clock: Clock }): Job {
  return {
    name: 'forget activity',
    idleMs: MINUTE,
    restPerWork: 3,
    async run() {
      const expired = sql`
        select ctid from ${activity} where created_at <= ${after(clock.now(), -KEPT_FOR)}
        order by created_at limit ${CHUNK} for update skip locked`;
      const forgotten = await db
        .delete(activity)
        .where(sql`ctid = any(array(${expired}))`)
        .returning({ kind: activity.kind });
      return forgotten.length > 0;
    },
    async oldestDue() {
      const oldest = await earliest(db, activity.createdAt);
      return oldest && after(oldest, KEPT_FOR);
    },
  };
}
