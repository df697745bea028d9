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

/** How long after the store's sheet has closed its outcome may still be on the way. */
const OUTCOME_WAIT_MS = 5000;

let isBuying = false;

/** For a sheet that closed without a word: what the store account owns by now tells how it went. */
async function outcomeByOwnership(): Promise<PurchaseResult> {
  const [purchase] = paidPurchases(await getAvailablePurchases());
  return purchase ? { kind: 'purchased', purchase } : { kind: 'failed' };
}

/** The outcome comes through the listeners. `requestPurchase` resolves empty once the sheet has closed. */
function buy(userId: string, offerToken: string | undefined): Promise<PurchaseResult> {
  const listeners: { remove(): void }[] = [];
  let isSettled = false;
  isBuying = true;
  return new Promise<PurchaseResult>(resolve => {
    const fail = (error: unknown): void => resolve(fromStoreError(error));
    listeners.push(
      purchaseErrorListener(fail),
      purchaseUpdatedListener(
        update => {
          const [purchase] = paidPurchases([update]);
          if (purchase) resolve({ kind: 'purchased', purchase });
          else resolve({ kind: update.purchaseState === 'pending' ? 'pending' : 'failed' });
        },
        // StoreKit answers with an unfinished transaction again, which the library would drop as already delivered.
        { dedupeTransactionIOS: false },
      ),
    );
    const awaitOutcome = (): void => {
      if (isSettled) return;
      const timer = setTimeout(() => outcomeByOwnership().then(resolve, fail), OUTCOME_WAIT_MS);
      listeners.push({ remove: () => clearTimeout(timer) });
    };
    const subscriptionOffers = offerToken ? [{ sku: PRODUCT_ID, offerToken }] : [];
    requestPurchase({
      type: 'subs',
      request: {
        apple: { sku: PRODUCT_ID, appAccountToken: userId },
        google: { skus: [PRODUCT_ID], obfuscatedAccountId: userId, subscriptionOffers },
      },
    }).then(awaitOutcome, fail);
  }).finally(() => {
    isSettled = true;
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

  async owned() {
    await initConnection();
    return paidPurchases(await getAvailablePurchases());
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
