import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import type { SessionState } from '@spinehound/sync';
import { pushResponseSchema, type Edit, type RowChange, type SyncedRow } from '@spinehound/types';
import { UNKNOWN_SHELF_ID } from './createUserChange';
import { ReferenceModel, type ModelRow } from './ReferenceModel';
import type { WireRequest, WireResponse } from './SimulatedNetwork';

type FlatRow = { id: string } & Record<string, unknown>;

function listRows(state: SessionState): FlatRow[] {
  return [...state.wantedBooks, ...state.libraries, ...state.shelves, ...state.ownedBooks];
}

function isOrphan(edit: Edit): boolean {
  return edit.fields.shelfId === UNKNOWN_SHELF_ID;
}

function assertRowsMatch(actualRows: FlatRow[], expectedRows: ModelRow[], holder: string): void {
  const listIds = (rows: { id: string }[]) => rows.map((row) => row.id).toSorted();
  assert.deepEqual(listIds(actualRows), listIds(expectedRows), `${holder} has the wrong rows.`);
  for (const { id, registers } of expectedRows) {
    const actual: FlatRow = { id, deleted: false, ...actualRows.find((row) => row.id === id) };
    for (const [field, { value }] of Object.entries(registers)) {
      assert.equal(actual[field], value, `${holder} has the wrong ${field} in row ${id}.`);
    }
  }
}

/** Observes what users save and what the server receives, and asserts the invariants of sync. */
export class Oracle {
  readonly model = new ReferenceModel();
  private readonly savedChanges: RowChange[] = [];
  /** Unlike the model, this is not rolled back by a restore. */
  private readonly receivedEdits = new Map<string, { edit: Edit; receivedAtMs: number }>();

  constructor(private readonly startMs: number) {}

  observeSave(change: RowChange, state: SessionState): void {
    this.savedChanges.push(change);
    const row = listRows(state).find(({ id }) => id === change.entityId);
    const { deleted, ...fields } = change.fields;
    if (deleted) assert.equal(row, undefined, 'A deleted row is still visible.');
    else if (row) assert.deepEqual(row, { ...row, ...fields }, 'A saved change is not visible.');
  }

  observeExchange(request: WireRequest, response: WireResponse, nowMs: number): void {
    assert.ok([200, 401, 409].includes(response.status), `Unexpected response: ${response.data}`);
    if (request.path !== '/sync' || !request.body || response.status !== 200) return;

    const { edits } = JSON.parse(request.body) as { edits: Edit[] };
    const { rejected } = pushResponseSchema.parse(JSON.parse(response.data));
    const expected = edits.filter(isOrphan).map(({ id }) => ({ id, code: 'missing_parent' }));
    assert.deepEqual(rejected, expected, 'The server rejected the wrong edits.');

    this.model.applyBatch(
      edits.filter((edit) => !isOrphan(edit)),
      nowMs,
    );
    for (const edit of edits) {
      const isNewUserEdit = !edit.stamps && !this.receivedEdits.has(edit.id);
      if (isNewUserEdit) this.receivedEdits.set(edit.id, { edit, receivedAtMs: nowMs });
    }
  }

  assertServerRows(rows: SyncedRow[]): void {
    const flatRows = rows.map(({ entityId, fields }) => ({ ...fields, id: entityId }));
    assertRowsMatch(flatRows, [...this.model.state.rows.values()], 'The server');
    this.assertEachSaveArrivedOnce();
    this.assertNoWriteLost(rows);
  }

  assertDeviceState(state: SessionState): void {
    assert.equal(state.syncStatus.pendingEditCount, 0, 'A device still has pending edits.');
    assertRowsMatch(listRows(state), this.model.listVisibleRows(), 'A device');
  }

  private assertEachSaveArrivedOnce(): void {
    const unmatched = [...this.receivedEdits.values()].map(({ edit }) => edit);
    for (const { entityId, fields } of this.savedChanges) {
      const index = unmatched.findIndex(
        (edit) => edit.entityId === entityId && isDeepStrictEqual(edit.fields, fields),
      );
      assert.notEqual(index, -1, `A saved change of row ${entityId} never reached the server.`);
      unmatched.splice(index, 1);
    }
    assert.deepEqual(unmatched, [], 'The server received edits that nobody saved.');
  }

  /** Each write must stand or have yielded to a later one, even if a restore had erased it. */
  private assertNoWriteLost(rows: SyncedRow[]): void {
    for (const { edit, receivedAtMs } of this.receivedEdits.values()) {
      const stampMs = Math.min(Date.parse(edit.updatedAt), receivedAtMs);
      assert.ok(stampMs >= this.startMs, `Edit ${edit.id} is stamped by a wrong wall clock.`);
      if (isOrphan(edit)) continue;
      const stamps = rows.find((row) => row.entityId === edit.entityId)?.stamps;
      for (const field of Object.keys(edit.fields)) {
        assert.ok(Date.parse(stamps?.[field] ?? '') >= stampMs, `Edit ${edit.id} has been lost.`);
      }
    }
  }
}
