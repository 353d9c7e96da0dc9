import { MAX_AUTHOR_LENGTH } from '@spinehound/types';
import { cleanBookText, findBookErrors, type BookError, type BookValues } from '../bookValues';
import type { ShelfLocation } from '../libraries';

/** Far above the length of any valid book. Truncating bounds the cost of parsing and showing it. */
export const MAX_ENTRY_LENGTH = 1000;

export type SkipReason =
  | { code: BookError | 'heading' | 'deleted' | 'noStatus' | 'repeated' | 'alreadyListed' }
  | { code: 'otherStatus'; status: string }
  | ({ code: 'alreadyOwned' } & ShelfLocation);

/** One row or line of an imported list. */
export interface ListEntry extends BookValues {
  /** Absent when the book is to be added. */
  skipReason?: SkipReason;
  /** The whole line, when `title` and `author` come from splitting it. */
  unsplitText?: string;
  /** These two come only from Spinehound's own export. */
  isPaused?: boolean;
  lastFoundAt?: string;
}

function cleanEntryText(text: string): string {
  return cleanBookText(text.trim().slice(0, MAX_ENTRY_LENGTH));
}

/** An anthology can list more authors than the field holds, so this keeps the names that fit. */
function shortenAuthorList(authors: string): string {
  if (authors.length <= MAX_AUTHOR_LENGTH) return authors;
  const separatorIndex = authors.lastIndexOf(',', MAX_AUTHOR_LENGTH);
  return separatorIndex > 0 ? authors.slice(0, separatorIndex).trim() : authors;
}

export function createEntry(title: string, author = ''): ListEntry {
  return {
    title: cleanEntryText(title),
    author: shortenAuthorList(cleanEntryText(author)) || null,
  };
}

export function createHeadingEntry(text: string): ListEntry {
  return { ...createEntry(text), skipReason: { code: 'heading' } };
}

export function markInvalidEntry(entry: ListEntry): ListEntry {
  if (entry.skipReason) return entry;
  const errors = findBookErrors(entry);
  const code = errors.title ?? errors.author;
  return code ? { ...entry, skipReason: { code } } : entry;
}
