import type { Edit, EntityName, Fields, RowReference, SyncedRow } from '@spinehound/types';
import { normalizeTitle } from '../matching/normalizeTitle';
import { raiseStampAbove } from './stamps';

export type RowUpdate = Omit<Edit, 'id'>;

export function getRowKey({ entity, entityId }: RowReference): string {
  return `${entity}/${entityId}`;
}

/** Defaults carry no stamp, so any write replaces them. */
function getDefaultFields(entity: EntityName, createdAt: string): Fields {
  switch (entity) {
    case 'wantedBook':
      return { author: null, active: false, deactivatedAt: null, lastFoundAt: null, createdAt };
    case 'library':
      return { shared: false, shareToken: null, createdAt };
    case 'shelf':
      return { position: 0 };
    case 'ownedBook':
      return { author: null, addedAt: createdAt };
  }
}

/** The later stamp wins. At equal stamps the greater JSON text does, so `true` beats `false`. */
function isLaterWrite(
  row: SyncedRow,
  field: string,
  value: Fields[string],
  stamp: string,
): boolean {
  const currentStamp = row.stamps[field];
  if (currentStamp === undefined) return true;
  if (stamp !== currentStamp) return stamp > currentStamp;
  return JSON.stringify(value) > JSON.stringify(row.fields[field]);
}

/** Sets the fields of `row` that follow from the others. */
function deriveFields({ entity, fields, stamps }: SyncedRow, previousRow?: SyncedRow): void {
  if (typeof fields.title === 'string' && fields.title !== previousRow?.fields.title) {
    fields.normTitle = normalizeTitle(fields.title);
  }
  if (entity === 'wantedBook') {
    fields.updatedAt = Object.values(stamps).reduce((a, b) => (a > b ? a : b), '');
    if (fields.active || stamps.deactivatedAt !== stamps.active) fields.deactivatedAt = null;
  }
  if (entity === 'library') {
    // Deleting ends sharing as a write of its own, so undoing the deletion revives no link.
    if (fields.deleted && fields.shared && stamps.deleted) {
      fields.shared = false;
      stamps.shared = raiseStampAbove(stamps.deleted, stamps.shared);
    }
    if (!fields.shared) fields.shareToken = null;
  }
}

/** Returns `row` with `update` merged in, last write wins per field. `row` is not modified. */
export function mergeEdit(row: SyncedRow | undefined, update: RowUpdate): SyncedRow {
  const { entity, entityId, updatedAt } = update;
  const mergedRow: SyncedRow = {
    entity,
    entityId,
    fields: row ? { ...row.fields } : { ...getDefaultFields(entity, updatedAt), deleted: false },
    stamps: { ...row?.stamps },
  };
  for (const [field, value] of Object.entries(update.fields)) {
    const stamp = update.stamps?.[field] ?? updatedAt;
    if (!isLaterWrite(mergedRow, field, value, stamp)) continue;
    mergedRow.fields[field] = value;
    mergedRow.stamps[field] = stamp;
  }
  deriveFields(mergedRow, row);
  return mergedRow;
}

/** Returns `now`, raised if necessary so that a write of `fields` replaces the values in `row`. */
export function getWinningStamp(row: SyncedRow | undefined, fields: Fields, now: string): string {
  return Object.keys(fields).reduce(
    (stamp, field) => raiseStampAbove(stamp, row?.stamps[field]),
    now,
  );
}
