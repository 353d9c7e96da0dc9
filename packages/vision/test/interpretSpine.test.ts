import { describe, expect, it } from 'vitest';
import { interpretSpine } from '../src/lexicon/interpretSpine';
import { Lexicon } from '../src/lexicon/Lexicon';
import { LineSet } from '../src/lines/LineSet';
import { BLANK_FRAME, createReading } from './support/createReading';

/** Interprets a spine whose one line has been read as each of `texts`. */
function interpretLine(texts: string[], titles: string[], author?: string, doubt?: number) {
  const lineSet = new LineSet();
  const box = { x: 500, y: 500, length: 400, thickness: 40, angle: 0 };
  const lines = lineSet.addDetections([{ box, score: 1 }], BLANK_FRAME);
  for (const text of texts) lineSet.addReading(lines[0], createReading(text, doubt));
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

  it('keeps a letter that the model finds a hundred times likelier', () => {
    const { match } = interpretLine(['the history of [rh]ome'], ['The History of Home'], '', 0.01);

    expect(match).toBeNull();
  });

  it('does not overrule the model for a short title', () => {
    expect(interpretLine(['dun[ke]'], ['Dune']).match).toBeNull();
  });

  it('overrules the model for a short title beside its author', () => {
    expect(interpretLine(['dun[fe] herbert'], ['Dune'], 'Frank Herbert').match?.title).toBe('Dune');
  });

  it('does not spell a word of which the model chose few letters', () => {
    expect(
      interpretLine(['[xb][yl][zi]nk malcolm gladwell'], ['Blink'], 'Malcolm Gladwell').match,
    ).toBeNull();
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
    expect(interpretLine(['the remains of'], ['The Remains of the Day']).nearMissBookIds).toEqual([
      'The Remains of the Day',
    ]);
  });

  it('reports no near miss for an unrelated spine', () => {
    expect(interpretLine(['italian cooking'], ['The Remains of the Day']).nearMissBookIds).toEqual(
      [],
    );
  });
});
