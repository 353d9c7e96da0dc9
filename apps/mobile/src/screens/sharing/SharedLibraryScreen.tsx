import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

export function SharedLibraryScreen() {
  const { t } = useTranslation();
  return <Screen title={t('appName')} />;
}
