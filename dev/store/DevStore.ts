import { randomInt } from 'node:crypto';
import { DAY_MS } from '@spinehound/logic';
import { compareTiers, STORE_APP_ID, type StorePlatform } from '@spinehound/types';
import { sendRequest } from '../logins/TestAccount';
import type { StandInOptions } from '../server/StandIn';
import { AppleProtocol } from './apple/AppleProtocol';
import { GoogleProtocol } from './google/GoogleProtocol';
import type {
  DevSubscription,
  StoreEvent,
  StoreNotification,
  StoreProtocol,
} from './StoreProtocol';

export const BILLING_PERIOD_MS = 30 * DAY_MS;
export const GRACE_PERIOD_MS = 16 * DAY_MS;

type Order = Pick<DevSubscription, 'platform' | 'customerId' | 'accountId' | 'tier'> &
  Partial<Pick<DevSubscription, 'appId' | 'isSandbox'>>;

export function isEntitled({ status }: DevSubscription): boolean {
  return status === 'active' || status === 'gracePeriod';
}

/** The subscription lifecycle of both stores, in memory and on the test clock. */
export class DevStore {
  readonly subscriptions = new Map<string, DevSubscription>();
  readonly apple: AppleProtocol;
  readonly google: GoogleProtocol;
  /** Every notification so far, whether or not it was sent. */
  notifications: StoreNotification[] = [];
  sendsNotifications = true;
  /** When false, the server-to-server APIs answer 503. */
  isApiAvailable = true;
  apiRequestCount = 0;

  constructor(private readonly options: StandInOptions) {
    this.apple = new AppleProtocol(options, this.subscriptions);
    this.google = new GoogleProtocol(options, this.subscriptions);
    options.clock.onAdvance(() => this.endElapsedPeriods());
  }

  createReceipt(subscription: DevSubscription): string {
    return this.getProtocol(subscription.platform).createReceipt(subscription);
  }

  findEntitledSubscription(platform: StorePlatform, customerId: string) {
    return this.listEntitledSubscriptions().find(
      (candidate) => candidate.platform === platform && candidate.customerId === customerId,
    );
  }

  /** Starts a subscription, or changes the tier of the customer's current one. */
  async buyTier(order: Order): Promise<DevSubscription> {
    const current = this.findEntitledSubscription(order.platform, order.customerId);
    if (current) return this.changeTier(current, order);
    const subscription = this.addSubscription(order);
    await this.emitEvent(subscription, 'purchased');
    return subscription;
  }

  cancelRenewal(subscription: DevSubscription): Promise<void> {
    subscription.renewalTier = null;
    return this.emitEvent(subscription, 'cancelled');
  }

  /** Ends the period now with a declined payment, which starts the store's grace period. */
  failPayment(subscription: DevSubscription): Promise<void> {
    subscription.status = 'gracePeriod';
    subscription.expiresAt = this.options.clock.now() + GRACE_PERIOD_MS;
    return this.emitEvent(subscription, 'paymentFailed');
  }

  refundPayment(subscription: DevSubscription): Promise<void> {
    subscription.status = 'refunded';
    subscription.renewalTier = null;
    return this.emitEvent(subscription, 'refunded');
  }

  expireSubscription(subscription: DevSubscription): Promise<void> {
    subscription.status = 'expired';
    subscription.renewalTier = null;
    subscription.expiresAt = Math.min(subscription.expiresAt, this.options.clock.now());
    return this.emitEvent(subscription, 'expired');
  }

  sendNotification({ path, body, headers }: StoreNotification): Promise<Response> {
    return sendRequest('POST', this.options.url + path, body, headers);
  }

  private getProtocol(platform: StorePlatform): StoreProtocol {
    return platform === 'ios' ? this.apple : this.google;
  }

  private listEntitledSubscriptions(): DevSubscription[] {
    return [...this.subscriptions.values()].filter(isEntitled);
  }

  private addSubscription(fields: Order & Partial<DevSubscription>): DevSubscription {
    const now = this.options.clock.now();
    const subscription: DevSubscription = {
      appId: STORE_APP_ID,
      isSandbox: false,
      status: 'active',
      renewalTier: fields.tier,
      purchasedAt: now,
      expiresAt: now + BILLING_PERIOD_MS,
      ...fields,
      id: String(randomInt(1e13, 1e14)),
      isAcknowledged: false,
    };
    this.subscriptions.set(subscription.id, subscription);
    return subscription;
  }

  /** An upgrade starts at once and a downgrade at the renewal. Google issues a new token. */
  private async changeTier(current: DevSubscription, order: Order): Promise<DevSubscription> {
    const changed =
      order.platform === 'android'
        ? this.addSubscription({ ...current, predecessorId: current.id })
        : current;
    changed.accountId = order.accountId;
    changed.renewalTier = order.tier;
    if (compareTiers(order.tier, changed.tier) > 0) {
      changed.tier = order.tier;
      changed.purchasedAt = this.options.clock.now();
    }
    if (changed !== current) {
      current.status = 'superseded';
      await this.emitEvent(current, 'expired');
    }
    await this.emitEvent(changed, 'changed');
    return changed;
  }

  private async endElapsedPeriods(): Promise<void> {
    for (const subscription of this.listEntitledSubscriptions()) {
      while (isEntitled(subscription) && subscription.expiresAt <= this.options.clock.now()) {
        await this.endPeriod(subscription);
      }
    }
  }

  private endPeriod(subscription: DevSubscription): Promise<void> {
    if (!subscription.renewalTier) return this.expireSubscription(subscription);
    if (subscription.status === 'gracePeriod') {
      subscription.status = 'onHold';
      return this.emitEvent(subscription, 'held');
    }
    subscription.tier = subscription.renewalTier;
    subscription.purchasedAt = subscription.expiresAt;
    subscription.expiresAt += BILLING_PERIOD_MS;
    return this.emitEvent(subscription, 'renewed');
  }

  private async emitEvent(subscription: DevSubscription, event: StoreEvent): Promise<void> {
    const protocol = this.getProtocol(subscription.platform);
    const notification = protocol.createNotification(subscription, event);
    this.notifications.push(notification);
    if (this.sendsNotifications) await this.sendNotification(notification);
  }
}
