import type { Facts, Platform } from '../../schema/subscriptionFacts';

/** One verified message from a store about one subscription. */
export interface Statement {
  platform: Platform;
  /** Apple's original transaction or Google's purchase token. */
  storeId: string;
  facts: Facts;
  /** The account that the app named when the purchase was made. */
  buyerId?: string;
  /** The purchase token that this one takes over from. */
  replaces?: string;
  awaitsAcknowledgement?: boolean;
  awaitsPayment?: boolean;
  /** Google Play may yet renew, extend or resume it, and does not always send word. */
  mayGoOn?: boolean;
}
