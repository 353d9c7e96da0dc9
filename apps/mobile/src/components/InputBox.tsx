import { radius, size, space } from '@spinehound/tokens';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { textStyles } from '../theme/textStyles';
import { usePalette } from '../theme/usePalette';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A text input inside a border that shows focus and errors. */
export function InputBox({
  invalid,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps) {
  const styles = useStyles();
  const colors = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, invalid && styles.invalid]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        aria-invalid={invalid}
        {...props}
        style={[textStyles.input, styles.input, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.medium,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  leading: { paddingStart: space.md },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: space.md,
    borderRadius: radius.medium,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
