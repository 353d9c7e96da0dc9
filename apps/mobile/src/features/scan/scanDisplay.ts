import type { TrackedSpine } from '@spinehound/vision';
import type { StoreApi } from 'zustand';
import type { FrameResult } from './runScanLoop';

/** In frame widths and heights. Smaller corrections are sensor noise. */
const MIN_CORNER_CHANGE = 0.004;

type Overlay = Omit<FrameResult, 'hint' | 'readCount'>;

/** What the screen shows of the latest frame. */
export interface ScanDisplay extends Pick<FrameResult, 'hint' | 'readCount'> {
  overlay: Overlay;
}

/** A store, so that a frame renders only the components whose part changed. Null until a result. */
export type ScanDisplayStore = StoreApi<ScanDisplay | null>;

function hasSameLabel({ match: shown }: TrackedSpine, { match: next }: TrackedSpine): boolean {
  return shown?.title === next?.title && shown?.doubtful === next?.doubtful;
}

function isSameOverlay(shown: Overlay, next: Overlay): boolean {
  const hasSameLayout =
    shown.frameSize.width === next.frameSize.width &&
    shown.frameSize.height === next.frameSize.height &&
    shown.rotationDegrees === next.rotationDegrees;
  if (!hasSameLayout || shown.spines.length !== next.spines.length) return false;

  // The shown boxes have followed the scene by this much already.
  const shiftX = next.shiftAtCapture.x - shown.shiftAtCapture.x;
  const shiftY = next.shiftAtCapture.y - shown.shiftAtCapture.y;
  return next.spines.every((nextSpine) => {
    const shownSpine = shown.spines.find(({ id }) => id === nextSpine.id);
    if (!shownSpine || !hasSameLabel(shownSpine, nextSpine)) return false;
    return shownSpine.corners.every(({ x, y }, index) => {
      const nextCorner = nextSpine.corners[index]!;
      return Math.hypot(x + shiftX - nextCorner.x, y + shiftY - nextCorner.y) < MIN_CORNER_CHANGE;
    });
  });
}

/** Keeps the shown overlay when `result` would look the same, so a still picture is not redrawn. */
export function updateScanDisplay(shown: ScanDisplay | null, result: FrameResult): ScanDisplay {
  const { hint, readCount, ...overlay } = result;
  const isUnchanged = shown !== null && isSameOverlay(shown.overlay, overlay);
  return { hint, readCount, overlay: isUnchanged ? shown.overlay : overlay };
}
