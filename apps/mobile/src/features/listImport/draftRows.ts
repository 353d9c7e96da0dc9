import type { ListEntry } from '@spinehound/logic';

export interface DraftRow {
  /** The index of the entry in the imported list. */
  index: number;
  entry: ListEntry;
  isSelected: boolean;
  isActive: boolean;
}

/**
 * Selects the entries that have no skip reason, unless `selectionOverrides` says otherwise, and
 * activates the first `freeCapacity` of them.
 */
export function createDraftRows(
  entries: readonly ListEntry[],
  selectionOverrides: ReadonlyMap<number, boolean>,
  freeCapacity: number,
): DraftRow[] {
  let activeCount = 0;
  return entries.map((entry, index) => {
    const isSelected = selectionOverrides.get(index) ?? !entry.skipReason;
    const isActive = isSelected && !entry.isPaused && activeCount < freeCapacity;
    if (isActive) activeCount++;
    return { index, entry, isSelected, isActive };
  });
}
