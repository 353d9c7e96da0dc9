import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { IconAction } from './IconAction';
import { InputBox } from './InputBox';

interface Props {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchInput({ label, value, onChangeText }: Props) {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon glyph={Search} size={18} color="muted" />}
      trailing={
        value !== '' && (
          <IconAction label={t('clearSearch')} icon={X} onPress={() => onChangeText('')} />
        )
      }
    />
  );
}
