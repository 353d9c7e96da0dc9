import fc from 'fast-check';
import { expect, it } from 'vitest';
import { TitleMatcher } from '../../src';
import { parseAuthorName } from '../../src/matching/authorNames';
import { matchPattern } from '../../src/matching/matchPattern';
import { parseSpineLine } from '../../src/matching/spineLines';
import { createTitlePatterns } from '../../src/matching/titlePatterns';

const editArbitrary = fc.record({
  offset: fc.nat(),
  deleteCount: fc.nat(1),
  insertion: fc.constantFrom('', 'x', ' '),
});

it('finds every title that the match rule accepts', () => {
  const wordArbitrary = fc.stringMatching(/^[a-z]{2,14}$/, { size: 'max' });
  fc.assert(
    fc.property(
      fc.array(wordArbitrary, { minLength: 1, maxLength: 6 }),
      fc.array(editArbitrary, { maxLength: 4 }),
      (words, edits) => {
        const title = words.join(' ');
        const characters = [...title];
        for (const { offset, deleteCount, insertion } of edits) {
          characters.splice(offset % title.length, deleteCount, insertion);
        }
        const text = characters.join('');
        const isAccepted = createTitlePatterns(title).some((pattern) =>
          matchPattern(pattern, parseAuthorName(''), [parseSpineLine(text)]),
        );

        expect(new TitleMatcher([{ id: '1', title }]).matchSpine([text]) !== null).toBe(isAccepted);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});
