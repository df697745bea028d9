import { lockViewer } from '../accounts/people';
import type { Db } from '../../db/database';
import { Refusal } from '../../core/refusal';
import { recordStatement } from './recordStatement';
import type { Statement } from './statement';

/** The app finishes a purchase for good on this reason, so nothing that may yet be paid for carries it. */
const ended = (message: string): Refusal => new Refusal('invalid', message, { reason: 'ended' });

export async function claimSubscription(db: Db, userId: string, statement: Statement, now: Date): Promise<void> {
  const isInForce = await db.transaction(async tx => {
    const subscription = await recordStatement(tx, statement, now, userId);
    await lockViewer(tx, userId);
    // Refused only after the commit: a receipt may be the first news of its refund.
    if (!subscription.accessUntil) return false;
    if (subscription.accessUntil <= now) throw ended('That subscription has expired.');
    if (subscription.userId !== userId) {
      throw new Refusal(
        'receipt_in_use',
        'That subscription belongs to another Quick Poll account. Sign in to that account to use it.',
      );
    }
    return true;
  });
  if (isInForce) return;
  if (statement.awaitsPayment) throw new Refusal('invalid', 'That subscription is waiting for payment in the store.');
  throw ended('That subscription has ended or was refunded.');
}
