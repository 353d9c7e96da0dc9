import { X509Certificate, type KeyObject } from 'node:crypto';
import { STORE_APP_ID } from '@spinehound/types';
import type { z } from 'zod';
import type { Clock } from '../../context';
import { signJws } from '../../crypto/jws';
import { InvalidNotificationError, InvalidReceiptError, StoreUnavailableError } from '../errors';
import type { Store, StoreSubscription, SubscriptionReference } from '../Store';
import type { StoreEndpoints } from '../storeEndpoints';
import { parseResponse, requestStore } from '../storeRequests';
import {
  getEntitlement,
  notificationSchema,
  renewalInfoSchema,
  statusResponseSchema,
  transactionSchema,
  type AppleTransaction,
} from './formats';
import { verifySignedData } from './verifySignedData';

const BEARER_TOKEN_LIFETIME_SECONDS = 300;

interface AppStoreCredentials {
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
}

/** A client of the App Store Server API. */
export class AppStore implements Store {
  private readonly root: X509Certificate;

  constructor(
    private readonly credentials: AppStoreCredentials,
    private readonly endpoints: StoreEndpoints['apple'],
    private readonly clock: Clock,
  ) {
    this.root = new X509Certificate(endpoints.rootCertificate);
  }

  async fetchByReceipt(receipt: string): Promise<StoreSubscription> {
    const transaction = verifySignedData(receipt, transactionSchema, this.root);
    if (!transaction) throw new InvalidReceiptError('it is not a transaction signed by Apple');
    if (transaction.bundleId !== STORE_APP_ID) {
      throw new InvalidReceiptError(`bundleId is not ${STORE_APP_ID}`);
    }
    return this.fetchByTransaction(transaction);
  }

  /** Returns null for an authentic notification that names no subscription of this app. */
  async fetchByNotification(signedPayload: string): Promise<StoreSubscription | null> {
    const notification = verifySignedData(signedPayload, notificationSchema, this.root);
    if (!notification) throw new InvalidNotificationError('signedPayload is not signed by Apple');
    const signedTransaction = notification.data?.signedTransactionInfo;
    if (!signedTransaction) return null;
    const transaction = verifySignedData(signedTransaction, transactionSchema, this.root);
    return transaction?.bundleId === STORE_APP_ID ? this.fetchByTransaction(transaction) : null;
  }

  /** Rejects when the API's latest transaction was purchased before `minPurchaseDate`. */
  async fetchByReference(
    { platform, storeId, isSandbox }: SubscriptionReference,
    minPurchaseDate = 0,
  ): Promise<StoreSubscription> {
    const fetchedAt = new Date(this.clock.now());
    const apiUrl = isSandbox ? this.endpoints.sandboxUrl : this.endpoints.productionUrl;
    const response = await requestStore(`${apiUrl}/inApps/v1/subscriptions/${storeId}`, {
      headers: { Authorization: `Bearer ${this.createBearerToken()}` },
    });
    const latest = parseResponse(response, statusResponseSchema)
      .data.flatMap((group) => group.lastTransactions)
      .find(({ originalTransactionId }) => originalTransactionId === storeId);
    if (!latest) throw new StoreUnavailableError('the status response omits the subscription');

    const transaction = this.verifyResponseData(latest.signedTransactionInfo, transactionSchema);
    const renewalInfo = this.verifyResponseData(latest.signedRenewalInfo, renewalInfoSchema);
    if (transaction.purchaseDate < minPurchaseDate) {
      throw new StoreUnavailableError('the status response predates the transaction');
    }
    const entitlement = getEntitlement(latest.status, transaction, renewalInfo);
    const accountId = transaction.appAccountToken;
    return { platform, storeId, isSandbox, accountId, entitlement, fetchedAt };
  }

  private fetchByTransaction(transaction: AppleTransaction): Promise<StoreSubscription> {
    const { originalTransactionId, environment, purchaseDate } = transaction;
    return this.fetchByReference(
      { platform: 'ios', storeId: originalTransactionId, isSandbox: environment === 'Sandbox' },
      purchaseDate,
    );
  }

  private verifyResponseData<Payload extends { signedDate: number }>(
    jws: string,
    schema: z.ZodType<Payload>,
  ): Payload {
    const payload = verifySignedData(jws, schema, this.root);
    if (!payload) throw new StoreUnavailableError('the status response failed verification');
    return payload;
  }

  private createBearerToken(): string {
    const { issuerId, keyId, privateKey } = this.credentials;
    const issuedAt = Math.floor(this.clock.now() / 1000);
    const claims = {
      iss: issuerId,
      aud: 'appstoreconnect-v1',
      bid: STORE_APP_ID,
      iat: issuedAt,
      exp: issuedAt + BEARER_TOKEN_LIFETIME_SECONDS,
    };
    return signJws({ alg: 'ES256', kid: keyId, typ: 'JWT' }, claims, privateKey);
  }
}
