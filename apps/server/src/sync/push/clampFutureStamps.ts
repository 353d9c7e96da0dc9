import { raiseStampAbove } from '@spinehound/logic';
import type { Edit, SyncedRow } from '@spinehound/types';

/**
 * Replaces each stamp after `now` by the later of `now` and the field's stamp plus 1 ms. A device
 * whose clock runs ahead then wins this write, but does not win against writes that follow it.
 */
export function clampFutureStamps(edit: Edit, row: SyncedRow | undefined, now: string): Edit {
  const stamps: SyncedRow['stamps'] = {};
  for (const field of Object.keys(edit.fields)) {
    const stamp = edit.stamps?.[field] ?? edit.updatedAt;
    stamps[field] = stamp > now ? raiseStampAbove(now, row?.stamps[field]) : stamp;
  }
  return { ...edit, stamps, updatedAt: edit.updatedAt > now ? now : edit.updatedAt };
}
