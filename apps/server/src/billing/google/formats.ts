import { findProductTier } from '@spinehound/types';
import { z } from 'zod';
import type { Entitlement } from '../Store';

const CANCELED_STATE = 'SUBSCRIPTION_STATE_CANCELED';
// A cancelled subscription is paid for until its expiry time.
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  CANCELED_STATE,
];

const UNPAID_STATES = [
  'SUBSCRIPTION_STATE_PENDING',
  'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
];

const accountIdentifiersSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() });

const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: z.iso.datetime({ offset: true }).transform(Date.parse).optional(),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
  deferredItemReplacement: z.object({ productId: z.string() }).optional(),
});

export const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  lineItems: z.array(lineItemSchema).default([]),
  canceledStateContext: z.object({ replacementCancellation: z.object({}).optional() }).optional(),
  externalAccountIdentifiers: accountIdentifiersSchema.optional(),
  outOfAppPurchaseContext: z
    .object({ expiredExternalAccountIdentifiers: accountIdentifiersSchema.optional() })
    .optional(),
});
type Purchase = z.infer<typeof purchaseSchema>;

const purchaseNotificationSchema = z.object({ purchaseToken: z.string() });

export const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseNotificationSchema.optional(),
  voidedPurchaseNotification: purchaseNotificationSchema.optional(),
});

/** An unpaid purchase grants nothing, and does not supersede its `linkedPurchaseToken`. */
export function isUnpaid({ subscriptionState }: Purchase): boolean {
  return UNPAID_STATES.includes(subscriptionState);
}

export function getAccountId(purchase: Purchase): string | undefined {
  // A resubscription made in the Play Store app carries only the expired purchase's identifiers.
  const identifiers =
    purchase.externalAccountIdentifiers ??
    purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return identifiers?.obfuscatedExternalAccountId;
}

function getRenewalProductId(lineItem: z.infer<typeof lineItemSchema>): string | undefined {
  if (lineItem.deferredItemReplacement) return lineItem.deferredItemReplacement.productId;
  return lineItem.autoRenewingPlan?.autoRenewEnabled ? lineItem.productId : undefined;
}

export function getEntitlement({ subscriptionState, lineItems }: Purchase): Entitlement | null {
  if (!ENTITLED_STATES.includes(subscriptionState)) return null;
  // A deferred downgrade has two line items, and the future one has no expiry time until it starts.
  const [currentItem] = [...lineItems].sort(
    (left, right) => (right.expiryTime ?? 0) - (left.expiryTime ?? 0),
  );
  const tier = findProductTier(currentItem?.productId);
  if (!tier || !currentItem?.expiryTime) return null;
  const isCancelled = subscriptionState === CANCELED_STATE;
  return {
    tier,
    expiresAt: new Date(currentItem.expiryTime),
    renewalTier: isCancelled ? null : findProductTier(getRenewalProductId(currentItem)),
  };
}
