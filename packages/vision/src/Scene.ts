import type { TitleMatch, TitleMatcher } from '@spinehound/logic';
import { detectLines, type DetectionPass } from './detection/detectLines';
import type { Frame } from './frame';
import type { Size } from './geometry';
import { LineSet } from './lines/LineSet';
import { getCrop, planReading, readsUpwards, type ReadingPlan } from './lines/planReading';
import { isLegible, type TextLine } from './lines/textLine';
import type { Models } from './models';
import { recognizeLine } from './recognition/recognizeLine';
import { findBookEdges } from './spines/findBookEdges';
import { findPhrases } from './spines/findPhrases';
import { groupLines } from './spines/groupLines';
import type { SpineText } from './spines/toSpineRead';

export interface Spine extends SpineText {
  match: TitleMatch | null;
}

/** What is known of the books in view, and the stages that add to it. Photos and frames share it. */
export class Scene {
  readonly lineSet = new LineSet();
  private nearMissLines = new Set<TextLine>();

  constructor(private readonly models: Models) {}

  async detect(frame: Frame, pass: DetectionPass): Promise<void> {
    this.lineSet.addDetections(await detectLines(this.models, frame, pass), frame);
  }

  /** Returns the readings that are worth making, most promising first. */
  planReadings({ width, height }: Size, minPriority: number): ReadingPlan[] {
    const { lines } = this.lineSet;
    const longSide = Math.max(width, height);
    const prefersUpwards = readsUpwards(lines);
    return lines
      .flatMap((line) => {
        const isNearMiss = this.nearMissLines.has(line);
        const plan = planReading(line, { longSide, prefersUpwards, isNearMiss });
        return plan && plan.priority >= minPriority ? [plan] : [];
      })
      .sort((left, right) => right.priority - left.priority);
  }

  findNextReading(frame: Size, minPriority: number): ReadingPlan | undefined {
    return this.planReadings(frame, minPriority).find(
      ({ line }) => !this.lineSet.isExplained(line),
    );
  }

  async read(frame: Frame, plan: ReadingPlan): Promise<void> {
    const { line, isFlipped, styleIndex } = plan;
    const reading = await recognizeLine(this.models, frame, getCrop(plan));
    line.readings.push({ ...reading, isFlipped, styleIndex });
    line.readings.sort((left, right) => right.evidence - left.evidence);
    if (isLegible(reading)) line.edges ??= await findBookEdges(this.models, frame, line.box);
  }

  assembleSpines(matcher: TitleMatcher): Spine[] {
    return groupLines(this.lineSet.selectLines()).map(({ lines, box }) => {
      const phrases = findPhrases(lines).map((phrase) =>
        phrase.map((line) => line.readings[0]?.text).join(' '),
      );
      return { box, phrases, match: matcher.matchSpine(phrases) };
    });
  }
}
