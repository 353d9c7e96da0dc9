import type { DetectionPass } from '../detection/detectLines';
import { getBandRegion, type Interval, type Size } from '../geometry';
import { composeMotions, getCentreShift, getViewChange, NO_MOTION, type Motion } from './motion';

interface PassKind {
  /** The detector's resolution, as the pixel count of a whole frame. */
  resolution: number;
  isRotated: boolean;
  /** The fraction of the frame that is searched, across the text or at the front of a sweep. */
  band: Interval | 'leading';
  /** On the scale of `Task.priority`. */
  priority: number;
  /** The fraction of the view that must change before the pass has that priority again. */
  interval: number;
}

/** What has happened to the view since a kind of pass last ran. */
interface PassState {
  kind: PassKind;
  motion: Motion;
  /** Change that motion does not explain, as a fraction of the view. */
  otherChange: number;
}

interface DetectionPlan {
  pass: DetectionPass;
  priority: number;
  markDone: () => void;
}

const COARSE = 640 * 352;
const FINE = 960 * 544;
const WHOLE = { start: 0, end: 1 };
/** Fine passes come in overlapping halves, so that each fits in one frame of a slow device. */
const HALVES = [
  { start: 0, end: 0.56 },
  { start: 0.44, end: 1 },
];
const PASS_KINDS: PassKind[] = [
  { resolution: COARSE, isRotated: true, band: WHOLE, priority: 0.7, interval: 0.35 },
  { resolution: COARSE, isRotated: false, band: WHOLE, priority: 0.35, interval: 0.25 },
  { resolution: FINE, isRotated: true, band: 'leading', priority: 0.9, interval: 0.06 },
  { resolution: FINE, isRotated: false, band: 'leading', priority: 0.3, interval: 0.15 },
  ...HALVES.flatMap((band) => [
    { resolution: FINE, isRotated: true, band, priority: 0.25, interval: 0.6 },
    { resolution: FINE, isRotated: false, band, priority: 0.15, interval: 0.6 },
  ]),
];
/** An overdue pass gains priority up to this factor, so that unread lines cannot starve it. */
const MAX_URGENCY = 2;
/** A hand shakes the view by less than this. */
const MIN_VIEW_CHANGE = 0.05;
/** The leading band reaches this far back into known view, to hold the lines that were cut. */
const LEADING_OVERLAP = 0.2;
/** A local change, such as a book put on the shelf, counts as this fraction of the view. */
const LOCAL_CHANGE = 0.1;

/** Alternates the detector's directions and scales, and repeats each as the view changes. */
export class DetectionSchedule {
  private states = createInitialStates();

  reset(): void {
    this.states = createInitialStates();
  }

  addMotion(motion: Motion): void {
    for (const state of this.states) state.motion = composeMotions(state.motion, motion);
  }

  addChange(): void {
    for (const state of this.states) state.otherChange += LOCAL_CHANGE;
  }

  /** Returns the passes whose view has changed, most urgent first. */
  planDetections(frame: Size): DetectionPlan[] {
    return this.states
      .flatMap((state) => planDetection(state, frame) ?? [])
      .sort((left, right) => right.priority - left.priority);
  }
}

function createInitialStates(): PassState[] {
  return PASS_KINDS.map((kind) => ({ kind, motion: NO_MOTION, otherChange: kind.interval }));
}

function planDetection(state: PassState, frame: Size): DetectionPlan | null {
  const { resolution, isRotated, band, priority, interval } = state.kind;
  const sweep = getCentreShift(state.motion, frame).x;
  const change =
    band === 'leading' ? Math.abs(sweep) : getViewChange(state.motion, frame) + state.otherChange;
  if (change < MIN_VIEW_CHANGE) return null;

  const region =
    band === 'leading'
      ? getBandRegion(frame, 'x', getLeadingBand(sweep))
      : getBandRegion(frame, isRotated ? 'x' : 'y', band);
  return {
    pass: { region, scale: Math.sqrt(resolution / (frame.width * frame.height)), isRotated },
    priority: priority * Math.min(change / interval, MAX_URGENCY),
    markDone: () => Object.assign(state, { motion: NO_MOTION, otherChange: 0 }),
  };
}

/** When the books move left, new ones enter on the right. */
function getLeadingBand(sweep: number): Interval {
  const fraction = Math.min(0.5, Math.abs(sweep) + LEADING_OVERLAP);
  return sweep < 0 ? { start: 1 - fraction, end: 1 } : { start: 0, end: fraction };
}
