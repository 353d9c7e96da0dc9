import type { ColorRole, TextVariant } from '@spinehound/tokens';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { textStyles } from '../theme/textStyles';
import { usePalette } from '../theme/usePalette';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  centered?: boolean;
}

export function AppText({ variant = 'body', color = 'text', centered, style, ...props }: Props) {
  const colors = usePalette();
  return (
    <Text
      {...props}
      style={[textStyles[variant], { color: colors[color] }, centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
