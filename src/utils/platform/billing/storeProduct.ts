import { fetchProducts, initConnection } from 'react-native-iap';
import { PRODUCT_ID } from '../../../../domain/plans';

interface StoreProduct {
  name: string;
  price: string;
  /** Play sells a subscription only through one of its offers. */
  offerToken?: string;
}

/** Null when the store is out of reach or does not list the product. */
export async function fetchStoreProduct(): Promise<StoreProduct | null> {
  const products = await initConnection()
    .then(() => fetchProducts({ skus: [PRODUCT_ID], type: 'subs' }))
    .catch(() => null);
  const product = products?.find(({ id }) => id === PRODUCT_ID);
  if (product?.type !== 'subs') return null;
  if (product.platform === 'ios') return { name: product.displayName ?? product.title, price: product.displayPrice };

  // The base plan is the offer with a single phase. Its price is the monthly one, whatever trials exist.
  const basePlan = product.subscriptionOffers.find(offer => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1);
  if (!basePlan?.offerTokenAndroid) return null;
  return { name: product.nameAndroid, price: basePlan.displayPrice, offerToken: basePlan.offerTokenAndroid };
}
