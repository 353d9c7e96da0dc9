import { MAX_TITLE_LENGTH } from '@spinehound/types';
import { BookListError } from './BookListError';
import { isTrueForMost } from './isTrueForMost';
import type { ListEntry } from './listEntry';

/** A word of a non-Latin code page, or a UTF-8 letter, quote or dash, decoded as Windows-1252. */
const MISDECODED_TEXT = /[\xA1-\xFF]{5}|[ÃÐ][\xA1-\xBF]|â€/;
const NON_ASCII_CHARACTER = /[^ -~]/;
const MIN_ENTRY_SAMPLE_SIZE = 5;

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
  if (entries.length >= MIN_ENTRY_SAMPLE_SIZE && isTrueForMost(entries, isUnlikeTitle)) {
    throw new BookListError({ code: 'noTitles' });
  }
}

/** Refuses a file whose titles would be stored as mojibake. */
export function assertLegibleText(entries: ListEntry[]): void {
  const nonAsciiTexts = entries
    .map(({ title, author }) => `${title} ${author ?? ''}`)
    .filter((text) => NON_ASCII_CHARACTER.test(text));
  if (isTrueForMost(nonAsciiTexts, (text) => MISDECODED_TEXT.test(text))) {
    throw new BookListError({ code: 'unsupportedEncoding' });
  }
}
