import { normalizeText, type BookValues } from '@spinehound/logic';

// A row keeps its identity until it changes, so each one is normalized once.
const searchTextCache = new WeakMap<BookValues, string>();

function getSearchText(book: BookValues): string {
  let searchText = searchTextCache.get(book);
  if (searchText === undefined) {
    searchText = normalizeText(`${book.title} ${book.author ?? ''}`);
    searchTextCache.set(book, searchText);
  }
  return searchText;
}

/** Returns the `books` whose title and author contain every word of `query`, in any order. */
export function searchBooks<Book extends BookValues>(
  books: readonly Book[],
  query: string,
): readonly Book[] {
  const trimmedQuery = query.trim();
  if (trimmedQuery === '') return books;
  const normalizedQuery = normalizeText(trimmedQuery);
  if (normalizedQuery === '') return books.filter(({ title }) => title.includes(trimmedQuery));

  const words = normalizedQuery.split(' ');
  return books.filter((book) => {
    const searchText = getSearchText(book);
    return words.every((word) => searchText.includes(word));
  });
}
