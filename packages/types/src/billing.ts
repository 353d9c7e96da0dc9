import { z } from 'zod';
import { tierSchema, type Tier } from './account';

// An App Store receipt is about 6,000 characters, most of them its certificate chain.
const MAX_RECEIPT_LENGTH = 32_000;

export const storePlatformSchema = z.enum(['ios', 'android']);
export type StorePlatform = z.infer<typeof storePlatformSchema>;

export const paidTierSchema = tierSchema.exclude(['free']);
export type PaidTier = z.infer<typeof paidTierSchema>;

/** The iOS bundle id and the Android package name. */
export const STORE_APP_ID = 'app.spinehound';

/** Both stores use the same product ids. */
export const PRODUCT_IDS: Record<PaidTier, string> = {
  t10: 'spinehound.t10.monthly',
  t25: 'spinehound.t25.monthly',
  unlimited: 'spinehound.unlimited.monthly',
};

export function findProductTier(productId: string | undefined): PaidTier | null {
  return paidTierSchema.options.find((tier) => PRODUCT_IDS[tier] === productId) ?? null;
}

/** Negative when `left` is the lower tier, and positive when it is the higher one. */
export function compareTiers(left: Tier, right: Tier): number {
  return tierSchema.options.indexOf(left) - tierSchema.options.indexOf(right);
}

export const verifyPurchaseRequestSchema = z.object({
  platform: storePlatformSchema,
  /** The signed transaction on iOS, and the purchase token on Android. */
  receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH),
});

/** The response of `GET /billing`. */
export const billingStatusSchema = z.object({
  /** The stores whose purchases this server can verify. */
  platforms: z.array(storePlatformSchema),
  termsUrl: z.string().nullable(),
  /** The subscription behind the account's tier. `renewalTier` is null when it does not renew. */
  subscription: z
    .object({ platform: storePlatformSchema, renewalTier: paidTierSchema.nullable() })
    .nullable(),
});
export type BillingStatus = z.infer<typeof billingStatusSchema>;
