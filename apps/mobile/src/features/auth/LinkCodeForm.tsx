import { emailCodeSchema } from '@spinehound/types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '../../components/AppText';
import { CodeInput } from './CodeInput';
import { SubmitButton } from './SubmitButton';
import { useAuthForm } from './useAuthForm';

const formSchema = z.object({ code: emailCodeSchema });

interface Props {
  email: string;
  onSubmit: (emailCode: string) => Promise<unknown>;
}

export function LinkCodeForm({ email, onSubmit }: Props) {
  const { t } = useTranslation('auth');
  const [code, setCode] = useState('');
  const form = useAuthForm(formSchema, { code }, async (values) => {
    await onSubmit(values.code);
  });
  return (
    <>
      <AppText color="muted">{t('complete.codeSent', { email })}</AppText>
      <CodeInput
        value={code}
        error={form.fieldErrors.code}
        onChangeText={setCode}
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton label={t('complete.confirm')} form={form} />
    </>
  );
}
