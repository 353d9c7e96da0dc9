import type { BillingStatus } from '@spinehound/types';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { showToast } from '../../components/toast/toastQueue';
import { useServices } from '../../services/useServices';
import { useAccount } from '../../session/useAccount';
import { SUBSCRIPTION_PAGE_URLS } from './subscriptionPageUrls';

/** Opens the subscription page of the store that bills the account, on the web if necessary. */
export function useManageSubscription(status: BillingStatus | undefined) {
  const { t } = useTranslation('billing');
  const { billing } = useServices();
  const { tier } = useAccount();
  const platform = status?.subscription?.platform ?? billing?.platform;

  async function manageSubscription() {
    if (!platform) return;
    try {
      if (platform === billing?.platform) await billing.openManage(tier);
      else await Linking.openURL(SUBSCRIPTION_PAGE_URLS[platform]);
    } catch {
      showToast({ message: t('openFailed'), tone: 'danger' });
    }
  }

  return { manageSubscription, canManage: platform !== undefined };
}
