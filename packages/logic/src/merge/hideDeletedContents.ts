interface LibraryContents<Shelf, Book> {
  shelves: readonly Shelf[];
  ownedBooks: readonly Book[];
}

/**
 * Deleting a library or shelf marks only that row. Given the rows that are not marked, returns the
 * shelves and books whose parents are among them.
 */
export function hideDeletedContents<
  Shelf extends { id: string; libraryId: string },
  Book extends { shelfId: string },
>(
  libraries: readonly { id: string }[],
  contents: LibraryContents<Shelf, Book>,
): LibraryContents<Shelf, Book> {
  const libraryIds = new Set(libraries.map((library) => library.id));
  const shelves = contents.shelves.filter((shelf) => libraryIds.has(shelf.libraryId));
  const shelfIds = new Set(shelves.map((shelf) => shelf.id));
  return { shelves, ownedBooks: contents.ownedBooks.filter((book) => shelfIds.has(book.shelfId)) };
}
