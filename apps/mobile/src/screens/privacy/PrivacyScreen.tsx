import BookOpen from 'lucide-react-native/icons/book-open';
import Bug from 'lucide-react-native/icons/bug';
import Camera from 'lucide-react-native/icons/camera';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Link from 'lucide-react-native/icons/link';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { PrivacyTopic } from '../../features/privacy/PrivacyTopic';
import { useReturnToApp, useRootNavigation } from '../../navigation/useRootNavigation';
import { useIsSignedIn } from '../../session/useIsSignedIn';

export function PrivacyScreen() {
  const { t } = useTranslation(['privacy', 'common']);
  const navigation = useRootNavigation();
  const returnToApp = useReturnToApp();
  const isSignedIn = useIsSignedIn();

  function openAccount(): void {
    if (isSignedIn)
      navigation.popTo('Tabs', { screen: 'AccountTab', params: { screen: 'Account' } });
    else navigation.popTo('Auth', { screen: 'SignIn', pop: true });
  }

  return (
    <Screen layout="form" title={t('common:screens.privacy')} onBack={returnToApp}>
      <AppText>{t('summary')}</AppText>
      <PrivacyTopic topic="account" icon={UserRound} />
      <PrivacyTopic topic="books" icon={BookOpen} />
      <PrivacyTopic topic="scanning" icon={Camera} />
      <PrivacyTopic topic="sharing" icon={Link} />
      <PrivacyTopic topic="subscriptions" icon={CreditCard} />
      <PrivacyTopic topic="ads" icon={Megaphone} />
      <PrivacyTopic topic="crashReports" icon={Bug} />
      <PrivacyTopic topic="deletion" icon={Trash}>
        <Button
          variant="secondary"
          label={t(isSignedIn ? 'openAccount' : 'signInToDelete')}
          onPress={openAccount}
        />
      </PrivacyTopic>
    </Screen>
  );
}
