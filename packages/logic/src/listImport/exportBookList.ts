import type { WantedBook } from '@spinehound/types';
import Papa from 'papaparse';
import { escapeFormulas } from './formulaEscaping';

/** Excel reads a CSV file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';
const HEADER = ['Title', 'Author', 'Searching', 'Last Found'];

type ExportedBook = Pick<WantedBook, 'title' | 'author' | 'active' | 'lastFoundAt'>;

/** Returns `books` as CSV text that `readBookList` reads back unchanged. */
export function exportBookList(books: readonly ExportedBook[]): string {
  const rows = books.map(({ title, author, active, lastFoundAt }) => [
    escapeFormulas(title),
    escapeFormulas(author ?? ''),
    active ? 'yes' : 'no',
    lastFoundAt ?? '',
  ]);
  return `${BYTE_ORDER_MARK}${Papa.unparse([HEADER, ...rows], { quotes: true })}\r\n`;
}
