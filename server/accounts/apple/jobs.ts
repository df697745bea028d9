import { and, inArray, lte } from 'drizzle-orm';
import { after, SECOND, type Clock } from '../../clock';
import type { Db } from '../../db/database';
import type { Job } from '../../jobs/jobs';
import type { Keys } from '../../secrets';
import type { AppleId } from '../../services/appleId/appleId';
import { settleGrant } from './grants';
import { appleGrants, HAS_WORK } from './tables';

const AT_ONCE = 20;
const RETRY_AFTER = 30 * SECOND;

interface Needs {
  db: Db;
  clock: Clock;
  keys: Pick<Keys, 'appleTokens'>;
  appleId: AppleId;
}

export function appleJobs({ db, clock, keys, appleId }: Needs): Job[] {
  const settle: Job = {
    name: 'exchange and revoke Apple grants',
    idleMs: SECOND,
    async run() {
      const now = clock.now();
      const due = db
        .select({ id: appleGrants.id })
        .from(appleGrants)
        .where(and(HAS_WORK, lte(appleGrants.dueAt, now)))
        .orderBy(appleGrants.dueAt)
        .limit(AT_ONCE)
        .for('update', { skipLocked: true });
      // Booking the retry first claims the rows, with no transaction held open while Apple answers.
      const claimed = await db
        .update(appleGrants)
        .set({ dueAt: after(now, RETRY_AFTER) })
        .where(inArray(appleGrants.id, due))
        .returning();

      const settling = claimed.map(grant => settleGrant(db, keys.appleTokens, appleId, grant, now));
      const failure = (await Promise.allSettled(settling)).find(outcome => outcome.status === 'rejected');
      if (failure) throw failure.reason;
      return claimed.length > 0;
    },
  };
  return [settle];
}
