import type { SpineRead } from '@spinehound/types';
import type { TitleMatch, TitleMatcher } from './TitleMatcher';

export type SpineMatch = TitleMatch & Pick<SpineRead, 'box' | 'corners'>;

/** Returns one match for each spine of a photo that shows a wanted title. */
export function matchSpineReads(reads: readonly SpineRead[], matcher: TitleMatcher): SpineMatch[] {
  return reads.flatMap(({ lines, box, corners }) => {
    const match = matcher.matchSpine(lines);
    return match ? [{ ...match, box, corners }] : [];
  });
}
