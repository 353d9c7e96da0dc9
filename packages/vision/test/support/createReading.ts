import type { Frame } from '../../src';
import { CANDIDATE_COUNT } from '../../src/networks/buildNetwork';
import { decodeReading } from '../../src/recognition/reading';

export const BLANK_FRAME: Frame = {
  pixels: new Uint8Array(4 * 1000 * 1000),
  width: 1000,
  height: 1000,
  channelOrder: 'RGBA',
};

const CHARACTERS = ['', ...'abcdefghijklmnopqrstuvwxyz '];

/** Builds the recognizer's output for `text`, in which "[ec]" is "e" at 0.8 and "c" at 0.2. */
export function createReading(text: string) {
  const steps = text.match(/\[..\]|./g).flatMap((step) => [[...step.replace(/[[\]]/g, '')], ['']]);
  const classes = new Int32Array(steps.length * CANDIDATE_COUNT);
  const scores = new Float32Array(classes.length);
  steps.forEach((characters, index) => {
    classes.set(
      characters.map((character) => CHARACTERS.indexOf(character)),
      index * CANDIDATE_COUNT,
    );
    scores.set(characters.length > 1 ? [0.8, 0.2] : [1], index * CANDIDATE_COUNT);
  });
  return {
    ...decodeReading(classes, scores, CHARACTERS),
    direction: 'forward' as const,
    styleIndex: 0,
  };
}
