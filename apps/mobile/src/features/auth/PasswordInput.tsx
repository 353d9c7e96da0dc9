import { MIN_PASSWORD_LENGTH } from '@spinehound/types';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction } from '../../components/IconAction';
import type { InputBoxProps } from '../../components/InputBox';
import { LabeledInput } from '../../components/LabeledInput';

interface Props extends InputBoxProps {
  label: string;
  /** States the length rule and lets a password manager suggest a password. */
  isNew?: boolean;
  error?: string;
}

export function PasswordInput({ isNew, ...props }: Props) {
  const { t } = useTranslation('auth');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <LabeledInput
      hint={isNew ? t('fields.newPasswordHint', { minLength: MIN_PASSWORD_LENGTH }) : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconAction
          label={t(isVisible ? 'fields.hidePassword' : 'fields.showPassword')}
          icon={isVisible ? EyeOff : Eye}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
