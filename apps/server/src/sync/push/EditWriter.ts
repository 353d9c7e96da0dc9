import { DAY_MS, formatStamp } from '@spinehound/logic';
import type { PushRequest, PushResponse } from '@spinehound/types';
import type { Clock, ServerContext } from '../../context';
import { assertSameEpoch, parseCursor, type Cursor } from '../cursor';
import { prepareSaveRows, type EditVerdict, type SaveRows } from '../saveRows';
import { createPushStateLoader, type LoadPushState, type PushState } from './createPushStateLoader';
import { KeyedQueue } from './KeyedQueue';
import { parseEdit, type ParsedEdit } from './parseEdit';
import { getParentReference, RowBatch } from './RowBatch';

/** An edit resent later than this is merged again, which its stamp normally makes a no-op. */
const VERDICT_LIFETIME_MS = 180 * DAY_MS;

type PushResult = PushResponse & { hasActiveRow: boolean };

/** Applies `items` in order, in memory. An edit that was received before gets its first verdict. */
function planBatch(items: ParsedEdit[], state: PushState, nowMs: number) {
  const expiresAt = formatStamp(nowMs + VERDICT_LIFETIME_MS);
  const batch = new RowBatch(state, formatStamp(nowMs));
  const codesByEditId = new Map(state.verdicts);
  const verdicts: EditVerdict[] = [];
  const rejected: PushResponse['rejected'] = [];
  for (const item of items) {
    const { editId } = item;
    if (editId && !codesByEditId.has(editId)) {
      const rejectionCode = 'edit' in item ? batch.applyEdit(item.edit) : item.code;
      codesByEditId.set(editId, rejectionCode);
      verdicts.push({ editId, rejectionCode, expiresAt });
    }
    const code = editId ? codesByEditId.get(editId) : 'invalid_edit';
    if (code) rejected.push({ id: item.sentId, code });
  }
  return { writes: batch.getWrites(), verdicts, rejected };
}

/**
 * Writes batches with optimistic concurrency, in two round trips: it reads without the user's
 * lock, and starts again if another write to the account came before its own.
 */
export class EditWriter {
  private readonly clock: Clock;
  private readonly loadPushState: LoadPushState;
  private readonly saveRows: SaveRows;
  /** Keeps one account's batches from invalidating each other or filling the connection pool. */
  private readonly userQueue = new KeyedQueue();

  constructor({ db, clock }: ServerContext) {
    this.clock = clock;
    this.loadPushState = createPushStateLoader(db);
    this.saveRows = prepareSaveRows(db);
  }

  writeBatch(userId: string, request: PushRequest): Promise<PushResult> {
    const cursor = parseCursor(request.cursor);
    const items = request.edits.map(parseEdit);
    return this.userQueue.runInOrder(userId, () => this.writeUntilSaved(userId, items, cursor));
  }

  private async writeUntilSaved(
    userId: string,
    items: ParsedEdit[],
    cursor: Cursor | undefined,
  ): Promise<PushResult> {
    const editIds = items.flatMap((item) => item.editId ?? []);
    const edits = items.flatMap((item) => ('edit' in item ? item.edit : []));
    const references = [...edits, ...edits.flatMap((edit) => getParentReference(edit) ?? [])];
    for (;;) {
      const state = await this.loadPushState(userId, editIds, references);
      assertSameEpoch(cursor, state.head);
      const { writes, verdicts, rejected } = planBatch(items, state, this.clock.now());
      if (await this.saveRows({ userId, writes, verdicts, expectedWriteCount: state.writeCount })) {
        return { rejected, hasActiveRow: writes.some(({ row }) => row.fields.active) };
      }
    }
  }
}
