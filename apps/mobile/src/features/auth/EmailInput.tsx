import { useTranslation } from 'react-i18next';
import type { InputBoxProps } from '../../components/InputBox';
import { LabeledInput } from '../../components/LabeledInput';

export function EmailInput(props: InputBoxProps & { error?: string }) {
  const { t } = useTranslation('auth');
  return (
    <LabeledInput
      label={t('fields.email')}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
}
