import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

export function AccountScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.account')} />;
}
