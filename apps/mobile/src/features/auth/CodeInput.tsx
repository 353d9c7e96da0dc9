import { useTranslation } from 'react-i18next';
import type { InputBoxProps } from '../../components/InputBox';
import { LabeledInput } from '../../components/LabeledInput';

export function CodeInput(props: InputBoxProps & { error?: string }) {
  const { t } = useTranslation('auth');
  return (
    <LabeledInput
      label={t('fields.code')}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      {...props}
    />
  );
}
