import { palettes, type Palette } from '@spinehound/tokens';
import { use } from 'react';
import { StyleSheet } from 'react-native';
import { SchemeContext } from './usePalette';

/** Builds one style sheet per scheme and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets = {
    dark: StyleSheet.create<Styles>(buildStyles(palettes.dark)),
    light: StyleSheet.create<Styles>(buildStyles(palettes.light)),
  };
  return function useStyles() {
    return styleSheets[use(SchemeContext)];
  };
}
