import type { ColorRole, TextVariant } from '@spinehound/tokens';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { textStyles } from '../theme/textStyles';
import { usePalette } from '../theme/usePalette';

// iOS scales text up to threefold, which would break a large heading in the middle of a word.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { title: 1.6, heading: 1.6 };

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  centered?: boolean;
}

export function AppText({ variant = 'body', color = 'text', centered, style, ...props }: Props) {
  const colors = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[textStyles[variant], { color: colors[color] }, centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
