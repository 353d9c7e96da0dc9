import type { TitleMatch, WantedTitle } from '@spinehound/logic';
import type { SpineRead } from '@spinehound/types';
import type { Frame } from './frame';

/** Reads one image at full effort, and keeps no state between images. */
export interface SpineReader {
  /** `titles` direct re-reading, and settle letters that the model itself finds doubtful. */
  read(frame: Frame, titles?: readonly WantedTitle[]): Promise<SpineRead[]>;
  dispose(): Promise<void>;
}

export interface TrackedSpine extends SpineRead {
  /** Stable while the book stays in view. */
  id: number;
  /** Set once the title has matched in two consecutive frames. */
  match: TitleMatch | null;
}

export type ScanHint = 'move-closer' | 'slow-down' | 'too-dark';

export interface LiveScanResult {
  spines: TrackedSpine[];
  hint: ScanHint | null;
  /** How many spines this scan has read so far. */
  readCount: number;
}

/** Arguments and results are structured-cloneable, so a scanner can run in a worker. */
export interface LiveScanner {
  setTitles(titles: readonly WantedTitle[]): Promise<void>;
  /**
   * Reads a frame captured at `timestampMs` on any monotonic clock. Never queue frames: await the
   * result, then push the newest one, on average every `FRAME_INTERVAL_MS`.
   * The pixels are not kept.
   */
  push(frame: Frame, timestampMs: number): Promise<LiveScanResult>;
  /** Starts a new scan with the same titles and models. */
  reset(): Promise<void>;
  dispose(): Promise<void>;
}

export const FRAME_INTERVAL_MS = 250;
