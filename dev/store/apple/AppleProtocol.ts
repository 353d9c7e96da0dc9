import { generateKeyPairSync, randomUUID } from 'node:crypto';
import type { StoreEndpoints } from '@spinehound/server/billing/storeEndpoints';
import type { Clock } from '@spinehound/server/context';
import { decodeJws } from '@spinehound/server/crypto/jws';
import { PRODUCT_IDS, STORE_APP_ID } from '@spinehound/types';
import { Hono } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import { z } from 'zod';
import type { StandInOptions } from '../../server/StandIn';
import type { DevSubscription, StoreEvent, StoreProtocol } from '../StoreProtocol';
import { createCertificateChain, signWithChain } from './certificates';

const ISSUER_ID = 'dev-issuer';
const KEY_ID = 'dev-key';

const STATUS_CODES: Partial<Record<DevSubscription['status'], number>> = {
  active: 1,
  expired: 2,
  onHold: 3,
  gracePeriod: 4,
  refunded: 5,
};

const NOTIFICATION_TYPES: Record<StoreEvent, string> = {
  purchased: 'SUBSCRIBED',
  changed: 'DID_CHANGE_RENEWAL_PREF',
  renewed: 'DID_RENEW',
  cancelled: 'DID_CHANGE_RENEWAL_STATUS',
  paymentFailed: 'DID_FAIL_TO_RENEW',
  held: 'GRACE_PERIOD_EXPIRED',
  expired: 'EXPIRED',
  refunded: 'REFUND',
};

const bearerHeaderSchema = z.object({ alg: z.literal('ES256'), kid: z.literal(KEY_ID) });
const bearerClaimsSchema = z.object({
  iss: z.literal(ISSUER_ID),
  aud: z.literal('appstoreconnect-v1'),
  bid: z.literal(STORE_APP_ID),
  iat: z.int(),
  exp: z.int(),
});

function getEnvironmentName({ isSandbox }: DevSubscription): string {
  return isSandbox ? 'Sandbox' : 'Production';
}

/** The App Store Server API and its version 2 notifications. */
export class AppleProtocol implements StoreProtocol {
  readonly chain = createCertificateChain();
  readonly routes = new Hono();
  readonly endpoints: StoreEndpoints['apple'];
  private readonly clock: Clock;
  private readonly apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  readonly environment = {
    APP_STORE_ISSUER_ID: ISSUER_ID,
    APP_STORE_KEY_ID: KEY_ID,
    APP_STORE_PRIVATE_KEY: String(this.apiKeys.privateKey.export({ type: 'pkcs8', format: 'pem' })),
  };

  constructor({ url, clock }: StandInOptions, subscriptions: Map<string, DevSubscription>) {
    this.clock = clock;
    this.endpoints = {
      rootCertificate: this.chain.root.certificate.toString(),
      productionUrl: `${url}/dev/store/api/apple/Production`,
      sandboxUrl: `${url}/dev/store/api/apple/Sandbox`,
    };
    this.routes.use(bearerAuth({ verifyToken: (token) => this.isValidBearerToken(token) }));
    this.routes.get('/:environment/inApps/v1/subscriptions/:id', (c) => {
      const subscription = subscriptions.get(c.req.param('id'));
      if (!subscription || getEnvironmentName(subscription) !== c.req.param('environment')) {
        return c.json({ errorCode: 4040010, errorMessage: 'Transaction id not found.' }, 404);
      }
      const { environment, bundleId, ...state } = this.describeSubscription(subscription);
      const lastTransactions = [{ originalTransactionId: subscription.id, ...state }];
      const data = [{ subscriptionGroupIdentifier: '1', lastTransactions }];
      return c.json({ environment, bundleId, data });
    });
  }

  createReceipt(subscription: DevSubscription): string {
    return signWithChain(this.describeTransaction(subscription), this.chain);
  }

  createNotification(subscription: DevSubscription, event: StoreEvent) {
    const payload = {
      notificationType: NOTIFICATION_TYPES[event],
      notificationUUID: randomUUID(),
      version: '2.0',
      signedDate: this.clock.now(),
      data: this.describeSubscription(subscription),
    };
    const body = { signedPayload: signWithChain(payload, this.chain) };
    return { path: '/billing/notifications/apple', body };
  }

  describeTransaction(subscription: DevSubscription) {
    const now = this.clock.now();
    return {
      originalTransactionId: subscription.id,
      transactionId: String(subscription.purchasedAt),
      type: 'Auto-Renewable Subscription',
      bundleId: subscription.appId,
      environment: getEnvironmentName(subscription),
      productId: PRODUCT_IDS[subscription.tier],
      appAccountToken: subscription.accountId,
      purchaseDate: subscription.purchasedAt,
      // In a grace period the transaction has expired, and the renewal info holds the end date.
      expiresDate: subscription.status === 'gracePeriod' ? now : subscription.expiresAt,
      revocationDate: subscription.status === 'refunded' ? now : undefined,
      signedDate: now,
    };
  }

  private describeSubscription(subscription: DevSubscription) {
    const { id, appId, status, tier, renewalTier, expiresAt } = subscription;
    const renewalInfo = {
      originalTransactionId: id,
      autoRenewStatus: renewalTier ? 1 : 0,
      autoRenewProductId: PRODUCT_IDS[renewalTier ?? tier],
      gracePeriodExpiresDate: status === 'gracePeriod' ? expiresAt : undefined,
      signedDate: this.clock.now(),
    };
    return {
      environment: getEnvironmentName(subscription),
      bundleId: appId,
      status: STATUS_CODES[status],
      signedTransactionInfo: this.createReceipt(subscription),
      signedRenewalInfo: signWithChain(renewalInfo, this.chain),
    };
  }

  private isValidBearerToken(token: string): boolean {
    const decoded = decodeJws(token, bearerHeaderSchema, bearerClaimsSchema);
    if (!decoded?.isSignedBy(this.apiKeys.publicKey)) return false;
    return decoded.payload.exp * 1000 > this.clock.now();
  }
}
