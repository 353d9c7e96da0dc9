import { formatStamp } from '@spinehound/logic';
import { idSchema, type PushRequest, type PushResponse } from '@spinehound/types';
import type { Transaction } from '../../db/database';
import { lockUser } from '../../users/lockUser';
import { assertSameEpoch, parseCursor } from '../cursor';
import { saveRows, type EditVerdict } from '../saveRows';
import { loadPushState } from './loadPushState';
import { parseEdit } from './parseEdit';
import { getParentReference, RowBatch } from './RowBatch';

/** An edit resent later than this is merged again, which its stamp normally makes a no-op. */
const VERDICT_LIFETIME_MS = 180 * 24 * 60 * 60 * 1000;

/** Applies a batch in order. An edit that was received before only gets its first verdict. */
export async function pushEdits(
  transaction: Transaction,
  userId: string,
  request: PushRequest,
  nowMs: number,
): Promise<PushResponse & { hasActiveRow: boolean }> {
  const items = request.edits.map((input) => ({
    sentId: input.id,
    editId: idSchema.safeParse(input.id).data,
    ...parseEdit(input),
  }));
  const editIds = items.flatMap((item) => item.editId ?? []);
  const validEdits = items.flatMap((item) => ('edit' in item ? item.edit : []));
  const parents = validEdits.flatMap((edit) => getParentReference(edit) ?? []);

  await lockUser(transaction, userId);
  const state = await loadPushState(transaction, userId, editIds, [...validEdits, ...parents]);
  assertSameEpoch(parseCursor(request.cursor), state.head);

  const expiresAt = formatStamp(nowMs + VERDICT_LIFETIME_MS);
  const batch = new RowBatch(state.rows, state.accountRowCount, formatStamp(nowMs));
  const newVerdicts: EditVerdict[] = [];
  const rejected: PushResponse['rejected'] = [];
  for (const item of items) {
    const { editId } = item;
    if (editId && !(editId in state.verdicts)) {
      const rejectionCode = 'edit' in item ? batch.applyEdit(item.edit) : item.code;
      state.verdicts[editId] = rejectionCode;
      newVerdicts.push({ editId, rejectionCode, expiresAt });
    }
    const code = editId ? state.verdicts[editId] : 'invalid_edit';
    if (code) rejected.push({ id: item.sentId, code });
  }

  const writes = batch.getWrites();
  await saveRows(transaction, userId, writes, newVerdicts);
  return { rejected, hasActiveRow: writes.some(({ row }) => row.fields.active) };
}
