import { PRODUCT_IDS } from '@spinehound/types';
import type { DevSubscription } from '../StoreProtocol';

const STATES: Record<DevSubscription['status'], string> = {
  pending: 'PENDING',
  active: 'ACTIVE',
  gracePeriod: 'IN_GRACE_PERIOD',
  onHold: 'ON_HOLD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
  superseded: 'EXPIRED',
};

function describeLineItems({ tier, renewalTier, expiresAt }: DevSubscription) {
  // Google omits `autoRenewEnabled` when it is false.
  const currentItem = {
    productId: PRODUCT_IDS[tier],
    expiryTime: new Date(expiresAt).toISOString(),
    autoRenewingPlan: renewalTier === tier ? { autoRenewEnabled: true } : {},
  };
  if (renewalTier === null || renewalTier === tier) return [currentItem];

  const productId = PRODUCT_IDS[renewalTier];
  return [
    { productId, autoRenewingPlan: { autoRenewEnabled: true } },
    { ...currentItem, deferredItemReplacement: { productId } },
  ];
}

/** Returns the `SubscriptionPurchaseV2` resource of `subscription`. */
export function describePurchase(subscription: DevSubscription) {
  const { status, renewalTier, accountId, isAcknowledged, predecessorId } = subscription;
  const state = status === 'active' && renewalTier === null ? 'CANCELED' : STATES[status];
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    linkedPurchaseToken: predecessorId,
    canceledStateContext: status === 'superseded' ? { replacementCancellation: {} } : undefined,
    externalAccountIdentifiers: accountId ? { obfuscatedExternalAccountId: accountId } : undefined,
    testPurchase: subscription.isSandbox ? {} : undefined,
    lineItems: describeLineItems(subscription),
  };
}
