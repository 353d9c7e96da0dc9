import Papa from 'papaparse';
import { normalizeText } from '../matching';
import { BookListError, createExcerpt, type RowProblemCode } from './BookListError';
import { assertBookCount, MAX_IMPORT_BOOKS } from './limits';
import type { ListEntry } from './listEntry';
import type { TableFormat, TableRow } from './tableFormats';
import type { TableHeader } from './tableHeader';

/** An empty cell, or the rule under the header of a Markdown table. */
const BLANK_CELL = /^[\s:-]*$/;
const QUOTING_SAMPLE_ROW_COUNT = 50;

interface Table {
  header: TableHeader;
  format: TableFormat;
  /** The text below the header, with LF line ends. */
  body: string;
}

/** Tab-separated files come with and without quoting. Without it, a quote is part of the text. */
function isQuoted({ header, format, body }: Table): boolean {
  const { delimiter, columnNames, authorColumn = '' } = header;
  if (delimiter !== '\t') return true;
  if (!body.includes('"')) return false;
  if (format.name !== 'libraryThing') {
    return Papa.parse(body, { delimiter, preview: MAX_IMPORT_BOOKS }).errors.length === 0;
  }

  // LibraryThing never quotes, but a spreadsheet that saves the file quotes "Surname, Given".
  const options = { delimiter, fastMode: true, preview: QUOTING_SAMPLE_ROW_COUNT };
  const authorIndex = columnNames.indexOf(authorColumn);
  return Papa.parse<string[]>(body, options).data.some(
    (cells) => cells[authorIndex]?.startsWith('"') || cells.some((cell) => cell.includes('"""')),
  );
}

/** Papa Parse recognizes an opening quote only directly after the delimiter. */
function removeSpacesBeforeQuotes({ header: { line, delimiter }, body }: Table): string {
  if (!line.includes(`${delimiter} `)) return body;
  // An even number of quotes is escaped text inside a cell.
  return body.replace(new RegExp(`[${delimiter}] +(?=(?:"")*"[^"])`, 'g'), delimiter);
}

function isRepeatedHeader(cells: string[], { columnNames }: TableHeader): boolean {
  return columnNames.every((name, index) => normalizeText(cells[index] ?? '') === name);
}

export function readTable(table: Table): ListEntry[] {
  const { header, format } = table;
  const { delimiter, columnNames, titleColumn, authorColumn } = header;
  const body = removeSpacesBeforeQuotes(table);
  const entries: ListEntry[] = [];
  let rowOffset = 0;

  function createRowError(code: RowProblemCode): BookListError {
    const lineNumber = header.lineIndex + 1 + body.slice(0, rowOffset).split('\n').length;
    return new BookListError({ code, lineNumber, excerpt: createExcerpt(body.slice(rowOffset)) });
  }

  function createRow(cells: string[]): TableRow {
    const getCell = (columnName: string) => cells[columnNames.indexOf(columnName)] ?? '';
    return {
      title: getCell(titleColumn),
      author: authorColumn ? getCell(authorColumn) : '',
      getCell,
      getRequiredCell(columnName) {
        if (columnNames.indexOf(columnName) >= cells.length) throw createRowError('missingCells');
        return getCell(columnName);
      },
    };
  }

  function readCells(cells: string[]): void {
    if (cells.every((cell) => BLANK_CELL.test(cell)) || isRepeatedHeader(cells, header)) return;
    // An unquoted delimiter shifts the cells, so it is unknown which one holds the title.
    if (cells.slice(columnNames.length).some((cell) => cell.trim() !== '')) {
      throw createRowError('extraCells');
    }
    entries.push(format.readRow(createRow(cells)));
    assertBookCount(entries.length);
  }

  Papa.parse<string[]>(body, {
    delimiter,
    newline: '\n',
    // Fast mode treats quotes as text.
    fastMode: !isQuoted(table),
    step({ data: cells, errors, meta }) {
      if (errors.length > 0) throw createRowError('unclosedQuote');
      readCells(cells);
      rowOffset = meta.cursor;
    },
  });
  return entries;
}
