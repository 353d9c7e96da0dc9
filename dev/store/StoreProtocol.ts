import type { Environment } from '@spinehound/server/settings';
import type { PaidTier, StorePlatform } from '@spinehound/types';
import type { Hono } from 'hono';

export interface DevSubscription {
  /** Numeric, so that it serves as an original transaction id and as a purchase token. */
  id: string;
  platform: StorePlatform;
  appId: string;
  /** The Apple or Google account that pays. */
  customerId: string;
  /** The Spinehound account that the app attached to the purchase. */
  accountId?: string;
  isSandbox: boolean;
  status: 'pending' | 'active' | 'gracePeriod' | 'onHold' | 'expired' | 'refunded' | 'superseded';
  tier: PaidTier;
  renewalTier: PaidTier | null;
  purchasedAt: number;
  expiresAt: number;
  predecessorId?: string;
  isAcknowledged: boolean;
}

export type StoreEvent =
  | 'purchased'
  | 'changed'
  | 'renewed'
  | 'cancelled'
  | 'paymentFailed'
  | 'held'
  | 'expired'
  | 'refunded';

export interface StoreNotification {
  path: string;
  headers?: Record<string, string>;
  body: object;
}

/** Presents the dev store's subscriptions in one real store's documented formats. */
export interface StoreProtocol {
  environment: Environment;
  routes: Hono;
  createReceipt(subscription: DevSubscription): string;
  createNotification(subscription: DevSubscription, event: StoreEvent): StoreNotification;
}
