import type { PaidTier, StorePlatform, Tier } from '@spinehound/types';

export interface TierOffer {
  tier: PaidTier;
  /** The monthly price, formatted by the store in the customer's currency. */
  displayPrice: string;
}

export interface StorePurchase {
  platform: StorePlatform;
  receipt: string;
  /** Stops the store from redelivering the purchase. Call it after the server has recorded it. */
  finish(): Promise<void>;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'cancelled' | 'pending' | 'alreadyOwned' | 'failed' };

export interface Billing {
  platform: StorePlatform;
  getTiers(): Promise<TierOffer[]>;
  /** Subscribes to `tier`, replacing the store account's current subscription. Never rejects. */
  buy(tier: PaidTier, accountId: string): Promise<PurchaseResult>;
  /** Synchronises with the store, which can ask for a password, and returns the purchases. */
  restore(): Promise<StorePurchase[]>;
  openManage(currentTier: Tier): Promise<void>;
  /** Returns the store account's active purchases without showing a prompt. */
  getPurchases(): Promise<StorePurchase[]>;
  /** Reports purchases that complete outside `buy`. Returns the function that unsubscribes. */
  addPurchaseListener(listener: (purchase: StorePurchase) => void): () => void;
}

export interface BillingServices {
  /** Absent in the browser. */
  billing?: Billing;
}
