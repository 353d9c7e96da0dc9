import { MAX_NAME_LENGTH } from '@spinehound/types';
import { useTranslation } from 'react-i18next';
import type { InputBoxProps } from '../../components/InputBox';
import { LabeledInput } from '../../components/LabeledInput';
import type { NameField } from './useNameField';

interface Props extends InputBoxProps {
  entity: 'library' | 'shelf';
  field: NameField;
}

export function NameInput({ entity, field, ...props }: Props) {
  const { t } = useTranslation('libraries');
  return (
    <LabeledInput
      label={t(`${entity}.nameLabel`)}
      hint={t(`${entity}.nameHint`)}
      error={field.error && t(`nameErrors.${field.error}`, { maxLength: MAX_NAME_LENGTH })}
      value={field.text}
      onChangeText={field.setText}
      autoComplete="off"
      enterKeyHint="done"
      submitBehavior="submit"
      // react-native-web does not implement `submitBehavior`.
      blurOnSubmit={false}
      {...props}
    />
  );
}
