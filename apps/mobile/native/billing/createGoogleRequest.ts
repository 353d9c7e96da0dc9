import { compareTiers, findProductTier, PRODUCT_IDS, type PaidTier } from '@spinehound/types';
import { getAvailablePurchases, type RequestSubscriptionAndroidProps } from 'react-native-iap';
import { fetchOffers } from './fetchOffers';

/** Without these parameters, Google Play starts a second, separately billed subscription. */
async function getReplacementParameters(
  tier: PaidTier,
): Promise<Partial<RequestSubscriptionAndroidProps>> {
  const purchases = await getAvailablePurchases();
  const current = purchases.find(({ purchaseState }) => purchaseState === 'purchased');
  const currentTier = findProductTier(current?.productId);
  if (!current || !currentTier || currentTier === tier) return {};
  return {
    purchaseToken: current.purchaseToken,
    subscriptionProductReplacementParams: {
      oldProductId: current.productId,
      replacementMode: compareTiers(tier, currentTier) > 0 ? 'charge-prorated-price' : 'deferred',
    },
  };
}

export async function createGoogleRequest(
  tier: PaidTier,
  accountId: string,
): Promise<RequestSubscriptionAndroidProps> {
  const sku = PRODUCT_IDS[tier];
  const offers = await fetchOffers();
  const offerToken = offers.find((offer) => offer.tier === tier)?.offerToken;
  if (!offerToken) throw new Error(`Google Play has no base plan for product ${sku}.`);
  return {
    skus: [sku],
    subscriptionOffers: [{ sku, offerToken }],
    obfuscatedAccountId: accountId,
    ...(await getReplacementParameters(tier)),
  };
}
