import type { ScanServices } from '@spinehound/mobile/Services';
import { offlineReader } from '../offline/offlineReader';
import { createCameraView } from './createCameraView';
import { keepScreenAwake } from './keepScreenAwake';
import { loadScanner } from './loadScanner';
import { loadSkia } from './loadSkia';

const VIBRATION_PATTERN_MS = [70, 50, 70];

function openBackCamera(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    // With a height as well, the browser would crop the picture to that aspect ratio.
    video: { facingMode: 'environment', width: { ideal: 1920 } },
  });
}

export function createScanServices(): ScanServices {
  return {
    CameraView: createCameraView(openBackCamera),
    loadScanner,
    loadSkia,
    // Safari and Firefox have no Vibration API.
    vibrate: () => navigator.vibrate?.(VIBRATION_PATTERN_MS),
    keepScreenAwake,
    offlineReader,
  };
}
