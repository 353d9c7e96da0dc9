/** Word pastes its bullets as a private-use character or "o", followed by a tab. */
const TEXT_BULLET = /^(?:[-*+–—>]\s|[-+–—](?=\p{L})|\*(?=[^*]+$)|o\t)\s*/u;
const ITEM_NUMBER = /^(?:[(#]?\d{1,5}\.?[.)](?:\s+|$)|\d{1,3}[.)](?=\p{L})|\(?[a-z][.)]\s+)/u;
const CHECKBOX = /^\[[ xX✓✔]?\]\s*/;
/** Typographic bullets, check boxes and emoji. */
const SYMBOL_BULLETS = /^(?:[•‣⁃·→\p{So}\p{Co}]\uFE0F?\s*)+/u;
/** A number that can also be the start of a title, as in "12 Rules for Life" or "1984 - Orwell". */
const AMBIGUOUS_NUMBER = /^#?(\d{1,5})(?:\s*[-–—:]+\s*|\s+)/;

export function removeListMarkers(line: string): string {
  return line
    .replace(TEXT_BULLET, '')
    .replace(ITEM_NUMBER, '')
    .replace(CHECKBOX, '')
    .replace(SYMBOL_BULLETS, '');
}

/** Rewrites "1 Dune" or "1 - Dune" as "1. Dune", where the lines count up from 1. */
export function normalizeItemNumbers(lines: string[]): string[] {
  const numbers = lines.map((line) => Number(AMBIGUOUS_NUMBER.exec(line)?.[1]));
  let expectedNumber: number | undefined;
  return lines.map((line, index) => {
    const startsSequence = numbers[index] === 1 && numbers[index + 1] === 2;
    if (startsSequence) expectedNumber = 1;
    if (expectedNumber === undefined || numbers[index] !== expectedNumber) return line;
    expectedNumber++;
    return line.replace(AMBIGUOUS_NUMBER, '$1. ');
  });
}
