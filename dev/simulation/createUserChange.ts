import type { SessionState } from '@spinehound/sync';
import type { RowChange } from '@spinehound/types';
import { selectByIndex, type Step } from './history';

/** No row has this id, so the server must reject a book on this shelf. */
export const UNKNOWN_SHELF_ID = 'ffffffff-ffff-4fff-8fff-ffffffffffff';

/** Selects one of the changes that a user could make in `state`. `lastDeletion` can be undone. */
export function createUserChange(
  state: SessionState,
  { targetIndex, variantIndex }: Step,
  newId: string,
  lastDeletion: RowChange | undefined,
): RowChange | undefined {
  const text = `Text ${targetIndex}`;
  const book = selectByIndex(state.wantedBooks, targetIndex);
  const library = selectByIndex(state.libraries, targetIndex);
  const shelf = selectByIndex(state.shelves, targetIndex);
  const ownedBook = selectByIndex(state.ownedBooks, targetIndex);

  const candidates: RowChange[] = [
    { entity: 'wantedBook', entityId: newId, fields: { title: text, active: true } },
    { entity: 'wantedBook', entityId: newId, fields: { title: text, author: text, active: true } },
    { entity: 'library', entityId: newId, fields: { name: text } },
    { entity: 'ownedBook', entityId: newId, fields: { title: text, shelfId: UNKNOWN_SHELF_ID } },
  ];
  if (lastDeletion) candidates.push({ ...lastDeletion, fields: { deleted: false } });
  if (book) {
    const row = { entity: 'wantedBook', entityId: book.id } as const;
    candidates.push(
      { ...row, fields: { title: text } },
      { ...row, fields: { author: text } },
      { ...row, fields: { title: text, author: null } },
      { ...row, fields: { active: !book.active } },
      { ...row, fields: { deleted: true } },
    );
  }
  if (library) {
    candidates.push(
      { entity: 'library', entityId: library.id, fields: { name: text } },
      { entity: 'library', entityId: library.id, fields: { deleted: true } },
      { entity: 'shelf', entityId: newId, fields: { name: text, libraryId: library.id } },
    );
  }
  if (shelf) {
    const location = { shelfId: shelf.id, libraryId: shelf.libraryId };
    candidates.push(
      { entity: 'shelf', entityId: shelf.id, fields: { position: targetIndex } },
      { entity: 'shelf', entityId: shelf.id, fields: { deleted: true } },
      { entity: 'ownedBook', entityId: newId, fields: { title: text, ...location } },
    );
    if (ownedBook)
      candidates.push({ entity: 'ownedBook', entityId: ownedBook.id, fields: location });
  }
  return selectByIndex(candidates, variantIndex);
}
