import { markDuplicates, type BookValues, type ListEntry } from '@spinehound/logic';
import { useMemo, useState } from 'react';
import { useCapacity } from '../../session/useCapacity';
import { useWantedBooks } from '../../session/useRows';
import { useInventory } from '../books/useInventory';
import { createImportRows } from './importRows';

/** Stops updating while `isFrozen`, or saving would turn every row into a duplicate of itself. */
function useExistingBooks(isFrozen: boolean) {
  const wantedBooks = useWantedBooks();
  const { capacity, activeBookIds } = useCapacity();
  const freeCapacity = capacity - activeBookIds.size;
  const [snapshot, setSnapshot] = useState({ wantedBooks, freeCapacity });
  const isStale = snapshot.wantedBooks !== wantedBooks || snapshot.freeCapacity !== freeCapacity;
  if (isStale && !isFrozen) setSnapshot({ wantedBooks, freeCapacity });
  return snapshot;
}

/** The rows of the preview, with the user's selections and corrections applied. */
export function useImportDraft(originalEntries: ListEntry[], isSaving: boolean) {
  const { wantedBooks, freeCapacity } = useExistingBooks(isSaving);
  const inventory = useInventory();
  const [entries, setEntries] = useState(originalEntries);
  const [selectionOverrides, setSelectionOverrides] = useState(new Map<number, boolean>());

  const markedEntries = useMemo(
    () => markDuplicates(entries, wantedBooks, inventory),
    [entries, wantedBooks, inventory],
  );
  const rows = useMemo(
    () => createImportRows(markedEntries, selectionOverrides, freeCapacity),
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
