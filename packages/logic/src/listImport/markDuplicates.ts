import type { WantedBook } from '@spinehound/types';
import { createTitledBook, getTitleKey } from '../duplicates/findDuplicates';
import { createOwnedBookLocator, type Inventory } from '../duplicates/ownedLocations';
import { BookSet } from './BookSet';
import type { ListEntry, SkipReason } from './listEntry';

/** Adds a `skipReason` to each entry that is listed, is owned or repeats an earlier entry. */
export function markDuplicates(
  entries: readonly ListEntry[],
  wantedBooks: readonly WantedBook[],
  inventory: Inventory,
  { allowRepeats = false } = {},
): ListEntry[] {
  const locateOwnedBook = createOwnedBookLocator(inventory);
  const importedBooks = new BookSet();
  const listedBooks = new BookSet();
  for (const book of wantedBooks) listedBooks.add(getTitleKey(book), book.author);

  function markDuplicate(entry: ListEntry): ListEntry {
    const skipEntry = (skipReason: SkipReason) => ({ ...entry, skipReason });
    const book = createTitledBook(entry.title);
    const titleKey = getTitleKey(book);
    if (listedBooks.has(titleKey, entry.author)) return skipEntry({ code: 'alreadyListed' });
    if (importedBooks.has(titleKey, entry.author)) return skipEntry({ code: 'repeated' });
    const location = locateOwnedBook(book);
    if (location) return skipEntry({ code: 'alreadyOwned', ...location });

    if (!allowRepeats) importedBooks.add(titleKey, entry.author);
    return entry;
  }

  return entries.map((entry) => (entry.skipReason ? entry : markDuplicate(entry)));
}
