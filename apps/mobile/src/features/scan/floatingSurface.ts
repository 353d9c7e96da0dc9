import { applyOpacity, palettes, radius } from '@spinehound/tokens';
import { StyleSheet } from 'react-native';

/** The background of controls over the camera. Muted text keeps its contrast over a white wall. */
export const { floatingSurface } = StyleSheet.create({
  floatingSurface: {
    borderWidth: 1,
    borderRadius: radius.medium,
    borderColor: applyOpacity(palettes.dark.text, 0.14),
    backgroundColor: applyOpacity(palettes.dark.background, 0.95),
  },
});
