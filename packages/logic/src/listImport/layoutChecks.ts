import Papa from 'papaparse';
import { BookListError, createExcerpt } from './BookListError';
import { isTrueForMost } from './isTrueForMost';
import { removeListMarkers } from './listMarkers';
import { splitTitleAndAuthor } from './splitTitleAndAuthor';
import { DELIMITERS } from './tableHeader';

const SAMPLE_LENGTH = 4096;

function isTypedLine(line: string): boolean {
  return removeListMarkers(line) !== line || splitTitleAndAuthor(line) !== null;
}

/** Tells a typed list under the heading "Titles" from a table of one column. */
export function isTypedList(lines: string[]): boolean {
  const textLines = lines.map((line) => line.trim()).filter((line) => /[\p{L}\d]/u.test(line));
  return textLines.filter(isTypedLine).length > textLines.length / 2;
}

function isTable(sample: string, delimiter: string): boolean {
  const rows = Papa.parse<string[]>(sample, { delimiter, skipEmptyLines: 'greedy' }).data;
  const columnCount = rows[Math.floor(rows.length / 2)]?.length ?? 0;
  // Two cells copied from a spreadsheet are read as a title and an author.
  const minColumnCount = delimiter === '\t' ? 3 : 2;
  // A few typed titles can have the same number of commas by chance.
  const minRowCount = rows[0]?.[1]?.startsWith(' ') ? 4 : 2;
  if (columnCount < minColumnCount || rows.length < minRowCount) return false;
  if (isTrueForMost(rows, (cells) => isTypedLine(cells.join(' ')))) return false;
  return isTrueForMost(rows, (cells) => cells.length === columnCount);
}

/** Refuses a table without a title column, whose rows would otherwise be read as titles. */
export function assertNotTable(text: string): void {
  const lines = text.trimStart().slice(0, SAMPLE_LENGTH).split('\n');
  // The comma in "(Series, #2)" is no delimiter.
  const sample = lines.map((line) => line.replace(/\([^()]*\)/g, '').trim()).join('\n');
  if (DELIMITERS.some((delimiter) => isTable(sample, delimiter))) {
    const excerpt = createExcerpt(text.trimStart());
    throw new BookListError({ code: 'missingTitleColumn', excerpt });
  }
}
