import {
  PRODUCT_IDS,
  STORE_APP_ID,
  type PaidTier,
  type StorePlatform,
  type Tier,
} from '@spinehound/types';
import { Linking, Platform } from 'react-native';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
  type PurchaseError,
} from 'react-native-iap';
import { SUBSCRIPTION_PAGE_URLS } from '../../src/features/billing/subscriptionPageUrls';
import type { Billing, PurchaseResult, StorePurchase, TierOffer } from '../../src/services/billing';
import { createGoogleRequest } from './createGoogleRequest';
import { fetchOffers } from './fetchOffers';

function convertError({ code }: PurchaseError): PurchaseResult {
  switch (code) {
    case ErrorCode.UserCancelled:
      return { status: 'cancelled' };
    case ErrorCode.Pending:
    case ErrorCode.DeferredPayment:
      return { status: 'pending' };
    case ErrorCode.AlreadyOwned:
      return { status: 'alreadyOwned' };
    default:
      return { status: 'failed' };
  }
}

/** StoreKit and Play Billing, through react-native-iap. */
export class StoreBilling implements Billing {
  readonly platform: StorePlatform = Platform.OS === 'ios' ? 'ios' : 'android';
  private readonly listeners = new Set<(purchase: StorePurchase) => void>();
  private isListening = false;
  /** Set while `buy` waits, because the library reports its result as an event. */
  private resolvePurchase?: (result: PurchaseResult) => void;

  async getTiers(): Promise<TierOffer[]> {
    await this.connectToStore();
    return fetchOffers();
  }

  async buy(tier: PaidTier, accountId: string): Promise<PurchaseResult> {
    try {
      await this.connectToStore();
      const request =
        this.platform === 'ios'
          ? { apple: { sku: PRODUCT_IDS[tier], appAccountToken: accountId } }
          : { google: await createGoogleRequest(tier, accountId) };
      const result = new Promise<PurchaseResult>((resolve) => {
        this.resolvePurchase = resolve;
      });
      await requestPurchase({ type: 'subs', request });
      return await result;
    } catch {
      this.resolvePurchase = undefined;
      return { status: 'failed' };
    }
  }

  async restore(): Promise<StorePurchase[]> {
    await this.connectToStore();
    await restorePurchases();
    return this.getPurchases();
  }

  async openManage(currentTier: Tier): Promise<void> {
    // The Android deep link needs a product id.
    if (currentTier === 'free') {
      await Linking.openURL(SUBSCRIPTION_PAGE_URLS[this.platform]);
      return;
    }
    await this.connectToStore();
    await deepLinkToSubscriptions({
      skuAndroid: PRODUCT_IDS[currentTier],
      packageNameAndroid: STORE_APP_ID,
    });
  }

  async getPurchases(): Promise<StorePurchase[]> {
    await this.connectToStore();
    const purchases = await getAvailablePurchases();
    return purchases.flatMap((purchase) => this.convertPurchase(purchase) ?? []);
  }

  addPurchaseListener(listener: (purchase: StorePurchase) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Precedes every store call, because Play Billing can drop its connection at any time. */
  private async connectToStore(): Promise<void> {
    if (!this.isListening) {
      // An iOS downgrade returns the current transaction, which the library would otherwise drop.
      purchaseUpdatedListener((purchase) => this.handlePurchase(purchase), {
        dedupeTransactionIOS: false,
      });
      purchaseErrorListener((error) => this.settlePurchase(convertError(error)));
      this.isListening = true;
    }
    if (!(await initConnection())) throw new Error('initConnection() returned false.');
  }

  /** Returns null for a purchase whose payment is still pending. */
  private convertPurchase(purchase: Purchase): StorePurchase | null {
    if (purchase.purchaseState !== 'purchased' || !purchase.purchaseToken) return null;
    return {
      platform: this.platform,
      receipt: purchase.purchaseToken,
      finish: () => finishTransaction({ purchase, isConsumable: false }),
    };
  }

  private handlePurchase(nativePurchase: Purchase): void {
    const purchase = this.convertPurchase(nativePurchase);
    if (this.resolvePurchase) {
      this.settlePurchase(purchase ? { status: 'purchased', purchase } : { status: 'pending' });
    } else if (purchase) {
      for (const listener of this.listeners) listener(purchase);
    }
  }

  private settlePurchase(result: PurchaseResult): void {
    this.resolvePurchase?.(result);
    this.resolvePurchase = undefined;
  }
}
