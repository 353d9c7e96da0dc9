import { formatStamp, getRowKey, getWinningStamp, mergeEdit, parseFields } from '@spinehound/logic';
import type { Edit, RowChange } from '@spinehound/types';
import type { Replica } from '../replica/Replica';

/** Validates `changes` and stamps each so that it replaces the value that the user sees. */
export function createEdits(
  replica: Replica,
  changes: readonly RowChange[],
  createUuid: () => string,
): Edit[] {
  const now = formatStamp(replica.clock.now());
  const earlierEditsByRowKey = new Map<string, Edit[]>();

  return changes.map((change) => {
    const { entity, entityId } = change;
    const parsed = parseFields(entity, change.fields);
    if ('code' in parsed) throw new Error(`The fields of ${entity} ${entityId}: ${parsed.code}.`);

    const key = getRowKey(change);
    const earlierEdits = earlierEditsByRowKey.get(key) ?? [];
    const row = earlierEdits.reduce(mergeEdit, replica.view.getMergedRow(change));
    const updatedAt = getWinningStamp(row, parsed.fields, now);
    const edit = { id: createUuid(), entity, entityId, updatedAt, fields: parsed.fields };
    earlierEditsByRowKey.set(key, [...earlierEdits, edit]);
    return edit;
  });
}
