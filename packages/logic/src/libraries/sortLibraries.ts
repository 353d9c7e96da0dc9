import type { Library } from '@spinehound/types';
import { compareStrings } from '../compareStrings';

/** Oldest first, so that neither adding nor renaming a library moves the others. */
export function sortLibraries(libraries: readonly Library[]): Library[] {
  return [...libraries].sort(
    (left, right) =>
      compareStrings(left.createdAt, right.createdAt) || compareStrings(left.id, right.id),
  );
}
