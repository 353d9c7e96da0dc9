import { describe, expect, it } from 'vitest';
import { CANDIDATE_COUNT } from '../src/networks/buildNetwork';
import { interpretSpine } from '../src/lexicon/interpretSpine';
import { Lexicon } from '../src/lexicon/Lexicon';
import { LineSet } from '../src/lines/LineSet';
import { decodeReading } from '../src/recognition/reading';

const CHARACTERS = ['', ...'abcdefghijklmnopqrstuvwxyz '];

/** Builds the recognizer's output for `text`, in which "[ec]" is "e" at 0.8 and "c" at 0.2. */
function createReading(text: string) {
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

/** Interprets a spine whose one line has been read as each of `texts`. */
function interpretLine(texts: string[], titles: string[], author?: string) {
  const lineSet = new LineSet();
  const box = { x: 500, y: 500, length: 400, thickness: 40, angle: 0 };
  const lines = lineSet.addDetections([{ box, score: 1 }], { width: 1000, height: 1000 });
  for (const text of texts) lineSet.addReading(lines[0], createReading(text));
  return interpretSpine(
    lines,
    [],
    new Lexicon(titles.map((title) => ({ id: title, title, author }))),
  );
}

describe('interpretSpine', () => {
  it('resolves a doubtful letter in favour of a wanted title', () => {
    expect(interpretLine(['middlemar[ec]h'], ['Middlemarch']).phrases).toEqual(['middlemarch']);
  });

  it('keeps a letter that the model is sure of', () => {
    expect(interpretLine(['middlemareh'], ['Middlemarch']).phrases).toEqual(['middlemareh']);
  });

  it('does not overrule the model for a short title', () => {
    expect(interpretLine(['dun[ke]'], ['Dune']).match).toBeNull();
  });

  it('overrules the model for a short title beside its author', () => {
    expect(interpretLine(['dun[fe] herbert'], ['Dune'], 'Frank Herbert').match?.title).toBe('Dune');
  });

  it('does not change a numeral', () => {
    expect(
      interpretLine(['richard i[vi] shakespeare'], ['Richard II'], 'Shakespeare').match,
    ).toBeNull();
  });

  it('pools the words of several readings', () => {
    expect(
      interpretLine(['dark m[xy][xy][tf]ter', 'd[xy][xy][kh] matter'], ['Dark Matter']).match
        ?.title,
    ).toBe('Dark Matter');
  });

  it('does not count one word twice because it was read twice', () => {
    expect(interpretLine(['grayson', 'grayson'], ['Grayson Grayson']).match).toBeNull();
  });

  it('prefers a longer title that contains the plain match', () => {
    expect(interpretLine(['dune m[fe]ssi[ra]h'], ['Dune', 'Dune Messiah']).match?.title).toBe(
      'Dune Messiah',
    );
  });

  it('reports a near miss for part of a title', () => {
    expect(interpretLine(['the remains of'], ['The Remains of the Day']).isNearMiss).toBe(true);
  });

  it('reports no near miss for an unrelated spine', () => {
    expect(interpretLine(['italian cooking'], ['The Remains of the Day']).isNearMiss).toBe(false);
  });
});
