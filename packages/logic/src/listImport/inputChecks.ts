import { MAX_TITLE_LENGTH } from '@spinehound/types';
import Papa from 'papaparse';
import { BookListError, createExcerpt } from './BookListError';
import type { ListEntry } from './listEntry';
import { removeListMarkers } from './listMarkers';
import { splitTitleAndAuthor } from './splitTitleAndAuthor';
import { DELIMITERS } from './tableHeader';

const SAMPLE_LENGTH = 4096;
/** ZIP (.xlsx, .ods, .docx, .numbers) and OLE (.xls, .doc). */
const ARCHIVE_SIGNATURES = ['PK\x03\x04', '\xD0\xCF\x11\xE0'];
const MARKUP_START = /^\s*(?:<[!?]|<(?:html|svg|table|meta)\b|\{\s*["\\}]|\[\s*[{"])/i;
const CONTROL_CHARACTERS = /(?![\t\n\r])\p{Cc}/gu;
const MAX_CONTROL_CHARACTER_FRACTION = 0.05;

/** A word of a non-Latin code page, or a UTF-8 letter, quote or dash, decoded as Windows-1252. */
const MISDECODED_TEXT = /[\xA1-\xFF]{5}|[ÃÐ][\xA1-\xBF]|â€/;
const NON_ASCII_CHARACTER = /[^ -~]/;
const MIN_ENTRY_SAMPLE_SIZE = 5;

function holdsForMost<Item>(items: Item[], predicate: (item: Item) => boolean): boolean {
  return items.filter(predicate).length > items.length * 0.75;
}

export function assertPlainText(text: string): void {
  const sample = text.slice(0, SAMPLE_LENGTH);
  if (ARCHIVE_SIGNATURES.some((signature) => sample.startsWith(signature))) {
    throw new BookListError({ code: 'archive' });
  }
  const controlCount = sample.match(CONTROL_CHARACTERS)?.length ?? 0;
  if (sample.startsWith('%PDF-') || controlCount > sample.length * MAX_CONTROL_CHARACTER_FRACTION) {
    throw new BookListError({ code: 'binary' });
  }
  if (MARKUP_START.test(sample)) throw new BookListError({ code: 'markup' });
}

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
  if (holdsForMost(rows, (cells) => isTypedLine(cells.join(' ')))) return false;
  return holdsForMost(rows, (cells) => cells.length === columnCount);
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

export function assertHasBooks(entries: ListEntry[]): void {
  const books = entries.filter(({ skipReason }) => skipReason?.code !== 'heading');
  if (books.length === 0) throw new BookListError({ code: 'empty' });
  if (books.every(({ title }) => title === ''))
    throw new BookListError({ code: 'emptyTitleColumn' });
}

function isUnlikeTitle({ title }: ListEntry): boolean {
  return title.length > MAX_TITLE_LENGTH || !/\p{L}/u.test(title) || /^https?:\/\//.test(title);
}

/** Refuses lines that are mostly numbers, links or paragraphs. A short list may be "1984". */
export function assertLinesAreTitles(entries: ListEntry[]): void {
  if (entries.length >= MIN_ENTRY_SAMPLE_SIZE && holdsForMost(entries, isUnlikeTitle)) {
    throw new BookListError({ code: 'noTitles' });
  }
}

/** Refuses a file whose titles would be stored as mojibake. */
export function assertLegibleText(entries: ListEntry[]): void {
  const nonAsciiTexts = entries
    .map(({ title, author }) => `${title} ${author ?? ''}`)
    .filter((text) => NON_ASCII_CHARACTER.test(text));
  if (holdsForMost(nonAsciiTexts, (text) => MISDECODED_TEXT.test(text))) {
    throw new BookListError({ code: 'unsupportedEncoding' });
  }
}
