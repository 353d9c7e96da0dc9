import type { Frame } from '../frame';
import { cropLine } from '../lines/cropLine';
import { crossesBorder } from '../lines/frameBorder';
import type { Models } from '../models';
import { recognizeLine } from '../recognition/recognizeLine';
import type { Scene } from '../Scene';
import { createRecognitionTask, type Task } from '../task';

/** Below an unread title, so that verifying one book does not delay finding another. */
const PRIORITY = 0.15;
/** One changed letter of a title causes more drift than this. */
const MIN_DRIFT = 0.002;
/** In frames: two seconds. */
const VERIFICATION_INTERVAL = 8;
/** A less confident reading comes from blur or glare, and does not disprove the earlier ones. */
const MIN_CONFIDENCE = 0.95;

/** Plans to read matched lines again, because a thumbnail cannot tell "DUNE" from "JUNE". */
export function planVerifications(models: Models, scene: Scene, frame: Frame): Task[] {
  const matchedLines = scene.spines.flatMap(({ match, lines }) => (match ? lines : []));
  return matchedLines.flatMap((line) => {
    const [best] = line.readings;
    const isDue = line.drift >= MIN_DRIFT && line.age >= line.nextVerificationAge;
    if (!best || !isDue || !scene.lineSet.lines.includes(line) || crossesBorder(line.box, frame))
      return [];

    const crop = cropLine(line, best, frame);
    return createRecognitionTask(crop, PRIORITY, async () => {
      line.drift = 0;
      line.nextVerificationAge = line.age + VERIFICATION_INTERVAL;
      const reading = await recognizeLine(models, frame, crop);
      if (
        reading.confidence >= MIN_CONFIDENCE &&
        line.readings.every(({ letters }) => letters !== reading.letters)
      ) {
        scene.lineSet.replaceReadings(line, { ...best, ...reading });
      }
    });
  });
}
