import type { ScanHint } from '../api';
import type { TextLine } from '../lines/textLine';
import type { Thumbnail } from './thumbnail';

interface ViewConditions {
  thumbnail: Thumbnail;
  /** In frames' widths per second. Infinite when the scene could not be followed. */
  speed: number;
  lines: TextLine[];
}

/** A camera at its longest exposure that still shows nothing brighter than this needs the torch. */
const MIN_HIGHLIGHT = 45;
/** Any faster, and a book leaves the view before it has been read and confirmed. */
const MAX_SPEED = 0.9;
/** As a fraction of the frame's long side. The live detector misses most thinner lines. */
const MIN_LINE_THICKNESS = 0.012;
/** Even close up most lines are small print, so only a lack of large ones shows distance. */
const MIN_LARGE_FRACTION = 0.25;
/** A hint appears or disappears after this many frames in a row, so that it does not flicker. */
const STABLE_FRAME_COUNT = 3;

export class HintSelector {
  private shownHint: ScanHint | null = null;
  private latestHint: ScanHint | null = null;
  private frameCount = 0;

  update(conditions: ViewConditions): ScanHint | null {
    const hint = findHint(conditions);
    this.frameCount = hint === this.latestHint ? this.frameCount + 1 : 1;
    this.latestHint = hint;
    if (this.frameCount >= STABLE_FRAME_COUNT) this.shownHint = hint;
    return this.shownHint;
  }
}

function findHint({ thumbnail, speed, lines }: ViewConditions): ScanHint | null {
  if (thumbnail.highlight < MIN_HIGHLIGHT) return 'too-dark';
  if (speed > MAX_SPEED) return 'slow-down';
  const { width, height } = thumbnail.frameSize;
  const minThickness = MIN_LINE_THICKNESS * Math.max(width, height);
  const largeCount = lines.filter(({ box }) => box.thickness >= minThickness).length;
  return !thumbnail.isBlank && largeCount <= MIN_LARGE_FRACTION * lines.length
    ? 'move-closer'
    : null;
}
