import { findProductTier, PRODUCT_IDS } from '@spinehound/types';
import { fetchProducts, type ProductOrSubscription } from 'react-native-iap';
import type { TierOffer } from '../../src/services/billing';

interface StoreOffer extends TierOffer {
  /** Android only. */
  offerToken?: string;
}

function convertProduct(product: ProductOrSubscription): StoreOffer | null {
  const tier = findProductTier(product.id);
  if (!tier || product.type !== 'subs') return null;
  if (product.platform === 'ios') return { tier, displayPrice: product.displayPrice };

  // The base plan is the offer with no trial or introductory phase before the recurring one.
  const basePlan = product.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  if (!basePlan?.offerTokenAndroid) return null;
  return { tier, displayPrice: basePlan.displayPrice, offerToken: basePlan.offerTokenAndroid };
}

export async function fetchOffers(): Promise<StoreOffer[]> {
  const products = await fetchProducts({ skus: Object.values(PRODUCT_IDS), type: 'subs' });
  return (products ?? []).map(convertProduct).filter((offer) => offer !== null);
}
