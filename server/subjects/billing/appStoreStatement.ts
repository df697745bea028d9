import { AutoRenewStatus, Status } from '@apple/app-store-server-library';
import { PRODUCT_ID } from '../../../domain/plans';
import { DAY } from '../../core/clock';
import type { AppStoreNotification } from '../../services/appStore/appStore';
import type { Renewal } from '../../schema/subscriptionFacts';
import type { Statement } from './statement';

/** The longest grace period that App Store Connect offers. Apple's GRACE_PERIOD_EXPIRED ends a shorter one. */
const LONGEST_GRACE = 28 * DAY;

function renewalOf({ transaction, renewal, status }: AppStoreNotification, expiresDate: number): Renewal {
  const startsAt = transaction.purchaseDate;
  // A receipt does not say. This only outdates what was said of earlier periods, and any notification overrules it.
  if (!renewal) return { startsAt, statedAt: 0, willRenew: true, graceEndsAt: null };
  return {
    startsAt,
    statedAt: renewal.signedDate ?? 0,
    willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
    graceEndsAt:
      status === Status.BILLING_GRACE_PERIOD ? (renewal.gracePeriodExpiresDate ?? expiresDate + LONGEST_GRACE) : null,
  };
}

/** Reads the state that every notification carries, whatever its type. Null for another product. */
export function appStoreStatement(message: AppStoreNotification): Statement | null {
  const { transaction } = message;
  if (transaction.productId !== PRODUCT_ID || transaction.expiresDate === undefined) return null;
  return {
    platform: 'ios',
    storeId: `${transaction.environment}:${transaction.originalTransactionId}`,
    buyerId: transaction.appAccountToken,
    facts: {
      period: {
        id: transaction.transactionId,
        startsAt: transaction.purchaseDate,
        statedAt: transaction.signedDate,
        endsAt: transaction.revocationDate === undefined ? transaction.expiresDate : null,
      },
      renewal: renewalOf(message, transaction.expiresDate),
    },
  };
}
