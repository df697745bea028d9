import { inArray, lte } from 'drizzle-orm';
import { PRODUCT_ID } from '../../domain/plans';
import { after, MINUTE, SECOND, type Clock } from '../clock';
import type { Db } from '../db/database';
import type { Job } from '../jobs/jobs';
import type { Play } from '../services/play/play';
import { playStatement } from './playStatement';
import { isSubscription } from './recordStatement';
import { subscriptions } from './tables';

const RETRY_AFTER = MINUTE;

export function billingJobs({ db, clock, play }: { db: Db; clock: Clock; play: Play }): Job[] {
  const acknowledge: Job = {
    name: 'acknowledge Play purchases',
    idleMs: SECOND,
    async run() {
      const now = clock.now();
      const due = db
        .select({ storeId: subscriptions.storeId })
        .from(subscriptions)
        .where(lte(subscriptions.acknowledgeAt, now))
        .orderBy(subscriptions.acknowledgeAt)
        .limit(1)
        .for('update', { skipLocked: true });
      // Booking the retry first claims the row, with no transaction held open while Google answers.
      const claimed = await db
        .update(subscriptions)
        .set({ acknowledgeAt: after(now, RETRY_AFTER) })
        .where(inArray(subscriptions.storeId, due))
        .returning({ purchaseToken: subscriptions.storeId });

      for (const { purchaseToken } of claimed) {
        // The app acknowledges too, and may have been first.
        const statement = await playStatement(play, { purchaseToken });
        if (statement?.awaitsAcknowledgement) await play.acknowledge(purchaseToken, PRODUCT_ID);
        await db.update(subscriptions).set({ acknowledgeAt: null }).where(isSubscription('android', purchaseToken));
      }
      return claimed.length > 0;
    },
  };
  return [acknowledge];
}
