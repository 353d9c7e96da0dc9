/** The least similarity at which a spine token counts as a title token. */
export const MIN_TOKEN_SIMILARITY = 0.8;

/** Returns 1 − edit distance ÷ longer length, or 0 when that is below `minimum`. */
export function getSimilarity(left: string, right: string, minimum: number): number {
  if (left === right) return 1;
  const longerLength = Math.max(left.length, right.length);
  const maxDistance = longerLength - Math.ceil(longerLength * minimum);
  if (maxDistance === 0 || Math.abs(left.length - right.length) > maxDistance) return 0;
  // One edit cannot change both ends, which rules out most pairs at once.
  const differAtBothEnds =
    left[0] !== right[0] && left[left.length - 1] !== right[right.length - 1];
  if (maxDistance === 1 && differAtBothEnds) return 0;
  if (countAbsentCharacters(left, right) > maxDistance) return 0;
  const distance = getEditDistance(left, right, maxDistance);
  return distance > maxDistance ? 0 : (longerLength - distance) / longerLength;
}

/** A lower bound of the edit distance: each character of `text` that `other` lacks is one edit. */
function countAbsentCharacters(text: string, other: string): number {
  let count = 0;
  for (let index = 0; index < text.length; index++) {
    if (!other.includes(text[index]!)) count++;
  }
  return count;
}

/** Levenshtein distance. Stops with a larger value as soon as it must exceed `maxDistance`. */
function getEditDistance(left: string, right: string, maxDistance: number): number {
  const row: number[] = [];
  for (let column = 0; column <= right.length; column++) row.push(column);

  for (let leftIndex = 0; leftIndex < left.length; leftIndex++) {
    const character = left[leftIndex];
    let diagonal = leftIndex;
    let previous = leftIndex + 1;
    let rowMinimum = previous;
    row[0] = previous;
    for (let column = 1; column <= right.length; column++) {
      const above = row[column]!;
      previous =
        character === right[column - 1] ? diagonal : 1 + Math.min(diagonal, above, previous);
      row[column] = previous;
      diagonal = above;
      if (previous < rowMinimum) rowMinimum = previous;
    }
    if (rowMinimum > maxDistance) return rowMinimum;
  }
  return row[right.length]!;
}
