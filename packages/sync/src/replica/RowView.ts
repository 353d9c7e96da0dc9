import { getRowKey, hideDeletedContents, mergeEdit } from '@spinehound/logic';
import {
  librarySchema,
  ownedBookSchema,
  shelfSchema,
  wantedBookSchema,
  type Edit,
  type Library,
  type OwnedBook,
  type RowReference,
  type Shelf,
  type SyncedRow,
  type WantedBook,
} from '@spinehound/types';
import { reuseIfEqual } from '../reuseIfEqual';
import type { ChunkedCollection, CollectionDiff } from './ChunkedCollection';
import { EntityTable } from './EntityTable';

/** What the screens show, in no particular order. */
export interface VisibleRows {
  wantedBooks: readonly WantedBook[];
  libraries: readonly Library[];
  shelves: readonly Shelf[];
  ownedBooks: readonly OwnedBook[];
}

/** The confirmed rows with the pending edits laid over them, updated one changed row at a time. */
export class RowView {
  visibleRows: VisibleRows = { wantedBooks: [], libraries: [], shelves: [], ownedBooks: [] };
  private readonly editsByRowKey = new Map<string, Map<string, Edit>>();
  private readonly tables = {
    wantedBook: new EntityTable(wantedBookSchema),
    library: new EntityTable(librarySchema),
    shelf: new EntityTable(shelfSchema),
    ownedBook: new EntityTable(ownedBookSchema),
  };

  constructor(private readonly confirmedRows: ChunkedCollection<SyncedRow>) {}

  getMergedRow(reference: RowReference): SyncedRow | undefined {
    const key = getRowKey(reference);
    let row = this.confirmedRows.getItem(key);
    this.editsByRowKey.get(key)?.forEach((edit) => (row = mergeEdit(row, edit)));
    return row;
  }

  applyDiffs(rows: CollectionDiff<SyncedRow>, edits: CollectionDiff<Edit>): void {
    this.indexEdits(edits);
    const references = [...rows.written, ...edits.written, ...rows.removed, ...edits.removed];
    for (const reference of references) {
      this.tables[reference.entity].setRow(reference.entityId, this.getMergedRow(reference));
    }

    const hasLibraryChange = references.some(({ entity }) => entity !== 'wantedBook');
    this.visibleRows = {
      ...(hasLibraryChange ? this.listLibraryRows() : this.visibleRows),
      wantedBooks: this.tables.wantedBook.listEntities(),
    };
  }

  private indexEdits({ removed, written }: CollectionDiff<Edit>): void {
    for (const edit of removed) {
      const key = getRowKey(edit);
      const rowEdits = this.editsByRowKey.get(key);
      rowEdits?.delete(edit.id);
      if (rowEdits?.size === 0) this.editsByRowKey.delete(key);
    }
    for (const edit of written) {
      const key = getRowKey(edit);
      const rowEdits = this.editsByRowKey.get(key) ?? new Map<string, Edit>();
      this.editsByRowKey.set(key, rowEdits.set(edit.id, edit));
    }
  }

  private listLibraryRows(): Omit<VisibleRows, 'wantedBooks'> {
    const libraries = this.tables.library.listEntities();
    const { shelves, ownedBooks } = hideDeletedContents(libraries, {
      shelves: this.tables.shelf.listEntities(),
      ownedBooks: this.tables.ownedBook.listEntities(),
    });
    return {
      libraries,
      shelves: reuseIfEqual(this.visibleRows.shelves, shelves),
      ownedBooks: reuseIfEqual(this.visibleRows.ownedBooks, ownedBooks),
    };
  }
}
