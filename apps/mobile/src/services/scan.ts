import type { Point } from '@spinehound/types';
import type { Frame, LiveScanner } from '@spinehound/vision';
import type { ComponentType } from 'react';
import type { SharedValue } from 'react-native-reanimated';

export interface CameraFrame {
  frame: Frame;
  /**
   * The clockwise rotation, a multiple of 90, that aligns the upright frame with the preview. It is
   * not 0 when the phone is held sideways while the interface stays in portrait.
   */
  rotationDegrees: number;
  /** The value of `sceneShift` when the frame was captured. */
  shiftAtCapture: Point;
}

export interface RunningCamera {
  hasTorch: boolean;
  /** 1 when the camera cannot zoom. */
  maxZoom: number;
  /** Resolves with the newest frame. */
  captureFrame(): Promise<CameraFrame>;
  setTorch(isOn: boolean): Promise<void>;
  /** `zoom` is a factor from 1 to `maxZoom`. */
  setZoom(zoom: number): Promise<void>;
}

export type CameraFailure = 'denied' | 'missing' | 'unavailable';

export type CameraStatus =
  | { state: 'stopped' }
  | { state: 'running'; camera: RunningCamera }
  /** `error` is set when the cause is unexpected, and goes to the crash reports. */
  | { state: 'failed'; failure: CameraFailure; error?: Error };

export interface CameraViewProps {
  /** Permission is requested on activation. The camera and its torch are off while false. */
  isActive: boolean;
  /** Must keep its identity between renders: a new function restarts the camera. */
  onStatusChange: (status: CameraStatus) => void;
  /** The camera sets this on every frame, to the shift that `trackShift` has measured. */
  sceneShift: SharedValue<Point>;
}

export type DownloadProgressListener = (fraction: number) => void;

/** Stores the reader's files in a browser. */
export interface OfflineReader {
  sizeBytes: number;
  isSupported(): Promise<boolean>;
  isDownloaded(): Promise<boolean>;
  download(onProgress: DownloadProgressListener): Promise<void>;
}

export interface ScanServices {
  /** Fills its parent with the back camera's preview, centred and cropped. */
  CameraView: ComponentType<CameraViewProps>;
  /** Absent in browsers, where a page cannot open the settings. */
  openCameraSettings?: () => Promise<void>;
  /** The caller disposes of the scanner. Phones bundle the reader, and report no progress. */
  loadScanner: (onProgress: DownloadProgressListener) => Promise<LiveScanner>;
  /** Resolves with whether Skia can draw on this device. Import Skia only after that. */
  loadSkia: () => Promise<boolean>;
  vibrate: () => void;
  /** Returns the function that lets the screen sleep again. */
  keepScreenAwake: () => () => void;
  /** Absent on phones, which bundle the reader. */
  offlineReader?: OfflineReader;
}
