import type { Account, Edit, EntityName, SyncedRow } from '@spinehound/types';
import type { ClockAnchor } from '../ServerClock';

// These types are the stored format. Changing one needs a new version and a migration.
export const FORMAT_VERSION = 1;

/** An edit that the server refused, kept with the user's text until the user dismisses it. */
export interface Rejection {
  editId: string;
  code: string;
  entity: EntityName;
  /** The title of a book, or the name of a library or shelf. */
  title: string | null;
  author: string | null;
}

export interface CollectionItems {
  rows: SyncedRow;
  edits: Edit;
  rejections: Rejection;
}
export type CollectionName = keyof CollectionItems;

export interface ReplicaMetadata {
  account: Account;
  accountVersion: number;
  cursor: string | null;
  /** Whether a pull has ever reached the last page. */
  hasSynced: boolean;
  epochChangeCount: number;
}

export interface Manifest {
  formatVersion: number;
  /** A random value that each write replaces. */
  revision: string;
  /** The revision that last wrote each chunk, by collection and chunk index. */
  chunkRevisions: Record<CollectionName, Record<string, string>>;
  clockAnchor: ClockAnchor;
  metadata: ReplicaMetadata;
}
