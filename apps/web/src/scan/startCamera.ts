import type { RunningCamera } from '@spinehound/mobile/Services';
import { createFrameSource, type FrameSourceOptions } from './createFrameSource';

// From the MediaStream Image Capture specification, which TypeScript's DOM types omit.
declare global {
  interface MediaTrackCapabilities {
    torch?: boolean;
    zoom?: { min: number; max: number };
  }
  interface MediaTrackConstraintSet {
    torch?: boolean;
    zoom?: number;
  }
}

interface CameraOptions extends FrameSourceOptions {
  openStream: () => Promise<MediaStream>;
  onDisconnect: () => void;
}

export async function startCamera(options: CameraOptions): Promise<RunningCamera> {
  const { openStream, video, signal, onDisconnect } = options;
  const stream = await openStream();
  const [track] = stream.getVideoTracks();
  if (!track) throw new Error('The camera stream has no video track.');
  if (signal.aborted) track.stop();
  signal.throwIfAborted();

  track.addEventListener('ended', onDisconnect);
  signal.addEventListener('abort', () => {
    track.stop();
    video.srcObject = null;
  });

  video.srcObject = stream;
  await video.play();
  signal.throwIfAborted();

  // Each call replaces the track's constraints, so the earlier ones are sent again.
  const constraints: MediaTrackConstraintSet = {};
  const updateConstraints = (changes: MediaTrackConstraintSet) =>
    track.applyConstraints({ advanced: [Object.assign(constraints, changes)] });

  // Phones count zoom from 1, and most webcams from 100.
  const { torch = false, zoom = { min: 1, max: 1 } } = track.getCapabilities();
  const zoomUnit = Math.max(1, zoom.min);
  return {
    hasTorch: torch,
    maxZoom: zoom.max / zoomUnit,
    ...createFrameSource(options),
    setTorch: (isOn) => updateConstraints({ torch: isOn }),
    setZoom: (factor) => updateConstraints({ zoom: factor * zoomUnit }),
  };
}
