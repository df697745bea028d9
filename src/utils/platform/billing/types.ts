export type StorePlatform = 'ios' | 'android';

export interface StorePurchase {
  platform: StorePlatform;
  receipt: string;
  /** Call only once the server has verified the receipt. Until then the store offers it again at each launch. */
  finish(): Promise<void>;
}

export type ProductResult = { kind: 'found'; name: string; price: string } | { kind: 'unreachable' | 'unsupported' };

export type PurchaseResult =
  | { kind: 'purchased'; purchase: StorePurchase }
  | { kind: 'cancelled' | 'pending' | 'alreadyOwned' | 'unreachable' | 'failed' | 'unsupported' };

export type RestoreResult =
  { kind: 'restored'; purchases: StorePurchase[] } | { kind: 'cancelled' | 'unreachable' | 'unsupported' };

/** What the paywall asks of a store. */
export interface Store {
  /** The monthly product, with its price as the store words it. */
  product(): Promise<ProductResult>;
  purchase(userId: string): Promise<PurchaseResult>;
  /** On an iPhone this may ask for the store account's password. */
  restore(): Promise<RestoreResult>;
}

export interface Billing extends Store {
  /** The subscriptions that are in force for the device's store account, read without asking the user anything. */
  owned(): Promise<StorePurchase[]>;
  /** Purchases that no `purchase` call waits for: unfinished ones at launch, and pending ones that went through. */
  onUnfinished(listener: (purchase: StorePurchase) => void): () => void;
}
