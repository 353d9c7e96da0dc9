import { useEffect, useRef, useState } from 'react';
import { useCameraPermission } from 'react-native-vision-camera';
import type { CameraViewProps } from '../../src/services/Services';
import { CameraPreview } from './CameraPreview';

export function PhoneCameraView({ isActive, onStatusChange, sceneShift }: CameraViewProps) {
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  // Android's prompt sends the app to the background, so without this a refusal would prompt again.
  const hasPrompted = useRef(false);
  const [isPromptAnswered, setIsPromptAnswered] = useState(false);

  useEffect(() => {
    if (!isActive || !canRequestPermission || hasPrompted.current) return;
    hasPrompted.current = true;
    void requestPermission().finally(() => setIsPromptAnswered(true));
  }, [isActive, canRequestPermission, requestPermission]);

  const isDenied = !hasPermission && (isPromptAnswered || !canRequestPermission);
  useEffect(() => {
    if (!isDenied) return;
    onStatusChange({ state: 'failed', failure: 'denied' });
    return () => onStatusChange({ state: 'stopped' });
  }, [isDenied, onStatusChange]);

  if (!isActive || !hasPermission) return null;
  return <CameraPreview onStatusChange={onStatusChange} sceneShift={sceneShift} />;
}
