import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Billing, Services, StorePurchase } from '@spinehound/mobile/Services';
import { paidTierSchema, PRODUCT_IDS, type PaidTier } from '@spinehound/types';
import axios from 'axios';
import { Linking, Platform } from 'react-native';
import type { AppStandIn } from '../app/renderDevApp';
import { confirmPurchase, PurchaseDialog } from './PurchaseDialog';

const PRICES: Record<PaidTier, string> = { t10: '$1.99', t25: '$3.99', unlimited: '$6.99' };
const CUSTOMER_ID_KEY = 'customerId';

/** Buys from the dev store: as Google Play on Android, and as the App Store elsewhere. */
export function createBillingStandIn({ apiUrl }: Services): AppStandIn {
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  const customers = axios.create({ baseURL: `${apiUrl}/dev/store/customers/${platform}` });
  // Like an Apple or Google account, the customer id belongs to the device and outlives sign-out.
  const storage = createAsyncStorage('dev-store');

  function createPurchase(receipt: string): StorePurchase {
    return { platform, receipt, finish: () => Promise.resolve() };
  }

  async function getPurchases(): Promise<StorePurchase[]> {
    const customerId = await storage.getItem(CUSTOMER_ID_KEY);
    if (!customerId) return [];
    const response = await customers.get<string[]>(`/${customerId}/receipts`);
    return response.data.map(createPurchase);
  }

  async function submitOrder(tier: PaidTier, accountId: string): Promise<StorePurchase> {
    const customerId = (await storage.getItem(CUSTOMER_ID_KEY)) ?? accountId;
    await storage.setItem(CUSTOMER_ID_KEY, customerId);
    const response = await customers.post<string>(`/${customerId}/receipts`, { tier, accountId });
    return createPurchase(response.data);
  }

  const billing: Billing = {
    platform,
    getTiers: () =>
      Promise.resolve(paidTierSchema.options.map((tier) => ({ tier, displayPrice: PRICES[tier] }))),
    async buy(tier, accountId) {
      const message = `${PRODUCT_IDS[tier]} for ${PRICES[tier]} a month. Nothing is charged.`;
      if (!(await confirmPurchase(message))) return { status: 'cancelled' };
      try {
        return { status: 'purchased', purchase: await submitOrder(tier, accountId) };
      } catch {
        return { status: 'failed' };
      }
    },
    restore: getPurchases,
    async openManage() {
      await Linking.openURL(`${apiUrl}/dev/store`);
    },
    getPurchases,
    // Every purchase in the dev store completes inside `buy`.
    addPurchaseListener: () => () => undefined,
  };

  return { services: { billing }, Overlay: PurchaseDialog };
}
