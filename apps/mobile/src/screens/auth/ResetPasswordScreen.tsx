import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthLayout } from '../../features/auth/AuthLayout';
import { NewPasswordForm } from '../../features/auth/NewPasswordForm';
import { ResetRequestForm } from '../../features/auth/ResetRequestForm';
import type { AuthStackParams } from '../../navigation/AuthStack';
import { useSessionManager } from '../../session/useSessionManager';

type Props = NativeStackScreenProps<AuthStackParams, 'ResetPassword'>;

export function ResetPasswordScreen({ navigation }: Props) {
  const { t } = useTranslation('auth');
  const { publicApi } = useSessionManager();
  const [recipientEmail, setRecipientEmail] = useState<string>();

  async function requestCode(email: string): Promise<void> {
    await publicApi.post('/auth/reset', { email });
    setRecipientEmail(email);
  }

  return (
    <AuthLayout title={t('reset.title')} onBack={() => navigation.popTo('SignIn')}>
      {recipientEmail ? (
        <NewPasswordForm email={recipientEmail} requestCode={requestCode} />
      ) : (
        <ResetRequestForm requestCode={requestCode} onContinue={setRecipientEmail} />
      )}
    </AuthLayout>
  );
}
