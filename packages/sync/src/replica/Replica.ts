import { getRowKey } from '@spinehound/logic';
import type { Edit, SyncedRow } from '@spinehound/types';
import type { SyncPlatform } from '../platform';
import { ServerClock } from '../ServerClock';
import { AccountStorage, type ChunksByCollection } from './AccountStorage';
import { ChunkedCollection, type CollectionUpdate } from './ChunkedCollection';
import type { Manifest, Rejection, ReplicaMetadata } from './format';
import { RowView } from './RowView';

export interface ReplicaUpdate {
  rows?: CollectionUpdate<SyncedRow>;
  edits?: CollectionUpdate<Edit>;
  rejections?: CollectionUpdate<Rejection>;
  metadata?: Partial<ReplicaMetadata>;
}

/** One account's stored state, mirrored in memory. Memory changes only after storage has. */
export class Replica {
  /** The rows as the server last sent them. */
  readonly rows = new ChunkedCollection<SyncedRow>(getRowKey);
  /** The queue of pending edits. */
  readonly edits = new ChunkedCollection<Edit>((edit) => edit.id);
  readonly rejections = new ChunkedCollection<Rejection>((rejection) => rejection.editId);
  readonly view = new RowView(this.rows);
  readonly clock: ServerClock;
  onChange?: () => void;

  private constructor(
    private readonly platform: SyncPlatform,
    readonly storage: AccountStorage,
    private manifest: Manifest,
  ) {
    this.clock = new ServerClock(platform.deviceClock, manifest.clockAnchor);
  }

  /** Resolves to null if the device stores nothing for `accountId`. */
  static open(platform: SyncPlatform, accountId: string): Promise<Replica | null> {
    const storage = new AccountStorage(platform, accountId);
    return storage.runExclusive(async () => {
      const manifest = await storage.readManifest();
      if (!manifest) return null;
      const replica = new Replica(platform, storage, manifest);
      await replica.loadChangedChunks(undefined, manifest);
      return replica;
    });
  }

  get metadata(): ReplicaMetadata {
    return this.manifest.metadata;
  }

  /**
   * Under the storage lock, loads what other instances wrote, then calls `createUpdate` and writes
   * its result atomically.
   */
  update(createUpdate: () => ReplicaUpdate | undefined): Promise<void> {
    return this.storage.runExclusive(async () => {
      const storedManifest = await this.storage.readManifest();
      if (!storedManifest) throw new Error('The replica has been wiped from storage.');
      if (storedManifest.revision !== this.manifest.revision) {
        await this.loadChangedChunks(this.manifest, storedManifest);
      }
      const update = createUpdate();
      if (update) await this.writeUpdate(update);
    });
  }

  /** Loads what other instances wrote. */
  refresh(): Promise<void> {
    return this.update(() => undefined);
  }

  private async writeUpdate(update: ReplicaUpdate): Promise<void> {
    const chunks = {
      rows: this.rows.planChunks(update.rows),
      edits: this.edits.planChunks(update.edits),
      rejections: this.rejections.planChunks(update.rejections),
    };
    const content = {
      chunkRevisions: this.manifest.chunkRevisions,
      clockAnchor: this.clock.createAnchor(),
      metadata: { ...this.metadata, ...update.metadata },
    };
    this.applyChunks(await this.storage.writeManifest(content, chunks), chunks);
    this.platform.coordinator.notifyOthers();
  }

  private async loadChangedChunks(known: Manifest | undefined, current: Manifest): Promise<void> {
    this.applyChunks(current, {
      rows: await this.storage.readChangedChunks('rows', known, current),
      edits: await this.storage.readChangedChunks('edits', known, current),
      rejections: await this.storage.readChangedChunks('rejections', known, current),
    });
  }

  private applyChunks(manifest: Manifest, chunks: ChunksByCollection): void {
    this.manifest = manifest;
    this.rejections.replaceChunks(chunks.rejections);
    this.view.applyDiffs(
      this.rows.replaceChunks(chunks.rows),
      this.edits.replaceChunks(chunks.edits),
    );
    this.onChange?.();
  }
}
