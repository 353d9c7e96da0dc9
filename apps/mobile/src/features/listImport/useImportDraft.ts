import { markDuplicates, type BookList, type BookValues } from '@spinehound/logic';
import { useMemo, useState } from 'react';
import { useCapacity } from '../../session/useCapacity';
import { useWantedBooks } from '../../session/useRows';
import { useInventory } from '../books/useInventory';
import { getFreeCapacity } from '../capacity/getFreeCapacity';
import { createDraftRows } from './draftRows';

/** Stops updating while `isFrozen`, or saving would turn every row into a duplicate of itself. */
function useExistingBooks(isFrozen: boolean) {
  const wantedBooks = useWantedBooks();
  const freeCapacity = getFreeCapacity(useCapacity());
  const [snapshot, setSnapshot] = useState({ wantedBooks, freeCapacity });
  const isStale = snapshot.wantedBooks !== wantedBooks || snapshot.freeCapacity !== freeCapacity;
  if (isStale && !isFrozen) setSnapshot({ wantedBooks, freeCapacity });
  return snapshot;
}

/** The rows of the preview, with the user's selections and corrections applied. */
export function useImportDraft({ entries: originalEntries, format }: BookList, isSaving: boolean) {
  const { wantedBooks, freeCapacity } = useExistingBooks(isSaving);
  const inventory = useInventory();
  const [entries, setEntries] = useState(originalEntries);
  const [selectionOverrides, setSelectionOverrides] = useState(new Map<number, boolean>());

  // A list can hold a title twice, and its export must import back unchanged.
  const allowRepeats = format === 'spinehound';
  const markedEntries = useMemo(
    () => markDuplicates(entries, wantedBooks, inventory, { allowRepeats }),
    [entries, wantedBooks, inventory, allowRepeats],
  );
  const rows = useMemo(
    () => createDraftRows(markedEntries, selectionOverrides, freeCapacity),
    [markedEntries, selectionOverrides, freeCapacity],
  );

  function setRowSelected(rowIndex: number, isSelected: boolean): void {
    setSelectionOverrides((overrides) => new Map(overrides).set(rowIndex, isSelected));
  }

  function correctRow(rowIndex: number, values: BookValues): void {
    setEntries(
      entries.map((entry, index) =>
        index === rowIndex ? { ...entry, ...values, skipReason: undefined } : entry,
      ),
    );
  }

  const isModified = entries !== originalEntries || selectionOverrides.size > 0;
  return { rows, isModified, setRowSelected, correctRow };
}
