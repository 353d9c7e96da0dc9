import type { BillingStatus, StorePlatform } from '@spinehound/types';
import { useCallback } from 'react';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import type { TierOffer } from '../../services/billing';
import { useServices } from '../../services/useServices';
import { useIsOnline } from '../../session/useIsOnline';
import { useBillingStatus } from './useBillingStatus';

/** What this device can sell to the account now, or why it can sell nothing. */
export type Catalog =
  | { state: 'ready'; offers: TierOffer[]; platform: StorePlatform; status: BillingStatus }
  | { state: 'loading' | 'otherStore'; platform: StorePlatform }
  | { state: 'loadFailed'; retryLoad: () => void }
  | { state: 'phoneOnly' | 'offline' | 'notForSale' };

export function useCatalog(): Catalog {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const statusRequest = useBillingStatus();
  const offersRequest = useRemoteValue(useCallback(async () => billing?.getTiers(), [billing]));
  const status = statusRequest.value;
  const offers = offersRequest.value;

  function retryLoad() {
    statusRequest.retryLoad();
    offersRequest.retryLoad();
  }

  if (!billing) return { state: 'phoneOnly' };
  if (!isOnline) return { state: 'offline' };
  if (statusRequest.error || offersRequest.error) return { state: 'loadFailed', retryLoad };

  const { platform } = billing;
  if (!status || !offers) return { state: 'loading', platform };
  // One store cannot replace the other's subscription, so the user would pay twice.
  if (status.subscription && status.subscription.platform !== platform) {
    return { state: 'otherStore', platform: status.subscription.platform };
  }
  if (offers.length === 0 || !status.platforms.includes(platform)) return { state: 'notForSale' };
  return { state: 'ready', offers, platform, status };
}
