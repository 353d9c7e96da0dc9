import { MINUTE_MS } from '@spinehound/logic';
import { PRODUCT_IDS, STORE_APP_ID, type PaidTier } from '@spinehound/types';
import type { Clock } from '../../context';
import { parseBase64Json } from '../../parseJson';
import { InvalidNotificationError, InvalidReceiptError } from '../errors';
import type { Store, StoreSubscription, SubscriptionReference } from '../Store';
import type { StoreEndpoints } from '../storeEndpoints';
import { assertSuccess, parseResponse, requestStore, type StoreResponse } from '../storeRequests';
import { CachedRequest } from './CachedRequest';
import { fetchAccessToken, type ServiceAccount } from './fetchAccessToken';
import {
  getAccountId,
  getEntitlement,
  isUnpaid,
  notificationSchema,
  purchaseSchema,
} from './formats';
import { PushAuthenticator } from './PushAuthenticator';

const ACCESS_TOKEN_MAX_AGE_MS = 50 * MINUTE_MS;
// Malformed or another app's; unknown; expired more than 60 days ago.
const UNKNOWN_PURCHASE_STATUSES = [400, 404, 410];
// Printable ASCII. A leading dot is refused because "." and ".." would change the request path.
const PURCHASE_TOKEN_PATTERN = /^(?!\.)[!-~]{1,2000}$/;

interface GooglePlayCredentials extends ServiceAccount {
  pushEmail: string;
  pushAudience: string;
}

/** A client of the Google Play Developer API. */
export class GooglePlay implements Store {
  private readonly accessToken: CachedRequest<string>;
  private readonly pushAuthenticator: PushAuthenticator;
  private readonly purchasesUrl: string;

  constructor(
    credentials: GooglePlayCredentials,
    { apiUrl, tokenUrl, keysUrl }: StoreEndpoints['google'],
    private readonly clock: Clock,
  ) {
    this.purchasesUrl = `${apiUrl}/androidpublisher/v3/applications/${STORE_APP_ID}/purchases`;
    this.accessToken = new CachedRequest(
      () => fetchAccessToken(credentials, tokenUrl, clock.now()),
      clock,
    );
    this.pushAuthenticator = new PushAuthenticator(
      { email: credentials.pushEmail, audience: credentials.pushAudience, keysUrl },
      clock,
    );
  }

  async fetchByReceipt(purchaseToken: string): Promise<StoreSubscription> {
    const subscription = await this.findSubscription(purchaseToken);
    if (!subscription)
      throw new InvalidReceiptError(`it is not a paid purchase of ${STORE_APP_ID}`);
    return subscription;
  }

  fetchByReference({ storeId }: SubscriptionReference): Promise<StoreSubscription> {
    return this.fetchByReceipt(storeId);
  }

  /** Returns null for an authentic notification that names no subscription of this app. */
  async fetchByNotification(idToken: string, data: string): Promise<StoreSubscription | null> {
    if (!(await this.pushAuthenticator.isAuthentic(idToken))) {
      throw new InvalidNotificationError('the bearer token is not a valid Pub/Sub ID token');
    }
    const notification = parseBase64Json(data, notificationSchema);
    if (notification?.packageName !== STORE_APP_ID) return null;
    const event = notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
    return event ? this.findSubscription(event.purchaseToken) : null;
  }

  private async findSubscription(purchaseToken: string): Promise<StoreSubscription | null> {
    if (!PURCHASE_TOKEN_PATTERN.test(purchaseToken)) return null;
    const fetchedAt = new Date(this.clock.now());
    const response = await this.sendRequest(
      `/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`,
    );
    if (UNKNOWN_PURCHASE_STATUSES.includes(response.status)) return null;

    const purchase = parseResponse(response, purchaseSchema);
    if (isUnpaid(purchase)) return null;
    const hasSuccessor = purchase.canceledStateContext?.replacementCancellation !== undefined;
    const entitlement = hasSuccessor ? null : getEntitlement(purchase);
    const isUnacknowledged = purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    return {
      platform: 'android',
      storeId: purchaseToken,
      isSandbox: false,
      accountId: getAccountId(purchase),
      entitlement,
      fetchedAt,
      predecessorStoreId: purchase.linkedPurchaseToken,
      hasSuccessor,
      acknowledge:
        entitlement && isUnacknowledged
          ? () => this.acknowledgePurchase(purchaseToken, entitlement.tier)
          : undefined,
    };
  }

  private async acknowledgePurchase(purchaseToken: string, tier: PaidTier): Promise<void> {
    const encodedToken = encodeURIComponent(purchaseToken);
    const path = `/subscriptions/${PRODUCT_IDS[tier]}/tokens/${encodedToken}:acknowledge`;
    assertSuccess(await this.sendRequest(path, { method: 'POST', body: '{}' }));
  }

  private async sendRequest(path: string, init: RequestInit = {}): Promise<StoreResponse> {
    const accessToken = await this.accessToken.getValue(ACCESS_TOKEN_MAX_AGE_MS);
    const headers = { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' };
    return requestStore(this.purchasesUrl + path, { ...init, headers });
  }
}
