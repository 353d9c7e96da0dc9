import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { normalizeText, normalizeTitle } from '../../src';

describe('normalizeTitle', () => {
  it.each([
    ['lowercases', 'DUNE', 'dune'],
    ['removes a leading "the"', 'The Great Gatsby', 'great gatsby'],
    ['removes a leading "a"', 'A Room of One’s Own', 'room of ones own'],
    ['removes a leading "an"', 'An Artist', 'artist'],
    ['keeps an article that is the whole title', 'The', 'the'],
    ['keeps a word that starts like an article', 'Theory of Games', 'theory of games'],
    ['strips accents', 'Les Misérables', 'les miserables'],
    [
      'respells letters that do not decompose',
      'Julius Cæsar, Høeg, Straße',
      'julius caesar hoeg strasse',
    ],
    ['drops apostrophes', "Ender's Game", 'enders game'],
    ['separates words at other punctuation', 'Catch-22', 'catch 22'],
    ['reads "&" as "and"', 'Pride&Prejudice', 'pride and prejudice'],
    ['collapses spaces', '  Moby \t Dick ', 'moby dick'],
    ['drops invisible characters', 'Frank\u00adenstein\u200b', 'frankenstein'],
    ['drops emoji', 'Emma ❤️', 'emma'],
    ['keeps Cyrillic letters whole', 'Война и мир', 'война и мир'],
    ['keeps Japanese voicing marks', 'ノルウェイの森が', 'ノルウェイの森が'],
    ['keeps Devanagari vowel signs', 'गोदान', 'गोदान'],
    ['strips Greek accents', 'Οδύσσεια', 'οδυσσεια'],
  ])('%s', (_, title, expected) => {
    expect(normalizeTitle(title)).toBe(expected);
  });

  it('gives composed and decomposed text the same result', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        expect(normalizeText(text.normalize('NFD'))).toBe(normalizeText(text.normalize('NFC')));
      }),
      { seed: 1 },
    );
  });
});
