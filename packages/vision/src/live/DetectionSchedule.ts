import type { DetectionPass } from '../detection/detectLines';
import type { Size } from '../geometry';
import { composeMotions, getViewChange, NO_MOTION, type Motion } from './motion';

interface PassKind {
  pixelCount: number;
  isRotated: boolean;
  /** On the scale of `ReadingPlan.priority`. */
  priority: number;
  /** The share of the view that must change before the pass runs again. */
  interval: number;
}

export interface DetectionPlan {
  kind: PassKind;
  pass: DetectionPass;
  priority: number;
}

const PASS_KINDS: PassKind[] = [
  { pixelCount: 640 * 352, isRotated: true, priority: 0.9, interval: 0.05 },
  { pixelCount: 640 * 352, isRotated: false, priority: 0.35, interval: 0.2 },
  { pixelCount: 960 * 544, isRotated: true, priority: 0.25, interval: 0.2 },
  { pixelCount: 960 * 544, isRotated: false, priority: 0.1, interval: 0.3 },
];
/** An overdue pass gains priority up to this factor, so that a backlog of lines cannot starve it. */
const MAX_URGENCY = 2;

/** Alternates the detector's directions and scales, and repeats each as the view changes. */
export class DetectionSchedule {
  private readonly motionSinceRun = new Map<PassKind, Motion>();

  addMotion(motion: Motion): void {
    for (const [kind, total] of this.motionSinceRun) {
      this.motionSinceRun.set(kind, composeMotions(total, motion));
    }
  }

  /** Makes every pass due, because the picture has changed in a way that motion does not explain. */
  invalidate(): void {
    this.motionSinceRun.clear();
  }

  markDone({ kind }: DetectionPlan): void {
    this.motionSinceRun.set(kind, NO_MOTION);
  }

  /** Returns the passes that are due, most urgent first. */
  planDetections(frame: Size): DetectionPlan[] {
    const region = { left: 0, top: 0, right: frame.width, bottom: frame.height };
    return PASS_KINDS.flatMap((kind) => {
      const motion = this.motionSinceRun.get(kind);
      const urgency = motion ? getViewChange(motion, frame) / kind.interval : 1;
      if (urgency < 1) return [];
      const scale = Math.sqrt(kind.pixelCount / (frame.width * frame.height));
      const pass = { region, scale, isRotated: kind.isRotated };
      return [{ kind, pass, priority: kind.priority * Math.min(urgency, MAX_URGENCY) }];
    }).sort((left, right) => right.priority - left.priority);
  }
}
