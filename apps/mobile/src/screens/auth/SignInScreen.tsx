import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { space } from '@spinehound/tokens';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { AuthLayout } from '../../features/auth/AuthLayout';
import { CredentialsForm } from '../../features/auth/CredentialsForm';
import { PlatformSignIn } from '../../features/auth/PlatformSignIn';
import { PrivacyLink } from '../../features/auth/PrivacyLink';
import { SignOutNotice } from '../../features/auth/SignOutNotice';
import type { AuthStackParams } from '../../navigation/AuthStack';
import { useIsOnline } from '../../session/useIsOnline';
import { useSignOutReason } from '../../session/useSignOutReason';

export function SignInScreen({ navigation }: NativeStackScreenProps<AuthStackParams, 'SignIn'>) {
  const { t } = useTranslation('auth');
  const isOnline = useIsOnline();
  const signOutReason = useSignOutReason();
  return (
    <AuthLayout title={t('signIn.title')}>
      {signOutReason && <SignOutNotice reason={signOutReason} />}
      {!isOnline && <Notice tone="warning" icon={WifiOff} message={t('signIn.offline')} />}
      <CredentialsForm mode="signIn" />
      <View style={styles.links}>
        <Button
          variant="text"
          label={t('signUp.title')}
          onPress={() => navigation.navigate('SignUp')}
        />
        <Button
          variant="text"
          label={t('signIn.forgotPassword')}
          onPress={() => navigation.navigate('ResetPassword')}
        />
      </View>
      <PlatformSignIn />
      <PrivacyLink />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    // Aligns the labels, rather than their touch targets, with the form.
    margin: -space.sm,
  },
});
