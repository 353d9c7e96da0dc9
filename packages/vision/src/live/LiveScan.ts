import type { TitleMatcher } from '@spinehound/logic';
import type { LiveResult } from '../api';
import { getInputSize } from '../detection/detectLines';
import type { Frame } from '../frame';
import { getCrop } from '../lines/planReading';
import type { Models } from '../models';
import { Scene } from '../Scene';
import { toSpineRead } from '../spines/toSpineRead';
import { DetectionSchedule } from './DetectionSchedule';
import { estimateMotion } from './estimateMotion';
import { followLine } from './followLine';
import type { FrameBudget, Work } from './FrameBudget';
import { HintSelector } from './HintSelector';
import { getCentreShift, moveBox, NO_MOTION, type Motion } from './motion';
import { SpineTracker } from './SpineTracker';
import { createThumbnail, type Thumbnail } from './thumbnail';

interface Task extends Work {
  priority: number;
  run: () => Promise<void>;
}

const MIN_PRIORITY = 0.05;

/** The state of one scan, from the first frame until the camera stops. */
export class LiveScan {
  private readonly scene: Scene;
  private readonly schedule = new DetectionSchedule();
  private readonly tracker = new SpineTracker();
  private readonly hints = new HintSelector();
  private previous: { thumbnail: Thumbnail; timestampMs: number } | undefined;

  constructor(
    private readonly models: Models,
    private readonly budget: FrameBudget,
  ) {
    this.scene = new Scene(models);
  }

  async readFrame(frame: Frame, timestampMs: number, matcher: TitleMatcher): Promise<LiveResult> {
    this.budget.startFrame();
    const thumbnail = await createThumbnail(this.models, frame);
    const motion = this.previous ? this.followScene(this.previous.thumbnail, thumbnail) : NO_MOTION;
    const elapsedSeconds = (timestampMs - (this.previous?.timestampMs ?? timestampMs)) / 1000;
    this.previous = { thumbnail, timestampMs };

    await this.spendBudget(frame);
    const tracks = this.tracker.update(this.scene.assembleSpines(matcher), motion ?? NO_MOTION);

    const shift = getCentreShift(motion ?? NO_MOTION, frame);
    const frameRate = elapsedSeconds > 0 ? 1 / elapsedSeconds : 0;
    const velocity = { x: shift.x * frameRate, y: shift.y * frameRate };
    const { lines } = this.scene.lineSet;
    // A blank wall cannot be followed either, however slowly the camera moves.
    const speed = !motion && lines.length > 0 ? Infinity : Math.hypot(velocity.x, velocity.y);
    return {
      timestampMs,
      spines: tracks.map((track) => ({
        ...toSpineRead(track, frame, 'onDevice'),
        id: track.id,
        match: track.match,
      })),
      velocity,
      hint: this.hints.update({ thumbnail, speed, lines }),
      readCount: this.tracker.getSpineCount(),
    };
  }

  private followScene(earlier: Thumbnail, later: Thumbnail): Motion | null {
    const { lineSet } = this.scene;
    const sceneMotion = estimateMotion(earlier, later);
    lineSet.lines = lineSet.lines.filter((line) => {
      const motion = sceneMotion && followLine(line.box, earlier.fine, later.fine, sceneMotion);
      if (!motion) return false;
      line.box = moveBox(line.box, motion);
      for (const edge of line.edges?.edges ?? []) Object.assign(edge, moveBox(edge, motion));
      return true;
    });
    if (sceneMotion) this.schedule.addMotion(sceneMotion);
    else this.schedule.invalidate();
    return sceneMotion;
  }

  /** The most urgent task always runs, so that a slow device still makes progress. */
  private async spendBudget(frame: Frame): Promise<void> {
    let task = this.findTasks(frame)[0];
    while (task) {
      await this.budget.spend(task, task.run);
      task = this.findTasks(frame).find((candidate) => this.budget.canAfford(candidate));
    }
  }

  private findTasks(frame: Frame): Task[] {
    const tasks = this.schedule.planDetections(frame).map((plan): Task => {
      const { width, height } = getInputSize(plan.pass);
      const run = () => {
        this.schedule.markDone(plan);
        return this.scene.detect(frame, plan.pass);
      };
      return { kind: 'detection', pixelCount: width * height, priority: plan.priority, run };
    });
    const plan = this.scene.findNextReading(frame, MIN_PRIORITY);
    if (plan) {
      const { width, height } = getCrop(plan).size;
      const run = () => this.scene.read(frame, plan);
      tasks.push({ kind: 'recognition', pixelCount: width * height, priority: plan.priority, run });
    }
    return tasks.sort((left, right) => right.priority - left.priority);
  }
}
