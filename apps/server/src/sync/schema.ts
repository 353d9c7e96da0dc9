import type { EntityName, Fields, RejectionCode, SyncedRow } from '@spinehound/types';
import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestampColumn } from '../db/columns';
import { userIdColumn } from '../users/schema';

export const IS_ACTIVE_ROW = sql`fields->>'active' = 'true' and fields->>'deleted' = 'false'`;

/** Wanted books, libraries, shelves and owned books. A deleted row stays, marked `deleted`. */
export const syncedRows = pgTable(
  'synced_rows',
  {
    userId: userIdColumn(),
    entity: text().$type<EntityName>().notNull(),
    entityId: uuid().notNull(),
    fields: jsonb().$type<Fields>().notNull(),
    stamps: jsonb().$type<SyncedRow['stamps']>().notNull(),
    sequence: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.entityId, table.entity] }),
    index().on(table.userId, table.sequence),
    index('synced_rows_active_index').on(table.userId).where(IS_ACTIVE_ROW),
    index('synced_rows_library_index')
      .on(table.userId, sql`(fields->>'libraryId')`)
      .where(sql`fields->>'libraryId' is not null`),
    uniqueIndex('synced_rows_share_token_index')
      .on(sql`(fields->>'shareToken')`)
      .where(sql`fields->>'shareToken' is not null`),
  ],
);

/** Per-account counters, kept so that no request has to count rows. Created by the first write. */
export const syncStates = pgTable('sync_states', {
  userId: userIdColumn().primaryKey(),
  /** The last number given to a changed row or to a change of the account. */
  sequence: bigint({ mode: 'number' }).notNull(),
  accountVersion: integer().notNull().default(0),
  /** Incremented by every save of rows or verdicts, for optimistic concurrency. */
  writeCount: bigint({ mode: 'number' }).notNull().default(0),
  /** Includes the deleted rows. */
  rowCount: integer().notNull().default(0),
  deletedRowCount: integer().notNull().default(0),
  activeCount: integer().notNull().default(0),
});

export const editVerdicts = pgTable(
  'edit_verdicts',
  {
    userId: userIdColumn(),
    editId: uuid().notNull(),
    /** Null for an accepted edit. */
    rejectionCode: text().$type<RejectionCode>(),
    expiresAt: timestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.editId] }), index().on(table.expiresAt)],
);

/** Empty until the first restore, and one row from then on. */
export const syncEpoch = pgTable('sync_epoch', { epoch: text().primaryKey() });
