import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { AccountActions } from '../../features/account/AccountActions';
import { ProfileCard } from '../../features/account/ProfileCard';
import { AdChoicesSection } from '../../features/ads/AdChoicesSection';
import { BonusSection } from '../../features/capacity/BonusSection';

export function AccountScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.account')}>
      <ProfileCard />
      <BonusSection />
      <AdChoicesSection />
      <AccountActions />
    </Screen>
  );
}
