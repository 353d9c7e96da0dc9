import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWindowClass } from '../responsive/useWindowClass';

/** The safe-area insets, less the edge that the tab bar or rail already covers. */
export function useScreenPadding() {
  const insets = useSafeAreaInsets();
  const isCompact = useWindowClass() === 'compact';
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  return {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: isInsideTabs && isCompact ? 0 : insets.bottom,
    paddingLeft: isInsideTabs && !isCompact ? 0 : insets.left,
  };
}
