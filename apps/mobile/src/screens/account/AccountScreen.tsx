import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { AccountActions } from '../../features/account/AccountActions';
import { AccountSummary } from '../../features/account/AccountSummary';
import { AdChoicesSection } from '../../features/ads/AdChoicesSection';
import { PlanSection } from '../../features/billing/PlanSection';
import { BonusSection } from '../../features/capacity/BonusSection';
import { OfflineScanningSection } from '../../features/scan/OfflineScanningSection';

export function AccountScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.account')}>
      <AccountSummary />
      <PlanSection />
      <BonusSection />
      <OfflineScanningSection />
      <AdChoicesSection />
      <AccountActions />
    </Screen>
  );
}
