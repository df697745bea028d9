import { sql, type SQL } from 'drizzle-orm';
import { statement } from '../../db/statement';
import type { Job } from '../../jobs/jobs';
import { fanOut } from './fanOut';
import { sendBatch, type Sending } from './send';
import { deliveries, outbox, pushLane, type Lane } from '../../schema/notifications';

const hasDue = (queue: typeof outbox | typeof deliveries): SQL => sql`(
  select min(${queue.dueAt}) <= ${sql.placeholder('now')} from ${queue} where ${queue.lane} = ${sql.placeholder('lane')})`;

/** All that an idle lane costs. */
const findDue = statement<{ lane: Lane; now: Date }, { toSend: boolean | null; toFanOut: boolean | null }>(
  'find_due_pushes',
  sql`select ${hasDue(deliveries)} as "toSend", ${hasDue(outbox)} as "toFanOut"`,
);

/** A job per lane. Each sends before it fans out, so few deliveries wait however large the crowd. */
export function notificationJobs(sending: Sending): Job[] {
  const { db, clock } = sending;
  return pushLane.enumValues.map(lane => ({
    name: `send ${lane} pushes`,
    async run() {
      const [due] = await findDue(db, { lane, now: clock.now() });
      if (due?.toSend && (await sendBatch(sending, lane))) return true;
      return due?.toFanOut ? db.transaction(tx => fanOut(tx, lane, clock.now())) : false;
    },
  }));
}
