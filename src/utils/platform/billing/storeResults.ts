import { Platform } from 'react-native';
import { ErrorCode, finishTransaction, type Purchase } from 'react-native-iap';
import { PRODUCT_ID } from '../../../../domain/plans';
import { errorCode } from '../errorCode';
import { reportError } from '../errorReports';
import type { PurchaseResult, StorePurchase } from './types';

const OUTCOMES: Partial<Record<ErrorCode, Exclude<PurchaseResult['kind'], 'purchased'>>> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.Pending]: 'pending',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.AlreadyOwned]: 'alreadyOwned',
  [ErrorCode.DuplicatePurchase]: 'alreadyOwned',
  [ErrorCode.BillingUnavailable]: 'unreachable',
  [ErrorCode.IapNotAvailable]: 'unreachable',
  [ErrorCode.InitConnection]: 'unreachable',
  [ErrorCode.NetworkError]: 'unreachable',
  [ErrorCode.ServiceDisconnected]: 'unreachable',
  [ErrorCode.ServiceError]: 'unreachable',
  [ErrorCode.ServiceTimeout]: 'unreachable',
};

export function fromStoreError(error: unknown): PurchaseResult {
  return { kind: OUTCOMES[errorCode(error) as ErrorCode] ?? 'failed' };
}

/** Empty unless it is our product, paid for. */
export function paidPurchases(purchases: Purchase[]): StorePurchase[] {
  return purchases.flatMap(purchase => {
    const { productId, purchaseState, purchaseToken } = purchase;
    if (productId !== PRODUCT_ID || purchaseState !== 'purchased' || !purchaseToken) return [];
    return {
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
      receipt: purchaseToken,
      // The subscription is granted by now, and the store offers the purchase again if this fails.
      finish: () => finishTransaction({ purchase, isConsumable: false }).catch(reportError),
    };
  });
}
