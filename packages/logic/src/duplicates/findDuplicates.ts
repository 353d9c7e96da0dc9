import { normalizeTitle } from '../matching';

const SERIES_SUFFIX = /\s\([^()]*#[^()#]*\)$/;

export interface TitledBook {
  title: string;
  normTitle: string;
}

/** A title such as "?" normalizes to nothing, so it is compared as written. */
export function getTitleKey({ title, normTitle }: TitledBook): string {
  return normTitle || title;
}

/** Returns the key of a title without its trailing "(Series, #2)". */
export function getBaseTitleKey(book: TitledBook): string {
  if (!SERIES_SUFFIX.test(book.title)) return getTitleKey(book);
  return getTitleKey(createTitledBook(book.title.replace(SERIES_SUFFIX, '')));
}

export function createTitledBook(title: string): TitledBook {
  return { title: title.trim(), normTitle: normalizeTitle(title) };
}

/** "Dune" equals "Dune (Dune, #1)", but "Saga (Saga, #1)" differs from "Saga (Saga, #2)". */
export function hasSameTitle(left: TitledBook, right: TitledBook): boolean {
  const leftKey = getTitleKey(left);
  const rightKey = getTitleKey(right);
  if (leftKey === rightKey) return true;
  // The prefix tests avoid normalizing every stored title on each keystroke.
  if (leftKey.startsWith(rightKey)) return getBaseTitleKey(left) === rightKey;
  return rightKey.startsWith(leftKey) && getBaseTitleKey(right) === leftKey;
}

/** Returns the `books` that have `title`, except the one being edited. */
export function findDuplicates<Book extends TitledBook & { id: string }>(
  title: string,
  books: readonly Book[],
  editedBookId?: string,
): Book[] {
  const candidate = createTitledBook(title);
  if (candidate.title === '') return [];
  return books.filter((book) => hasSameTitle(book, candidate) && book.id !== editedBookId);
}
