import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { AuthLayout } from '../../features/auth/AuthLayout';
import { CredentialsForm } from '../../features/auth/CredentialsForm';
import { PlatformSignIn } from '../../features/auth/PlatformSignIn';
import { PrivacyLink } from '../../features/auth/PrivacyLink';
import type { AuthStackParams } from '../../navigation/AuthStack';

export function SignUpScreen({ navigation }: NativeStackScreenProps<AuthStackParams, 'SignUp'>) {
  const { t } = useTranslation('auth');
  return (
    <AuthLayout title={t('signUp.title')} onBack={() => navigation.popTo('SignIn')}>
      <AppText color="muted">{t('signUp.detail')}</AppText>
      <CredentialsForm mode="signUp" />
      <PlatformSignIn />
      <PrivacyLink />
    </AuthLayout>
  );
}
