import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useBillingStatus } from './useBillingStatus';
import { useManageSubscription } from './useManageSubscription';

/** Renders nothing unless the account has a subscription. */
export function ManageSubscriptionButton() {
  const { t } = useTranslation('billing');
  const status = useBillingStatus().value;
  const { manageSubscription } = useManageSubscription(status);
  if (!status?.subscription) return null;
  return (
    <Button
      variant="secondary"
      icon={ExternalLink}
      label={t('manage')}
      onPress={() => void manageSubscription()}
    />
  );
}
