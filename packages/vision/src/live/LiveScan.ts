import type { LiveScanResult } from '../api';
import type { Frame } from '../frame';
import type { Lexicon } from '../lexicon/Lexicon';
import { isWellRead } from '../lines/textLine';
import type { Models } from '../models';
import { Scene } from '../Scene';
import { toSpineRead } from '../spines/toSpineRead';
import { getCost, type Task } from '../task';
import { DetectionSchedule } from './DetectionSchedule';
import { estimateMotion } from './estimateMotion';
import { followScene } from './followScene';
import type { FrameBudget } from './FrameBudget';
import { HintSelector } from './HintSelector';
import { getCentreShift, NO_MOTION, type Motion } from './motion';
import { SpineTracker } from './SpineTracker';
import { createThumbnail, type Thumbnail } from './thumbnail';
import { planVerifications } from './verifyMatches';

/** Once no task is above this, all is read, and a still image costs only its thumbnail. */
const MIN_PRIORITY = 0.06;
/** Readings above this go before any detection pass while there is reading credit. */
const PROMISING_PRIORITY = 0.4;
/** When sharpness rises by this factor, what was read badly is read again. */
const FOCUS_GAIN = 1.25;
/** Noise and perspective change less of the view than this. */
const MAX_CHANGED_FRACTION = 0.03;

/** The state of one scan, from the first frame until the camera stops. */
export class LiveScan {
  private readonly scene: Scene;
  private readonly schedule = new DetectionSchedule();
  private readonly tracker = new SpineTracker();
  private readonly hints = new HintSelector();
  private previous: { thumbnail: Thumbnail; timestampMs: number } | undefined;
  private lowestSharpness = Infinity;
  /** The cost of the last detection pass is reserved for reading, so a slow device does both. */
  private readingCredit = 0;

  constructor(
    private readonly models: Models,
    private readonly budget: FrameBudget,
  ) {
    this.scene = new Scene(models);
  }

  async readFrame(frame: Frame, timestampMs: number, lexicon: Lexicon): Promise<LiveScanResult> {
    this.budget.startFrame();
    const thumbnail = await createThumbnail(this.models, frame);
    const motion = this.previous
      ? await this.followCamera(this.previous.thumbnail, thumbnail)
      : NO_MOTION;
    const elapsedMs = timestampMs - (this.previous?.timestampMs ?? timestampMs);
    this.previous = { thumbnail, timestampMs };

    await this.spendBudget(frame);
    await this.scene.assembleSpines(frame, lexicon);
    this.tracker.retainMatches(lexicon.bookIds);
    const tracks = this.tracker.update(this.scene.spines, motion ?? NO_MOTION);

    const shift = getCentreShift(motion ?? NO_MOTION, frame);
    const { lines } = this.scene.lineSet;
    // A bare wall cannot be followed either, however slowly the camera moves.
    const speed =
      !motion && lines.length > 0
        ? Infinity
        : (1000 * Math.hypot(shift.x, shift.y)) / Math.max(1, elapsedMs);
    return {
      spines: tracks.map((track) => ({
        ...toSpineRead(track, frame, 'onDevice'),
        id: track.id,
        match: track.match,
      })),
      hint: this.hints.update({ thumbnail, speed, lines }),
      readCount: this.tracker.getSpineCount(),
    };
  }

  /** Returns null when the later frame shows another scene. */
  private async followCamera(earlier: Thumbnail, later: Thumbnail): Promise<Motion | null> {
    const { lineSet } = this.scene;
    const alignment = await estimateMotion(this.models, earlier, later);
    if (!alignment) {
      lineSet.retainLines(() => false);
      this.restartDetection();
      return null;
    }

    const hasRevealedText = followScene(this.scene, earlier, later, alignment.motion);
    this.schedule.addMotion(alignment.motion);
    this.lowestSharpness = Math.min(this.lowestSharpness, earlier.sharpness);
    if (later.sharpness > FOCUS_GAIN * this.lowestSharpness) {
      lineSet.retainLines((line) => line.matchState === 'matched' || isWellRead(line));
      this.restartDetection();
    } else if (hasRevealedText || alignment.changedFraction > MAX_CHANGED_FRACTION) {
      this.schedule.addChange();
    }
    return alignment.motion;
  }

  private restartDetection(): void {
    this.schedule.reset();
    this.lowestSharpness = Infinity;
  }

  private async spendBudget(frame: Frame): Promise<void> {
    const passes = this.schedule
      .planDetections(frame)
      .map(({ pass, priority, markDone }) =>
        this.scene.createDetectionTask(frame, pass, priority, markDone),
      );
    let queue = [...passes, ...planVerifications(this.models, this.scene, frame)]
      .filter(({ priority }) => priority > MIN_PRIORITY)
      .sort((left, right) => right.priority - left.priority);
    const findTask = (isAllowed: (task: Task) => boolean) => {
      const queued = queue.find(isAllowed);
      const maxThreshold = this.readingCredit > 0 ? PROMISING_PRIORITY : Infinity;
      const threshold = Math.min(queued?.priority ?? MIN_PRIORITY, maxThreshold);
      return this.scene.findTask(frame, threshold, isAllowed) ?? queued;
    };

    // The most urgent task always runs, so that a slow device still makes progress.
    let task = findTask(() => true);
    while (task) {
      await this.budget.spend(task);
      this.readingCredit = passes.includes(task)
        ? getCost(task)
        : this.readingCredit - getCost(task);
      queue = queue.filter((queued) => queued !== task);
      task = findTask((candidate) => this.budget.canAfford(candidate));
    }
  }
}
