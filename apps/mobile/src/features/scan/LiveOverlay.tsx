import type { Point } from '@spinehound/types';
import type { SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { SpineOverlay } from './overlay/SpineOverlay';
import type { ScanDisplayStore } from './scanDisplay';
import { useAnimatedShift } from './useAnimatedShift';

interface Props {
  displayStore: ScanDisplayStore;
  sceneShift: SharedValue<Point>;
  topInset: number;
}

/** The boxes of the latest result, moved along with the camera's picture. */
export function LiveOverlay({ displayStore, sceneShift, topInset }: Props) {
  const overlay = useStore(displayStore, (display) => display?.overlay);
  const animatedShift = useAnimatedShift(sceneShift);
  if (!overlay) return null;
  return (
    <SpineOverlay
      {...overlay}
      animatedShift={animatedShift}
      resizeMode="cover"
      topInset={topInset}
    />
  );
}
