import { minWindowWidth } from '@spinehound/tokens';
import { useWindowDimensions } from 'react-native';

export type WindowClass = 'compact' | 'medium' | 'expanded';

export function useWindowClass(): WindowClass {
  const { width } = useWindowDimensions();
  if (width >= minWindowWidth.sidebar) return 'expanded';
  return width >= minWindowWidth.rail ? 'medium' : 'compact';
}
