import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

export function SignInScreen() {
  const { t } = useTranslation();
  return <Screen title={t('appName')} />;
}
