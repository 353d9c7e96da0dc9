import type { Library, OwnedBook, Shelf } from '@spinehound/types';

/** The sheet that is open over Libraries or Library Detail, and what it acts on. */
export type SheetRequest =
  | { kind: 'newLibrary' }
  | { kind: 'libraryMenu' | 'deleteLibrary'; library: Library }
  | { kind: 'share' | 'newShelf' | 'reorderShelves'; libraryId: string }
  | { kind: 'rename'; entity: 'library' | 'shelf'; row: Library | Shelf }
  | { kind: 'shelfMenu' | 'deleteShelf' | 'addBook'; shelf: Shelf }
  | { kind: 'editBook'; book: OwnedBook };

/** Opens the sheet of `request`, or closes the open one when given null. */
export type SetSheet = (request: SheetRequest | null) => void;
