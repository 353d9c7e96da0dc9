import { timeSchema } from '@spinehound/types';
import { normalizeText } from '../matching';
import { createExcerpt } from './BookListError';
import { unescapeFormulas } from './formulaEscaping';
import { createEntry, createHeadingEntry, type ListEntry } from './listEntry';

export interface TableRow {
  title: string;
  author: string;
  /** Returns the cell under a normalized column name. */
  getCell: (columnName: string) => string;
  /** Like `getCell`, but throws if the row ends before that column. */
  getRequiredCell: (columnName: string) => string;
}

export interface TableFormat {
  name:
    | 'goodreads'
    | 'storyGraph'
    | 'libraryThing'
    | 'openreads'
    | 'babelio'
    | 'spinehound'
    | 'spreadsheet';
  /** The normalized column names that identify the format. */
  requiredColumns: string[];
  readRow: (row: TableRow) => ListEntry;
}

const INVERTED_NAME = /^([^,]+),([^,]+)/;
const TOTAL_LABEL = /^\s*totals?:?\s*$/i;

/** Marks `entry` as skipped unless the comma-separated `statusCell` has an accepted status. */
function applyStatus(entry: ListEntry, statusCell: string, acceptedStatuses: string[]): ListEntry {
  const statuses = statusCell.split(',');
  if (statuses.some((status) => acceptedStatuses.includes(normalizeText(status)))) return entry;
  const status = createExcerpt(statusCell.trim());
  return { ...entry, skipReason: status ? { code: 'otherStatus', status } : { code: 'noStatus' } };
}

/** Babelio writes a letter outside Windows-1252 as "&#268,", with a comma for the semicolon. */
function decodeCharacterReferences(text: string): string {
  return text.replace(/&#(\d{2,5})[,;]/g, (_reference, code) => String.fromCodePoint(Number(code)));
}

const EXPORT_FORMATS: TableFormat[] = [
  {
    name: 'goodreads',
    requiredColumns: ['exclusive shelf'],
    readRow: ({ title, author, getRequiredCell }) =>
      applyStatus(createEntry(title, author), getRequiredCell('exclusive shelf'), ['to read']),
  },
  {
    name: 'storyGraph',
    requiredColumns: ['authors', 'read status'],
    readRow: ({ title, author, getRequiredCell }) =>
      applyStatus(createEntry(title, author), getRequiredCell('read status'), ['to read']),
  },
  {
    name: 'libraryThing',
    requiredColumns: ['primary author', 'collections'],
    readRow({ title, author, getRequiredCell }) {
      const entry = createEntry(title, author.replace(INVERTED_NAME, '$2 $1'));
      return applyStatus(entry, getRequiredCell('collections'), ['to read', 'wishlist']);
    },
  },
  {
    name: 'openreads',
    requiredColumns: ['status', 'deleted'],
    readRow({ title, author, getRequiredCell }) {
      const entry = createEntry(title, author);
      const isDeleted = normalizeText(getRequiredCell('deleted')) === 'true';
      if (isDeleted) return { ...entry, skipReason: { code: 'deleted' } };
      return applyStatus(entry, getRequiredCell('status'), ['planned']);
    },
  },
  {
    name: 'babelio',
    requiredColumns: ['titre', 'statut'],
    readRow({ title, author, getRequiredCell }) {
      const entry = createEntry(
        decodeCharacterReferences(title),
        decodeCharacterReferences(author),
      );
      return applyStatus(entry, getRequiredCell('statut'), ['a lire', 'pense bete']);
    },
  },
  {
    name: 'spinehound',
    requiredColumns: ['searching', 'last found'],
    readRow({ title, author, getCell }) {
      const lastFound = getCell('last found').trim();
      return {
        ...createEntry(unescapeFormulas(title), unescapeFormulas(author)),
        isPaused: normalizeText(getCell('searching')) === 'no',
        lastFoundAt: lastFound ? timeSchema.safeParse(lastFound).data : undefined,
      };
    },
  },
];

const SPREADSHEET_FORMAT: TableFormat = {
  name: 'spreadsheet',
  requiredColumns: [],
  readRow({ title, author }) {
    const isTotalRow = TOTAL_LABEL.test(title) && !/\p{L}/u.test(author);
    return isTotalRow ? createHeadingEntry(title) : createEntry(title, author);
  },
};

export function selectTableFormat(columnNames: string[]): TableFormat {
  const format = EXPORT_FORMATS.find(({ requiredColumns }) =>
    requiredColumns.every((name) => columnNames.includes(name)),
  );
  return format ?? SPREADSHEET_FORMAT;
}
