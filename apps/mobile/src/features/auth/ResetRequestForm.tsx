import { resetCodeRequestSchema } from '@spinehound/types';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { EmailInput } from './EmailInput';
import { SubmitButton } from './SubmitButton';
import { useAuthForm } from './useAuthForm';
import { useEmailDraft } from './useEmailDraft';

export function ResetRequestForm({ onSubmit }: { onSubmit: (email: string) => Promise<void> }) {
  const { t } = useTranslation('auth');
  const [email, setEmail] = useEmailDraft();
  const form = useAuthForm(resetCodeRequestSchema, { email }, (values) => onSubmit(values.email));
  return (
    <>
      <AppText color="muted">{t('reset.detail')}</AppText>
      <EmailInput
        value={email}
        error={form.fieldErrors.email}
        enterKeyHint="send"
        onChangeText={setEmail}
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton label={t('reset.sendCode')} form={form} />
    </>
  );
}
