import { findTitleIssue, TitleMatcher } from '@spinehound/logic';
import { describe, expect, it } from 'vitest';
import { readLibrarySpines, readPopularTitles } from '../../dev/bench/scan/titleData';
import { hasSharedData } from '../../dev/sharedData';

describe.skipIf(!hasSharedData)('matching real titles (skipped without the shared data)', () => {
  it('matches every popular title that the editor accepts to its own spine', () => {
    const unmatched = readPopularTitles()
      .filter(({ title }) => !findTitleIssue(title))
      .filter((book) => !new TitleMatcher([book]).matchSpine([book.title.toUpperCase()]));

    expect(unmatched).toEqual([]);
  });

  it('finds most library books in their real spine reads', () => {
    const spines = readLibrarySpines();
    const matched = spines.filter((spine) => new TitleMatcher([spine]).matchSpine([spine.text]));

    // Many of the reads hold no title at all.
    expect(matched.length / spines.length).toBeGreaterThan(0.73);
  });

  it('is rarely sure of an English title on a spine of a Spanish library', () => {
    const matcher = new TitleMatcher(readPopularTitles());
    const spines = readLibrarySpines();
    const wrong = spines.filter(({ text, title }) => {
      const match = matcher.matchSpine([text]);
      return (
        match &&
        !match.doubtful &&
        !new TitleMatcher([{ id: '1', title: match.title }]).matchSpine([title])
      );
    });

    expect(wrong.length / spines.length).toBeLessThan(0.002);
  });
});
