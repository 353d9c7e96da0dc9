import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  VisionCamera,
  type CameraDevice,
  type CameraRef,
  type InterruptionReason,
} from 'react-native-vision-camera';
import type { CameraViewProps, RunningCamera } from '../../src/services/Services';
import { FrameViewport } from './FrameViewport';
import { useFrameCapture } from './useFrameCapture';

type Props = Omit<CameraViewProps, 'isActive'>;

/** Runs the back camera while mounted. Unmounting ends the session, which turns the torch off. */
export const CameraPreview = memo(function CameraPreview({ onStatusChange, sceneShift }: Props) {
  const cameraRef = useRef<CameraRef>(null);
  const rotationDegrees = useRef(0);
  const [device, setDevice] = useState<CameraDevice>();
  const { frameOutput, captureFrame } = useFrameCapture(sceneShift);

  const reportError = useCallback(
    (error: Error) => onStatusChange({ state: 'failed', failure: 'unavailable', error }),
    [onStatusChange],
  );

  // `useCameraDevice` returns undefined both while loading and without a camera.
  useEffect(() => {
    VisionCamera.createDeviceFactory()
      .then((factory) => {
        const backCamera = factory.getDefaultCamera('back');
        if (backCamera) setDevice(backCamera);
        else onStatusChange({ state: 'failed', failure: 'missing' });
      })
      .catch(reportError);
    return () => onStatusChange({ state: 'stopped' });
  }, [onStatusChange, reportError]);

  // Torch and zoom bypass the props, which report a superseded request as a camera error.
  function reportRunning() {
    const controller = cameraRef.current?.controller;
    if (!controller) return;
    // iOS keeps the zoom of the previous session.
    if (controller.zoom > 1) void controller.setZoom(1);
    const camera: RunningCamera = {
      hasTorch: controller.device.hasTorch,
      maxZoom: controller.maxZoom,
      captureFrame: async () => ({
        ...(await captureFrame()),
        rotationDegrees: rotationDegrees.current,
      }),
      setTorch: (isOn) => controller.setTorchMode(isOn ? 'on' : 'off'),
      setZoom: (zoom) => controller.setZoom(zoom),
    };
    onStatusChange({ state: 'running', camera });
  }

  function reportInterruption(reason: InterruptionReason) {
    if (reason === 'video-device-not-available-in-background') return;
    onStatusChange({ state: 'failed', failure: 'unavailable' });
  }

  // VisionCamera 5.2 calls a clockwise turn of the phone "right" on iOS, but "left" on Android.
  function recordRotation(degrees: number) {
    rotationDegrees.current = Platform.OS === 'android' ? -degrees : degrees;
  }

  if (!device) return null;
  return (
    <FrameViewport>
      <Camera
        ref={cameraRef}
        style={StyleSheet.absoluteFill}
        device={device}
        isActive
        outputs={[frameOutput]}
        // Otherwise the preview takes priority, and iOS delivers 4K frames for a large screen.
        constraints={[{ resolutionBias: frameOutput }]}
        resizeMode="cover"
        // Frames stay upright for the reader however the phone is held.
        orientationSource="device"
        onUIRotationChanged={recordRotation}
        // By default iOS mutes haptics while the camera runs.
        allowHapticsAndSystemSoundsPlayback
        enableNativeTapToFocusGesture={device.supportsFocusMetering}
        onStarted={reportRunning}
        onInterruptionStarted={reportInterruption}
        // Android calls `onStarted` again once it has reopened the camera.
        onInterruptionEnded={Platform.OS === 'ios' ? reportRunning : undefined}
        onError={reportError}
      />
    </FrameViewport>
  );
});
