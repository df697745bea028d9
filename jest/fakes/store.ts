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
  return fake<RnIap>()({
    initConnection: async () => true,
    fetchProducts: async () => [product(platform)],
    requestPurchase: async () => null,
    finishTransaction: async () => true,
    getAvailablePurchases: async () => [],
    getPendingTransactionsIOS: async () => [],
    syncIOS: async () => true,
    addPurchaseUpdatedListener: () => 1,
    removePurchaseUpdatedListener() {},
    addPurchaseErrorListener() {},
    removePurchaseErrorListener() {},
  });
}
