import { formatStamp } from '@spinehound/logic';
import {
  entityNameSchema,
  writableFieldSchemas,
  type Edit,
  type Fields,
  type SyncedRow,
} from '@spinehound/types';
import type { Replica, ReplicaUpdate } from '../replica/Replica';

/** Equals no version of the server, so that the next pull requests the account again. */
const UNKNOWN_ACCOUNT_VERSION = -1;

function createResendEdit(row: SyncedRow, id: string): Edit {
  const { entity, entityId } = row;
  const fields: Fields = {};
  const stamps: SyncedRow['stamps'] = {};
  for (const [field, stamp] of Object.entries(row.stamps)) {
    if (!(field in writableFieldSchemas[entity].shape)) continue;
    // False loses a tie, so this ends only a link that was revoked or replaced after the backup.
    fields[field] = field === 'shared' ? false : (row.fields[field] ?? null);
    stamps[field] = stamp;
  }
  // A row that the server no longer has takes its creation date from `updatedAt`.
  const updatedAt = String(row.fields.createdAt ?? row.fields.addedAt ?? formatStamp(0));
  return { id, entity, entityId, updatedAt, fields, stamps };
}

function orderParentsFirst(edits: Edit[]): Edit[] {
  return entityNameSchema.options.flatMap((name) => edits.filter(({ entity }) => entity === name));
}

/** Returns the edits that recreate the confirmed rows of `replica`, and its pending edits. */
function createRecoveryEdits(replica: Replica, createUuid: () => string): Edit[] {
  const resendEdits = replica.rows.listItems().map((row) => createResendEdit(row, createUuid()));
  return orderParentsFirst([...resendEdits, ...replica.edits.listItems()]);
}

/** After a database restore, turns every confirmed row into a pending edit and drops the cursor. */
export function planEpochRecovery(replica: Replica, createUuid: () => string): ReplicaUpdate {
  return {
    rows: { removeKeys: replica.rows.listKeys() },
    edits: {
      removeKeys: replica.edits.listKeys(),
      put: createRecoveryEdits(replica, createUuid),
    },
    metadata: {
      cursor: null,
      accountVersion: UNKNOWN_ACCOUNT_VERSION,
      epochChangeCount: replica.metadata.epochChangeCount + 1,
    },
  };
}

/** Queues all of `source`, whose account a restore has lost, for the account that replaces it. */
export function planAccountRecovery(source: Replica, createUuid: () => string): ReplicaUpdate {
  return {
    edits: { put: createRecoveryEdits(source, createUuid) },
    rejections: { put: source.rejections.listItems() },
  };
}
