import { loginRequestSchema, signUpRequestSchema } from '@spinehound/types';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { EmailInput } from './EmailInput';
import { PasswordInput } from './PasswordInput';
import { SubmitButton } from './SubmitButton';
import { useAuthForm } from './useAuthForm';
import { useEmailDraft } from './useEmailDraft';
import { useSignIn } from './useSignIn';

const ENDPOINTS = {
  signIn: { path: '/auth/login', schema: loginRequestSchema },
  signUp: { path: '/auth/signup', schema: signUpRequestSchema },
} as const;

export function CredentialsForm({ mode }: { mode: keyof typeof ENDPOINTS }) {
  const { t } = useTranslation('auth');
  const [email, setEmail] = useEmailDraft();
  const [password, setPassword] = useState('');
  const passwordInput = useRef<TextInput>(null);
  const { path, schema } = ENDPOINTS[mode];
  const form = useAuthForm(schema, { email, password }, useSignIn(path));
  return (
    <>
      <EmailInput
        value={email}
        error={form.fieldErrors.email}
        onChangeText={setEmail}
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordInput
        ref={passwordInput}
        label={t('fields.password')}
        isNew={mode === 'signUp'}
        value={password}
        error={form.fieldErrors.password}
        onChangeText={setPassword}
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton label={t(`${mode}.title`)} form={form} />
    </>
  );
}
