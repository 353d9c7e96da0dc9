import { describe, expect, it } from 'vitest';
import { Lexicon } from '../src/lexicon/Lexicon';
import { LineSet } from '../src/lines/LineSet';
import { planReading } from '../src/lines/planReading';
import { SpineAssembler } from '../src/spines/SpineAssembler';
import { BLANK_FRAME, createReading } from './support/createReading';

const LINE = { x: 500, y: 500, length: 400, thickness: 40, angle: 0 };
const WHITE = [255, 255, 255];

/** Adds horizontal lines. `edgeY` is a strong edge that all of them see. */
function createLineSet(specifications, edgeY?: number) {
  const lineSet = new LineSet();
  for (const { text, direction = 'forward', background, ...box } of specifications) {
    const [line] = lineSet.addDetections([{ box: { ...LINE, ...box }, score: 1 }], BLANK_FRAME);
    const edges = edgeY ? [{ ...LINE, y: edgeY, thickness: 0, strength: 1 }] : [];
    line.edges = { isCrosswise: false, edges };
    line.background = background ?? line.background;
    if (text) lineSet.addReading(line, { ...createReading(text), direction });
  }
  return lineSet;
}

function assembleSpines(lineSet: LineSet, titles: string[]) {
  const lexicon = new Lexicon(titles.map((title) => ({ id: title, title })));
  return new SpineAssembler().assemble(lineSet, [], lexicon);
}

describe('two lines with an edge between them', () => {
  const findTitles = (secondLine) => {
    const lines = [{ text: 'the geometry of' }, { text: 'fair division', y: 545, ...secondLine }];
    const spines = assembleSpines(createLineSet(lines, 522), ['The Geometry of Fair Division']);
    return spines.map(({ match }) => match?.title);
  };

  it('are joined when they are set together and complete a title', () => {
    expect(findTitles({})).toEqual(['The Geometry of Fair Division']);
  });

  it('stay apart when they say more than the title', () => {
    expect(findTitles({ text: 'fair division of labour' })).toEqual([undefined, undefined]);
  });

  it('stay apart on two colours', () => {
    expect(findTitles({ background: WHITE })).toEqual([undefined, undefined]);
  });

  it('stay apart across two margins', () => {
    expect(findTitles({ y: 565 })).toEqual([undefined, undefined]);
  });
});

describe('an unread line', () => {
  it('keeps the novelty that overlapping fragments leave', () => {
    const fragments = [
      { text: 'daily life', x: 400, length: 200 },
      { text: 'daily life in', x: 430, length: 260 },
    ];

    expect(createLineSet([...fragments, {}]).lines[2].novelty).toBeCloseTo(0.35);
  });

  it('is not skipped for a match on the next book', () => {
    const lineSet = createLineSet([
      { text: 'classic italian cooking', x: 300 },
      { x: 620, length: 160, background: WHITE },
    ]);
    assembleSpines(lineSet, ['Classic Italian Cooking']);

    expect(lineSet.lines.map(({ matchState }) => matchState)).toEqual(['matched', 'normal']);
  });

  it('is not skipped beside a short title that it may continue', () => {
    const lineSet = createLineSet([
      { text: 'frankenstein', x: 300 },
      { x: 620, length: 160 },
    ]);
    assembleSpines(lineSet, ['Frankenstein']);

    expect(lineSet.lines[1].matchState).toBe('normal');
  });

  it('is read in the direction of its spine', () => {
    const lineSet = createLineSet([
      { text: 'madame bovary', x: 300, direction: 'backward' },
      { x: 620, length: 160 },
    ]);
    assembleSpines(lineSet, []);

    expect(planReading(lineSet.lines[1], false).direction).toBe('backward');
  });
});

it("flips a line that is illegible in its spine's direction", () => {
  const lineSet = createLineSet([
    { text: 'madame bovary', x: 300 },
    { text: ' ', x: 620, length: 160 },
  ]);
  assembleSpines(lineSet, []);

  expect(planReading(lineSet.lines[1], false).direction).toBe('backward');
});

it('reports no near miss for a title that another spine matches', () => {
  const lineSet = createLineSet([
    { text: 'the remains of the day' },
    { text: 'the remains', y: 800 },
  ]);

  expect(
    assembleSpines(lineSet, ['The Remains of the Day']).map(({ isNearMiss }) => isNearMiss),
  ).toEqual([false, false]);
});
