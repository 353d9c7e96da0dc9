import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';
import { useServices } from '../../services/useServices';
import type { CameraState } from './useCameraState';

interface Props {
  isActive: boolean;
  cameraState: CameraState;
}

export function ZoomableCamera({ isActive, cameraState }: Props) {
  const { CameraView } = useServices();
  const { zoom, maxZoom, changeZoom, restartCount, updateStatus, sceneShift } = cameraState;
  const zoomAtPinchStart = useRef(1);
  const pinch = usePinchGesture({
    enabled: maxZoom > 1,
    disableReanimated: true,
    onActivate: () => {
      zoomAtPinchStart.current = zoom;
    },
    onUpdate: ({ scale }) => changeZoom(zoomAtPinchStart.current * scale),
  });
  return (
    <GestureDetector gesture={pinch}>
      <View style={StyleSheet.absoluteFill}>
        <CameraView
          key={restartCount}
          isActive={isActive}
          onStatusChange={updateStatus}
          sceneShift={sceneShift}
        />
      </View>
    </GestureDetector>
  );
}
