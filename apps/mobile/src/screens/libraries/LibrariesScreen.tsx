import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

export function LibrariesScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.libraries')} />;
}
