import { z } from 'zod';
import { entityNameSchema, idSchema, timeSchema } from './entities';

export const MAX_EDITS_PER_BATCH = 500;
export const MAX_WAIT_SECONDS = 55;
/** Counts the rows of all four entities that are not marked `deleted`. */
export const MAX_ROWS_PER_ACCOUNT = 200_000;
/** Also counts the deleted rows, which stay stored. */
export const MAX_STORED_ROWS_PER_ACCOUNT = 500_000;

/** The error code of a 409 response to a cursor from before a database restore. */
export const EPOCH_CHANGED_CODE = 'epoch_changed';

const fieldsSchema = z.record(z.string(), z.union([z.string(), z.boolean(), z.null(), z.number()]));
export type Fields = z.infer<typeof fieldsSchema>;

export const editSchema = z.object({
  id: idSchema,
  entity: entityNameSchema,
  entityId: idSchema,
  updatedAt: timeSchema,
  fields: fieldsSchema,
  stamps: z
    .record(z.string(), timeSchema)
    .optional()
    .describe('Overrides `updatedAt` per field, for a row that is resent after a restore.'),
});
export type Edit = z.infer<typeof editSchema>;

export const syncedRowSchema = z.object({
  entity: entityNameSchema,
  entityId: z.string(),
  fields: fieldsSchema,
  stamps: z.record(z.string(), z.string()).describe('When each field was last written.'),
});
export type SyncedRow = z.infer<typeof syncedRowSchema>;
export type RowReference = Pick<SyncedRow, 'entity' | 'entityId'>;

export type RejectionCode =
  'invalid_edit' | 'invalid_text' | 'missing_fields' | 'missing_parent' | 'row_limit';

export const pushRequestSchema = z.object({
  // Only `id` is validated here, so that one invalid edit does not fail the batch.
  edits: z
    .array(z.looseObject({ id: z.string().max(100) }))
    .max(MAX_EDITS_PER_BATCH)
    .describe('Each is `{id, entity, entityId, updatedAt, fields, stamps?}`.'),
  cursor: z.string().optional().describe("The client's cursor, to detect a restore first."),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

export const pushResponseSchema = z.object({
  // A string and not an enum, so that an older client accepts a newer server's codes.
  rejected: z.array(z.object({ id: z.string(), code: z.string() })),
});
export type PushResponse = z.infer<typeof pushResponseSchema>;

export const pullQuerySchema = z.object({
  since: z.string().optional().describe('The last cursor. Absent on the first pull.'),
  wait: z.coerce
    .number()
    .min(0)
    .default(0)
    .describe(`Seconds to wait for a change, capped at ${MAX_WAIT_SECONDS}.`),
});

export const pullResponseSchema = z.object({
  cursor: z.string(),
  more: z.boolean(),
  changes: z.array(syncedRowSchema),
  accountVersion: z.number().describe('Changes when the response of `GET /me` does.'),
  serverTime: z.iso.datetime(),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;
