import { after, SECOND, type Clock } from '../../core/clock';
import type { Db } from '../../db/database';
import type { Job } from '../../jobs/jobs';
import { earliest, takeDue } from '../../jobs/takeDue';
import type { Keys } from '../../core/secrets';
import type { AppleId } from '../../services/appleId/appleId';
import { settleGrant } from './grants';
import { appleGrants, HAS_WORK } from '../../schema/signIn';

const QUEUE = { key: appleGrants.id, dueAt: appleGrants.dueAt, limit: 20, only: HAS_WORK };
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
    oldestDue: () => earliest(db, QUEUE.dueAt, QUEUE.only),
    async run() {
      const now = clock.now();
      const claimed = await db
        .update(appleGrants)
        .set({ dueAt: after(now, RETRY_AFTER) })
        .where(takeDue(db, now, QUEUE))
        .returning();

      const settling = claimed.map(grant => settleGrant(db, keys.appleTokens, appleId, grant, now));
      const failure = (await Promise.allSettled(settling)).find(outcome => outcome.status === 'rejected');
      if (failure) throw failure.reason;
      return claimed.length > 0;
    },
  };
  return [settle];
}
