import { isDeepStrictEqual } from 'node:util';
import { getRowKey, mergeEdit } from '@spinehound/logic';
import {
  MAX_ROWS_PER_ACCOUNT,
  MAX_STORED_ROWS_PER_ACCOUNT,
  type Edit,
  type EntityName,
  type RejectionCode,
  type RowReference,
  type SyncedRow,
} from '@spinehound/types';
import type { RowWrite } from '../saveRows';
import { clampFutureStamps } from './clampFutureStamps';
import type { PushState } from './createPushStateLoader';

const REQUIRED_FIELDS: Record<EntityName, string[]> = {
  wantedBook: ['title'],
  library: ['name'],
  shelf: ['name', 'libraryId'],
  ownedBook: ['title', 'shelfId'],
};

/** Returns the parent row that `edit` names, if it names one. */
export function getParentReference({ entity, fields }: Edit): RowReference | undefined {
  const entityId = entity === 'shelf' ? fields.libraryId : fields.shelfId;
  if (typeof entityId !== 'string') return undefined;
  return { entity: entity === 'shelf' ? 'library' : 'shelf', entityId };
}

/** Applies edits in memory to `state.rows`, which hold every row and parent that they name. */
export class RowBatch {
  private readonly storedRows: Map<string, SyncedRow>;
  private readonly changedRows = new Map<string, SyncedRow>();
  private rowCount: number;
  private deletedRowCount: number;

  constructor(
    state: PushState,
    private readonly now: string,
  ) {
    this.storedRows = new Map(state.rows.map((row) => [getRowKey(row), row]));
    this.rowCount = state.rowCount;
    this.deletedRowCount = state.deletedRowCount;
  }

  /** Returns null if `edit` is accepted. A rejected edit changes nothing. */
  applyEdit(edit: Edit): RejectionCode | null {
    const row = this.findRow(edit);
    if (!row) {
      if (REQUIRED_FIELDS[edit.entity].some((field) => !(field in edit.fields))) {
        return 'missing_fields';
      }
      if (this.isAccountFull()) return 'row_limit';
    }

    const parentReference = getParentReference(edit);
    const parent = parentReference && this.findRow(parentReference);
    if (parentReference && !parent) return 'missing_parent';

    // A shelf stays in its library, and a book is in the library of its shelf.
    const { libraryId } = edit.fields;
    const expectedLibraryId = parent?.fields.libraryId ?? row?.fields.libraryId;
    if (libraryId && expectedLibraryId && libraryId !== expectedLibraryId) return 'invalid_edit';

    const mergedRow = mergeEdit(row, clampFutureStamps(edit, row, this.now));
    if (edit.entity === 'ownedBook') {
      const hasMoved = mergedRow.fields.shelfId !== row?.fields.shelfId;
      mergedRow.fields.libraryId = (hasMoved ? parent : row)?.fields.libraryId ?? null;
    }

    if (!row) this.rowCount += 1;
    if (row?.fields.deleted) this.deletedRowCount -= 1;
    if (mergedRow.fields.deleted) this.deletedRowCount += 1;
    if (!isDeepStrictEqual(mergedRow, row)) this.changedRows.set(getRowKey(edit), mergedRow);
    return null;
  }

  getWrites(): RowWrite[] {
    return [...this.changedRows].map(([key, row]) => ({
      row,
      previousRow: this.storedRows.get(key),
    }));
  }

  private isAccountFull(): boolean {
    return (
      this.rowCount - this.deletedRowCount >= MAX_ROWS_PER_ACCOUNT ||
      this.rowCount >= MAX_STORED_ROWS_PER_ACCOUNT
    );
  }

  private findRow(reference: RowReference): SyncedRow | undefined {
    const key = getRowKey(reference);
    return this.changedRows.get(key) ?? this.storedRows.get(key);
  }
}
