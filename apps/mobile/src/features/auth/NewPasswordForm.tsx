import { EMAIL_CODE_LIFETIME_MINUTES, passwordResetSchema } from '@spinehound/types';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/toast/toastQueue';
import { CodeInput } from './CodeInput';
import { PasswordInput } from './PasswordInput';
import { SubmitButton } from './SubmitButton';
import { useAuthForm } from './useAuthForm';
import { useAuthRequest } from './useAuthRequest';
import { useSignIn } from './useSignIn';

interface Props {
  email: string;
  requestCode: (email: string) => Promise<void>;
}

export function NewPasswordForm({ email, requestCode }: Props) {
  const { t } = useTranslation('auth');
  const [code, setCode] = useState('');
  const [password, setPassword] = useState('');
  const passwordInput = useRef<TextInput>(null);
  const resetPassword = useSignIn('/auth/reset');
  const form = useAuthForm(passwordResetSchema, { email, code, password }, resetPassword);
  const resendRequest = useAuthRequest();

  async function resendCode(): Promise<void> {
    await requestCode(email);
    showToast({ message: t('reset.codeResent') });
  }

  return (
    <>
      <AppText color="muted">
        {t('reset.codeSent', { email, minutes: EMAIL_CODE_LIFETIME_MINUTES })}
      </AppText>
      <CodeInput
        value={code}
        error={form.fieldErrors.code}
        onChangeText={setCode}
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordInput
        ref={passwordInput}
        label={t('fields.newPassword')}
        isNew
        value={password}
        error={form.fieldErrors.password}
        onChangeText={setPassword}
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton label={t('reset.submit')} form={form} />
      <AppText variant="small" color="muted" centered>
        {t('reset.otherDevices')}
      </AppText>
      {resendRequest.errorMessage ? (
        <Notice tone="danger" message={resendRequest.errorMessage} />
      ) : null}
      <Button
        variant="text"
        label={t('reset.resendCode')}
        loading={resendRequest.isPending}
        onPress={() => resendRequest.runRequest(resendCode)}
      />
    </>
  );
}
