import Papa from 'papaparse';
import { normalizeText } from '../matching';
import { BookListError, createExcerpt } from './BookListError';

/** The tab is first, so that a table of one column keeps the commas in its titles. */
export const DELIMITERS = ['\t', ',', ';', '|'];

const MAX_HEADER_LENGTH = 5000;

// Normalized column names, in order of preference.
const TITLE_COLUMNS = ['title', 'book title', 'titles', 'titre', 'titel', 'titulo', 'titolo'];
/** These name the title only beside an author column, since any table can have a "Name". */
const AMBIGUOUS_TITLE_COLUMNS = ['book name', 'book', 'books', 'name'];
const AUTHOR_COLUMNS = [
  ...['author', 'authors', 'author s', 'primary author', 'author name', 'book author'],
  ...['creators', 'creator', 'writer', 'written by', 'by'],
  ...['auteur', 'auteurs', 'autor', 'autore'],
];

export interface TableHeader {
  line: string;
  lineIndex: number;
  delimiter: string;
  /** Normalized. */
  columnNames: string[];
  titleColumn: string;
  authorColumn: string | undefined;
}

function parseHeader(line: string, lineIndex: number, delimiter: string): TableHeader | undefined {
  const [cells = []] = Papa.parse<string[]>(line.slice(0, MAX_HEADER_LENGTH), { delimiter }).data;
  const columnNames = cells.map(normalizeText);
  const findColumn = (names: string[]) => names.find((name) => columnNames.includes(name));

  const authorColumn = findColumn(AUTHOR_COLUMNS);
  const titleColumn = findColumn(
    authorColumn ? [...TITLE_COLUMNS, ...AMBIGUOUS_TITLE_COLUMNS] : TITLE_COLUMNS,
  );
  if (!titleColumn) return undefined;
  return { line, lineIndex, delimiter, columnNames, titleColumn, authorColumn };
}

/** Parses `line` with the delimiter that gives it the most columns. */
function parseWidestHeader(line: string, lineIndex: number): TableHeader | undefined {
  const headers = DELIMITERS.flatMap((delimiter) => parseHeader(line, lineIndex, delimiter) ?? []);
  const maxColumnCount = Math.max(...headers.map(({ columnNames }) => columnNames.length));
  return headers.find(({ columnNames }) => columnNames.length === maxColumnCount);
}

/** Finds the header row among the first `lines` of the input, and the delimiter that it uses. */
export function findTableHeader(lines: string[]): TableHeader | undefined {
  const candidates = lines.flatMap((line, lineIndex) => parseWidestHeader(line, lineIndex) ?? []);
  const header = candidates.find(({ authorColumn }) => authorColumn) ?? candidates[0];
  if (header && header.columnNames.filter((name) => name === header.titleColumn).length > 1) {
    throw new BookListError({ code: 'repeatedTitleColumn', excerpt: createExcerpt(header.line) });
  }
  return header;
}
