import { Platform } from 'react-native';
import {
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  syncIOS,
  type Purchase,
} from 'react-native-iap';
import { PRODUCT_ID } from '../../../../domain/plans';
import { fetchStoreProduct } from './storeProduct';
import { fromStoreError, paidPurchases } from './storeResults';
import type { Billing, PurchaseResult } from './types';

let isBuying = false;

/** The outcome comes through the listeners; `requestPurchase` rejects only when the sheet cannot open. */
function buy(userId: string, offerToken: string | undefined): Promise<PurchaseResult> {
  const listeners: { remove(): void }[] = [];
  isBuying = true;
  return new Promise<PurchaseResult>(resolve => {
    listeners.push(
      purchaseErrorListener(error => resolve(fromStoreError(error))),
      purchaseUpdatedListener(update => {
        const [purchase] = paidPurchases([update]);
        if (purchase) resolve({ kind: 'purchased', purchase });
        else resolve({ kind: update.purchaseState === 'pending' ? 'pending' : 'failed' });
      }),
    );
    const subscriptionOffers = offerToken ? [{ sku: PRODUCT_ID, offerToken }] : [];
    requestPurchase({
      type: 'subs',
      request: {
        apple: { sku: PRODUCT_ID, appAccountToken: userId },
        google: { skus: [PRODUCT_ID], obfuscatedAccountId: userId, subscriptionOffers },
      },
    }).catch(error => resolve(fromStoreError(error)));
  }).finally(() => {
    isBuying = false;
    listeners.forEach(listener => listener.remove());
  });
}

async function unfinishedPurchases(): Promise<Purchase[]> {
  await initConnection();
  if (Platform.OS === 'ios') return getPendingTransactionsIOS();
  const owned = await getAvailablePurchases();
  return owned.filter(purchase => !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid));
}

export const billing: Billing = {
  async product() {
    const product = await fetchStoreProduct();
    return product ? { kind: 'found', name: product.name, price: product.price } : { kind: 'unreachable' };
  },

  async purchase(userId) {
    const product = await fetchStoreProduct();
    return product ? buy(userId, product.offerToken) : { kind: 'unreachable' };
  },

  async restore() {
    try {
      await initConnection();
      if (Platform.OS === 'ios') await syncIOS();
      return { kind: 'restored', purchases: paidPurchases(await getAvailablePurchases()) };
    } catch (error) {
      return { kind: fromStoreError(error).kind === 'cancelled' ? 'cancelled' : 'unreachable' };
    }
  },

  onUnfinished(listener) {
    let isListening = true;
    const tell = (purchases: Purchase[]): void => {
      if (isListening) paidPurchases(purchases).forEach(purchase => listener(purchase));
    };
    const updates = purchaseUpdatedListener(update => tell(isBuying ? [] : [update]));
    // With the store out of reach, they wait for the next launch.
    unfinishedPurchases().then(tell, () => {});
    return () => {
      isListening = false;
      updates.remove();
    };
  },
};
