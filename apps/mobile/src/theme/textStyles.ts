import { typeScale, type TextVariant } from '@spinehound/tokens';
import { Platform, StyleSheet, type TextStyle } from 'react-native';

function createTextStyle(variant: TextVariant): TextStyle {
  const style = typeScale[variant];
  // Phones fall back to the system font for missing glyphs; browsers fall back to a serif.
  const fallback = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';
  return { ...style, fontFamily: style.fontFamily + fallback };
}

export const textStyles = StyleSheet.create<Record<TextVariant, TextStyle>>({
  title: createTextStyle('title'),
  heading: createTextStyle('heading'),
  subheading: createTextStyle('subheading'),
  body: createTextStyle('body'),
  strong: createTextStyle('strong'),
  input: createTextStyle('input'),
  small: createTextStyle('small'),
  label: createTextStyle('label'),
  mono: createTextStyle('mono'),
  caption: createTextStyle('caption'),
});
