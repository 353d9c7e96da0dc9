import {
  detectLines,
  detectLinesInArea,
  getInputSize,
  type DetectionPass,
} from './detection/detectLines';
import type { Frame } from './frame';
import type { OrientedBox } from './geometry';
import type { Lexicon } from './lexicon/Lexicon';
import { cropLine } from './lines/cropLine';
import { findStackedLetters } from './lines/findStackedLetters';
import { LineSet } from './lines/LineSet';
import { isGarbled, planInspection, toLoneSpine } from './lines/planInspection';
import { planReading } from './lines/planReading';
import { getProminence } from './lines/prominence';
import { isLegible, type ReadingMethod, type TextLine } from './lines/textLine';
import type { Models } from './models';
import { recognizeLine } from './recognition/recognizeLine';
import { extendSpine } from './spines/extendSpine';
import { findBookEdges } from './spines/findBookEdges';
import { findShelfEdges } from './spines/findEdges';
import { isOnSpine, SpineAssembler, type Spine } from './spines/SpineAssembler';
import { splitAtBookEdges } from './spines/splitAtBookEdges';
import { createRecognitionTask, type Task } from './task';

/** Below a large unread line, and above small print. */
const INSPECTION_PRIORITY = 0.5;
/** What inspecting a garbled line is likely to add, relative to its first reading. */
const GARBLED_INSPECTION_GAIN = 0.4;

/** What is known of the books in view, and the tasks that add to it. Photos and frames share it. */
export class Scene {
  readonly lineSet = new LineSet();
  /** As of the last `assembleSpines`. */
  spines: Spine[] = [];
  private readonly assembler = new SpineAssembler();
  private readonly shelfEdges = new WeakMap<Frame, OrientedBox[]>();
  private assembled: { revision: number; lexicon: Lexicon } | undefined;

  constructor(private readonly models: Models) {}

  /** Groups the lines into spines and matches them, which also steers the next tasks. */
  async assembleSpines(frame: Frame, lexicon: Lexicon): Promise<void> {
    if (this.assembled?.revision === this.lineSet.revision && this.assembled.lexicon === lexicon)
      return;
    const shelfEdges = this.shelfEdges.get(frame) ?? (await findShelfEdges(this.models, frame));
    this.shelfEdges.set(frame, shelfEdges);
    this.spines = this.assembler
      .assemble(this.lineSet, shelfEdges, lexicon)
      .filter(({ phrases }) => phrases.length > 0)
      .map((spine) => ({ ...spine, box: extendSpine(frame, spine.box) }));
    this.assembled = { revision: this.lineSet.revision, lexicon };
  }

  /** Returns the most promising reading or inspection above `minPriority` that `isAllowed`. */
  findTask(
    frame: Frame,
    minPriority: number,
    isAllowed: (task: Task) => boolean = () => true,
  ): Task | undefined {
    let best: Task | undefined;
    let threshold = minPriority;
    const offerTask = (task: Task | undefined) => {
      if (!task || task.priority <= threshold || !isAllowed(task)) return;
      best = task;
      threshold = task.priority;
    };

    for (const spine of this.spines) {
      if (spine.isNearMiss && INSPECTION_PRIORITY > threshold)
        offerTask(this.createInspectionTask(frame, spine, INSPECTION_PRIORITY));
    }
    for (const line of this.lineSet.lines) {
      if (line.maxPriority <= threshold) continue;
      const prominence = getProminence(line, frame);
      const plan = planReading(line, this.lineSet.readsUpwards());
      const readingPriority = prominence * (plan?.expectedGain ?? 0);
      const inspectionPriority = isGarbled(line) ? prominence * GARBLED_INSPECTION_GAIN : 0;
      line.maxPriority = Math.max(readingPriority, inspectionPriority);
      if (inspectionPriority > threshold) {
        const spine = this.spines.find(({ lines }) => lines.includes(line)) ?? toLoneSpine(line);
        if (!spine.match) offerTask(this.createInspectionTask(frame, spine, inspectionPriority));
      }
      if (plan && readingPriority > threshold)
        offerTask(this.createReadingTask(frame, line, plan, readingPriority));
    }
    return best;
  }

  async detect(frame: Frame, pass: DetectionPass): Promise<void> {
    this.lineSet.addDetections(await detectLines(this.models, frame, pass), frame);
  }

  createDetectionTask(
    frame: Frame,
    pass: DetectionPass,
    priority: number,
    onDone: () => void,
  ): Task {
    const { width, height } = getInputSize(pass);
    const run = () => this.detect(frame, pass).then(onDone);
    return { kind: 'detection', pixelCount: width * height, priority, run };
  }

  private createInspectionTask(frame: Frame, spine: Spine, priority: number): Task | undefined {
    const plan = planInspection(spine, frame);
    if (!plan) return undefined;
    const { area, inputSize, guesses, expectedGain, count } = plan;
    const run = async () => {
      const detections = await detectLinesInArea(this.models, frame, area, inputSize);
      const foundLines = this.lineSet
        .addDetections(detections, frame)
        .filter(({ box }) => isOnSpine(box, spine.box));
      const guessedLines = this.lineSet.addDetections(guesses, frame, true);
      for (const line of [...spine.lines, ...foundLines, ...guessedLines])
        line.inspectionCount = Math.max(line.inspectionCount, count);
    };
    const pixelCount = inputSize.width * inputSize.height;
    return { kind: 'detection', pixelCount, priority: priority * expectedGain, run };
  }

  private createReadingTask(
    frame: Frame,
    line: TextLine,
    method: ReadingMethod,
    priority: number,
  ): Task {
    const crop = cropLine(line, method, frame);
    return createRecognitionTask(crop, priority, async () => {
      const reading = { ...(await recognizeLine(this.models, frame, crop)), ...method };
      if (isLegible(reading)) line.edges ??= await findBookEdges(this.models, frame, line.box);
      const parts = line.readings.length === 0 ? splitAtBookEdges(line, reading) : [];
      if (parts.length > 1) {
        // The line stays, unread, so that detecting it again does not add it again.
        line.novelty = 0;
        this.lineSet.addDetections(
          parts.map((box) => ({ box, score: line.detectionScore })),
          frame,
        );
        return;
      }
      this.lineSet.addReading(line, reading);
      if (line.readings.length === 1) line.stackedLetters = findStackedLetters(frame, line);
    });
  }
}
