import { resetCodeRequestSchema } from '@spinehound/types';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmailInput } from './EmailInput';
import { SubmitButton } from './SubmitButton';
import { useAuthForm } from './useAuthForm';
import { useEmailDraft } from './useEmailDraft';

interface Props {
  requestCode: (email: string) => Promise<void>;
  onContinue: (email: string) => void;
}

export function ResetRequestForm({ requestCode, onContinue }: Props) {
  const { t } = useTranslation('auth');
  const [email, setEmail] = useEmailDraft();
  const form = useAuthForm(resetCodeRequestSchema, { email }, async (values) => {
    await requestCode(values.email);
    onContinue(values.email);
  });

  // The app can be unloaded while the user reads the e-mail, and a new code would replace that one.
  function skipRequest(): void {
    const values = form.validateForm();
    if (values) onContinue(values.email);
  }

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
      <Button variant="text" label={t('reset.haveCode')} onPress={skipRequest} />
    </>
  );
}
