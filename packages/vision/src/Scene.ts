import { detectLines, getInputSize, type DetectionPass } from './detection/detectLines';
import type { Frame } from './frame';
import { isVertical, type OrientedBox } from './geometry';
import type { Lexicon } from './lexicon/Lexicon';
import { cropLine } from './lines/cropLine';
import { findStackedLetters } from './lines/findStackedLetters';
import { LineSet } from './lines/LineSet';
import { planInspection } from './lines/planInspection';
import { planReading } from './lines/planReading';
import { getProminence } from './lines/prominence';
import { isLegible, isWellRead, type ReadingMethod, type TextLine } from './lines/textLine';
import type { Models } from './models';
import { recognizeLine } from './recognition/recognizeLine';
import { extendSpine } from './spines/extendSpine';
import { findBookEdges } from './spines/findBookEdges';
import { findShelfEdges } from './spines/findEdges';
import { isOnSpine, SpineAssembler, type Spine } from './spines/SpineAssembler';
import type { Task } from './task';

const INSPECTION_PRIORITIES = { nearMiss: 0.5, illegibleLine: 0.15 };
/** A line that stays below this confidence both ways round is probably two lines in one box. */
const INSPECTION_CONFIDENCE = 0.8;

/** What is known of the books in view, and the tasks that add to it. Photos and frames share it. */
export class Scene {
  readonly lineSet = new LineSet();
  /** As of the last `assembleSpines`. */
  spines: Spine[] = [];
  private readonly assembler = new SpineAssembler();
  private assembled: { revision: number; lexicon: Lexicon } | undefined;

  constructor(private readonly models: Models) {}

  /** Groups the lines into spines and matches them, which also steers the next tasks. */
  async assembleSpines(frame: Frame, lexicon: Lexicon): Promise<void> {
    if (this.assembled?.revision === this.lineSet.revision && this.assembled.lexicon === lexicon)
      return;
    const shelfEdges = await findShelfEdges(this.models, frame);
    this.spines = this.assembler
      .assemble(this.lineSet, shelfEdges, lexicon)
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

    for (const { isNearMiss, box, lines } of this.spines) {
      if (isNearMiss)
        offerTask(this.createInspectionTask(frame, box, lines, INSPECTION_PRIORITIES.nearMiss));
    }
    for (const line of this.lineSet.lines) {
      const prominence = getProminence(line, frame);
      if (prominence <= threshold) continue;
      const plan = planReading(line, this.lineSet.readsUpwards());
      if (plan && prominence * plan.expectedGain > threshold) {
        offerTask(this.createReadingTask(frame, line, plan, prominence * plan.expectedGain));
      }
      if (
        line.readings.length > 1 &&
        line.interest === 'normal' &&
        !isWellRead(line, INSPECTION_CONFIDENCE)
      ) {
        const priority = prominence * INSPECTION_PRIORITIES.illegibleLine;
        offerTask(this.createInspectionTask(frame, line.box, [line], priority));
      }
    }
    return best;
  }

  /** Returns the line of each detection. */
  async detect(frame: Frame, pass: DetectionPass): Promise<TextLine[]> {
    return this.lineSet.addDetections(await detectLines(this.models, frame, pass), frame);
  }

  createDetectionTask(
    frame: Frame,
    pass: DetectionPass,
    priority: number,
    onDone: (lines: TextLine[]) => void,
  ): Task {
    const { width, height } = getInputSize(pass);
    const run = async () => onDone(await this.detect(frame, pass));
    return { kind: 'detection', pixelCount: width * height, priority, run };
  }

  private createInspectionTask(
    frame: Frame,
    box: OrientedBox,
    lines: TextLine[],
    priority: number,
  ): Task | undefined {
    const [longestLine] = lines;
    if (!longestLine || lines.some((line) => line.isInspected)) return undefined;
    const pass = planInspection(box, isVertical(longestLine.box), frame);
    return this.createDetectionTask(frame, pass, priority, (foundLines) => {
      for (const line of lines) line.isInspected = true;
      for (const line of foundLines) line.isInspected ||= isOnSpine(line.box, box);
    });
  }

  private createReadingTask(
    frame: Frame,
    line: TextLine,
    method: ReadingMethod,
    priority: number,
  ): Task {
    const crop = cropLine(line, method, frame);
    const run = async () => {
      const reading = await recognizeLine(this.models, frame, crop);
      this.lineSet.addReading(line, { ...reading, ...method });
      if (line.readings.length === 1) line.stackedLetters = findStackedLetters(frame, line);
      if (isLegible(reading)) line.edges ??= await findBookEdges(this.models, frame, line.box);
    };
    const pixelCount = crop.cells.length * crop.cellSize.width * crop.cellSize.height;
    return { kind: 'recognition', pixelCount, priority, run };
  }
}
