import { PRODUCT_ID } from '../../domain/plans';
import type { NitroProduct, NitroPurchase, RnIap } from '../../node_modules/react-native-iap/src/specs/RnIap.nitro';
import { fake } from './fake';

const offer = (offerTokenAndroid: string, prices: string[]) => ({
  id: offerTokenAndroid,
  displayPrice: prices[0],
  offerTokenAndroid,
  pricingPhasesAndroid: { pricingPhaseList: prices.map(formattedPrice => ({ formattedPrice })) },
});

function product(platform: 'ios' | 'android'): NitroProduct {
  const common = {
    id: PRODUCT_ID,
    type: 'subs',
    platform,
    description: 'See who voted.',
    introductoryPricePaymentModeIOS: 'empty',
  } as const;
  if (platform === 'ios')
    return { ...common, title: 'Quick Poll Pro', displayName: 'Quick Poll Pro', displayPrice: '$2.99' };
  return {
    ...common,
    title: 'Quick Poll Pro (Quick Poll)',
    nameAndroid: 'Quick Poll Pro',
    displayPrice: 'Free',
    subscriptionOffers: JSON.stringify([offer('trial', ['Free', '$2.99']), offer('monthly', ['$2.99'])]),
  };
}

export function storePurchase(platform: 'ios' | 'android', changes: Partial<NitroPurchase> = {}): NitroPurchase {
  return {
    id: '2000001',
    transactionId: '2000001',
    productId: PRODUCT_ID,
    store: platform === 'ios' ? 'apple' : 'google',
    purchaseState: 'purchased',
    purchaseToken: 'receipt',
    transactionDate: 1,
    quantity: 1,
    isAutoRenewing: true,
    ...changes,
  };
}

export function fakeStore(platform: 'ios' | 'android') {
  const updates: { tell(purchase: NitroPurchase): void; seesRepeats: boolean }[] = [];
  const errors = new Set<Parameters<RnIap['addPurchaseErrorListener']>[0]>();
  const delivered = new Set<string>();
  let closeSheet = () => {};

  const native = fake<RnIap>()({
    initConnection: async () => true,
    fetchProducts: async () => [product(platform)],
    requestPurchase: () => new Promise(resolve => (closeSheet = () => resolve([]))),
    finishTransaction: async () => true,
    getAvailablePurchases: async () => [],
    getPendingTransactionsIOS: async () => [],
    syncIOS: async () => true,
    addPurchaseUpdatedListener: (tell, options) =>
      updates.push({ tell, seesRepeats: platform === 'android' || options?.dedupeTransactionIOS === false }),
    removePurchaseUpdatedListener: token => void delete updates[token - 1],
    addPurchaseErrorListener: listener => void errors.add(listener),
    removePurchaseErrorListener: listener => void errors.delete(listener),
  });

  return {
    ...native,
    /** The store hands over a purchase. On iOS a transaction reaches an ordinary listener only once. */
    deliver(changes: Partial<NitroPurchase> = {}) {
      const purchase = storePurchase(platform, changes);
      const isRepeat = delivered.has(purchase.id);
      if (purchase.purchaseState === 'purchased') delivered.add(purchase.id);
      updates.filter(({ seesRepeats }) => seesRepeats || !isRepeat).forEach(({ tell }) => tell(purchase));
      closeSheet();
    },
    refuse(code: string) {
      [...errors].forEach(tell => tell({ code, message: code, responseCode: -1 }));
      closeSheet();
    },
    /** The sheet closes, and no listener hears why. */
    closeSheet: () => closeSheet(),
  };
}
