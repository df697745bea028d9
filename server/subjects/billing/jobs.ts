import { PRODUCT_ID } from '../../../domain/plans';
import { after, MINUTE, SECOND, type Clock } from '../../core/clock';
import type { Db } from '../../db/database';
import type { Job } from '../../jobs/jobs';
import { takeDue } from '../../jobs/takeDue';
import type { Play } from '../../services/play/play';
import { playStatement } from './playStatement';
import { isSubscription } from './recordStatement';
import { subscriptions } from '../../schema/billing';

const QUEUE = { key: subscriptions.storeId, dueAt: subscriptions.acknowledgeAt, limit: 1 };
const RETRY_AFTER = MINUTE;

export function billingJobs({ db, clock, play }: { db: Db; clock: Clock; play: Play }): Job[] {
  const acknowledge: Job = {
    name: 'acknowledge Play purchases',
    idleMs: SECOND,
    async run() {
      const now = clock.now();
      const claimed = await db
        .update(subscriptions)
        .set({ acknowledgeAt: after(now, RETRY_AFTER) })
        .where(takeDue(db, now, QUEUE))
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
