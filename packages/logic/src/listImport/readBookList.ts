import { ensureString } from 'ensure-string';
import { assertPlainText } from './assertPlainText';
import { assertHasBooks, assertLegibleText, assertLinesAreTitles } from './entryChecks';
import { assertNotTable, isTypedList } from './layoutChecks';
import { assertImportSize, assertLineCount } from './limits';
import { createHeadingEntry, markInvalidEntry, type ListEntry } from './listEntry';
import { readLines } from './readLines';
import { readTable } from './readTable';
import { selectTableFormat, type TableFormat } from './tableFormats';
import { findTableHeader, type TableHeader } from './tableHeader';

const HEADER_SEARCH_LINE_COUNT = 30;
const CODE_FENCE = /^```\w*$/gm;
const NON_ASCII_CHARACTER = /[\x80-\uFFFF]/;

export interface BookList {
  format: TableFormat['name'] | 'lines';
  entries: ListEntry[];
  /** Whether a file was read as Windows-1252, although it may be in another code page. */
  isEncodingAssumed?: boolean;
}

function readTableList(text: string, header: TableHeader): BookList {
  const linesAboveHeader = text.split('\n', header.lineIndex);
  const headings = linesAboveHeader
    .map((line) => createHeadingEntry(line.replaceAll(header.delimiter, ' ').replaceAll('"', '')))
    .filter(({ title }) => title !== '');
  const bodyOffset = [...linesAboveHeader, header.line].join('\n').length + 1;
  const format = selectTableFormat(header.columnNames);
  const rows = readTable({ header, format, body: text.slice(bodyOffset) });
  return { format: format.name, entries: [...headings, ...rows] };
}

function readLineList(text: string): BookList {
  assertNotTable(text);
  const entries = readLines(text);
  assertLinesAreTitles(entries);
  return { format: 'lines', entries };
}

function readTableOrLines(text: string): BookList {
  const firstLines = text.split('\n', HEADER_SEARCH_LINE_COUNT);
  const header = findTableHeader(firstLines);
  if (!header) return readLineList(text);
  const isHeading =
    header.columnNames.length === 1 && isTypedList(firstLines.slice(header.lineIndex + 1));
  return isHeading ? readLineList(text) : readTableList(text, header);
}

/**
 * Reads a table or a typed list. Rows that are not wanted books are returned with a `skipReason`.
 * @throws {BookListError} when `input` is no book list, is ambiguous or exceeds a limit.
 */
export function readBookList(input: string): BookList {
  assertImportSize(input.length);
  assertPlainText(input);
  const text = input.replace(/\r\n?/g, '\n').replace(CODE_FENCE, '');
  assertLineCount(text);
  const { format, entries } = readTableOrLines(text);
  assertHasBooks(entries);
  return { format, entries: entries.map(markInvalidEntry) };
}

/** Reads a UTF-8, UTF-16 or Windows-1252 file. Needs `TextDecoder`, which Hermes lacks. */
export function readBookListFile(bytes: Uint8Array): BookList {
  assertImportSize(bytes.length);
  const text = ensureString(bytes);
  const bookList = readBookList(text);
  // Spinehound's export restores whatever was stored.
  if (bookList.format !== 'spinehound') assertLegibleText(bookList.entries);
  // Babelio always exports Windows-1252.
  const isEncodingAssumed =
    bookList.format !== 'babelio' &&
    NON_ASCII_CHARACTER.test(text) &&
    text === ensureString(bytes, { encoding: 'windows-1252' });
  return { ...bookList, isEncodingAssumed };
}
