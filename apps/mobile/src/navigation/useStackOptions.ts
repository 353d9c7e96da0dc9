import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import { usePalette } from '../theme/usePalette';

export function useStackOptions(): NativeStackNavigationOptions {
  const colors = usePalette();
  return {
    headerShown: false,
    contentStyle: { backgroundColor: colors.background },
    // On the web a card hides the screen below with `display: none`, which makes a FlashList on
    // that screen mount every row and lose its scroll offset.
    presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
  };
}
