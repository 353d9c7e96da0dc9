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

/** Builds the recognizer's output for `text`, in which "[ec]" is "c" at `doubt` and "e" otherwise. */
export function createReading(text: string, doubt = 0.2) {
  const steps = text.match(/\[..\]|./g).flatMap((step) => [[...step.replace(/[[\]]/g, '')], ['']]);
  const classes = new Int32Array(steps.length * CANDIDATE_COUNT);
  const scores = new Float32Array(classes.length);
  steps.forEach((characters, index) => {
    classes.set(
      characters.map((character) => CHARACTERS.indexOf(character)),
      index * CANDIDATE_COUNT,
    );
    scores.set(characters.length > 1 ? [1 - doubt, doubt] : [1], index * CANDIDATE_COUNT);
  });
  return {
    ...decodeReading(classes, scores, CHARACTERS),
    direction: 'forward' as const,
    styleIndex: 0,
  };
}
