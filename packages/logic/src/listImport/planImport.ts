import type { WantedBook } from '@spinehound/types';
import { createTitledBook, getTitleKey } from '../duplicates/findDuplicates';
import { createOwnedBookLocator, type Inventory } from '../duplicates/ownedLocations';
import { BookSet } from './BookSet';
import { findBookErrors } from './bookValues';
import type { ListEntry, SkipReason } from './listEntry';

/** Adds a `skipReason` to each entry that is invalid, listed, owned or repeats an earlier entry. */
export function planImport(
  entries: readonly ListEntry[],
  wantedBooks: readonly WantedBook[],
  inventory: Inventory,
): ListEntry[] {
  const locateOwnedBook = createOwnedBookLocator(inventory);
  const importedBooks = new BookSet();
  const listedBooks = new BookSet();
  for (const book of wantedBooks) listedBooks.add(getTitleKey(book), book.author);

  function planEntry(entry: ListEntry): ListEntry {
    const skipEntry = (skipReason: SkipReason) => ({ ...entry, skipReason });
    const errors = findBookErrors(entry);
    const error = errors.title ?? errors.author;
    if (error) return skipEntry({ code: error });

    const book = createTitledBook(entry.title);
    const titleKey = getTitleKey(book);
    if (listedBooks.has(titleKey, entry.author)) return skipEntry({ code: 'alreadyListed' });
    if (importedBooks.has(titleKey, entry.author)) return skipEntry({ code: 'repeated' });
    const location = locateOwnedBook(book);
    if (location) return skipEntry({ code: 'alreadyOwned', ...location });

    importedBooks.add(titleKey, entry.author);
    return entry;
  }

  return entries.map((entry) => (entry.skipReason ? entry : planEntry(entry)));
}
