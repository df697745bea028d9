import { lockViewer } from '../accounts/people';
import type { Db } from '../../db/database';
import { Refusal } from '../../core/refusal';
import { recordStatement } from './recordStatement';
import type { Statement } from './statement';

export async function claimSubscription(db: Db, userId: string, statement: Statement, now: Date): Promise<void> {
  const isInForce = await db.transaction(async tx => {
    const subscription = await recordStatement(tx, statement, now, userId);
    await lockViewer(tx, userId);
    // Refused only after the commit: a receipt may be the first news of its refund.
    if (!subscription.accessUntil) return false;
    if (subscription.accessUntil <= now) throw new Refusal('invalid', 'That subscription has expired.');
    if (subscription.userId !== userId) {
      throw new Refusal(
        'receipt_in_use',
        'That subscription belongs to another Quick Poll account. Sign in to that account to use it.',
      );
    }
    return true;
  });
  if (!isInForce) throw new Refusal('invalid', 'That subscription has ended, was refunded or is waiting for payment.');
}
