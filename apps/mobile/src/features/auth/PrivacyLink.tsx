import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useRootNavigation } from '../../navigation/useRootNavigation';

export function PrivacyLink() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Button
      variant="text"
      label={t('screens.privacy')}
      onPress={() => navigation.navigate('Privacy')}
    />
  );
}
