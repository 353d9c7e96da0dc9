import type { PaidTier, StorePlatform } from '@spinehound/types';

export interface SubscriptionReference {
  platform: StorePlatform;
  /** Apple's original transaction id, or Google's purchase token. */
  storeId: string;
  /** Selects Apple's sandbox API. Google has one API for real and test purchases. */
  isSandbox: boolean;
}

export interface Entitlement {
  tier: PaidTier;
  expiresAt: Date;
  /** The tier of the next period, or null when the subscription does not renew. */
  renewalTier: PaidTier | null;
}

/** A subscription's current state, as its store reports it. */
export interface StoreSubscription extends SubscriptionReference {
  /** The account id that the app attached to the purchase. */
  accountId: string | undefined;
  entitlement: Entitlement | null;
  /** The start of the request to the store, which orders concurrent responses. */
  fetchedAt: Date;
  /** Google only: a tier change issues a new purchase token that supersedes this `storeId`. */
  predecessorStoreId?: string;
  /** Google only: another purchase token has superseded this one. */
  hasSuccessor?: boolean;
  /** Google only: present until the purchase is acknowledged. Google refunds it after 3 days. */
  acknowledge?: () => Promise<void>;
}

/** Receipts and notifications only identify a subscription: its state is always fetched. */
export interface Store {
  fetchByReceipt(receipt: string): Promise<StoreSubscription>;
  fetchByReference(reference: SubscriptionReference): Promise<StoreSubscription>;
}
