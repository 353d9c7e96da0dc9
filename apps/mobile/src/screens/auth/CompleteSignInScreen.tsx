import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { AuthLayout } from '../../features/auth/AuthLayout';
import { PlatformSignInProgress } from '../../features/auth/PlatformSignInProgress';
import type { AuthStackParams } from '../../navigation/AuthStack';

type Props = NativeStackScreenProps<AuthStackParams, 'CompleteSignIn'>;

/** The target of the link by which a sign-in with Apple or Google returns to the app. */
export function CompleteSignInScreen({ navigation, route }: Props) {
  const { t } = useTranslation('auth');
  const code = route.params?.code;
  const isCancelled = route.params?.error === 'cancelled';

  useEffect(() => {
    if (isCancelled) navigation.popTo('SignIn');
  }, [isCancelled, navigation]);

  if (isCancelled) return null;
  const returnToSignIn = () => navigation.popTo('SignIn');
  return (
    <AuthLayout title={t('complete.title')} onBack={returnToSignIn}>
      {code ? (
        <PlatformSignInProgress key={code} code={code} />
      ) : (
        <Notice tone="danger" message={t('complete.failed')} detail={t('requestErrors.unknown')} />
      )}
      <Button variant="secondary" label={t('complete.backToSignIn')} onPress={returnToSignIn} />
    </AuthLayout>
  );
}
