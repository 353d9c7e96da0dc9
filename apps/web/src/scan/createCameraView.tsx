import type { CameraFailure, CameraViewProps } from '@spinehound/mobile/Services';
import { useEffect, useRef, type ComponentType, type CSSProperties } from 'react';
import { startCamera } from './startCamera';

const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

function classifyFailure(error: unknown): CameraFailure {
  if (!(error instanceof DOMException)) return 'unavailable';
  if (error.name === 'NotAllowedError') return 'denied';
  return error.name === 'NotFoundError' ? 'missing' : 'unavailable';
}

export function createCameraView(
  openStream: () => Promise<MediaStream>,
): ComponentType<CameraViewProps> {
  return function CameraView({ isActive, onStatusChange, sceneShift }) {
    const videoRef = useRef<HTMLVideoElement>(null);

    useEffect(() => {
      const video = videoRef.current;
      if (!isActive || !video) return;
      const controller = new AbortController();
      const { signal } = controller;

      function reportFailure(failure: CameraFailure) {
        if (signal.aborted) return;
        controller.abort();
        onStatusChange({ state: 'failed', failure });
      }

      startCamera({
        openStream,
        video,
        signal,
        onShift: (shift) => sceneShift.set(shift),
        onDisconnect: () => reportFailure('unavailable'),
      })
        .then((camera) => onStatusChange({ state: 'running', camera }))
        .catch((error: unknown) => reportFailure(classifyFailure(error)));

      return () => {
        controller.abort();
        onStatusChange({ state: 'stopped' });
      };
    }, [isActive, onStatusChange, sceneShift]);

    return (
      <video
        ref={videoRef}
        aria-hidden
        muted
        playsInline
        disablePictureInPicture
        style={VIDEO_STYLE}
      />
    );
  };
}
