import type { Account } from '@spinehound/types';
import type { SyncPlatform } from '../platform';
import type { Chunks } from './ChunkedCollection';
import { FORMAT_VERSION, type CollectionItems, type CollectionName, type Manifest } from './format';

// SQLite on older Android versions allows 999 parameters in a statement.
const MAX_KEYS_PER_CALL = 500;
const ACCOUNT_KEY = /^accounts\/([^/]+)\//;
const COLLECTION_NAMES: CollectionName[] = ['rows', 'edits', 'rejections'];

export type ChunksByCollection = { [Name in CollectionName]: Chunks<CollectionItems[Name]> };

type StorageEntry = [key: string, value: string];
type ChunkEntries = Record<'added' | 'replaced' | 'emptied', StorageEntry[]>;

function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / MAX_KEYS_PER_CALL) }, (_, index) =>
    items.slice(index * MAX_KEYS_PER_CALL, (index + 1) * MAX_KEYS_PER_CALL),
  );
}

/**
 * Returns the `setMany` calls of one write. Readers ignore a chunk that the manifest does not list,
 * so a large write stays atomic if added chunks precede the manifest and emptied ones follow it.
 */
function planWriteCalls(chunks: ChunkEntries, manifestEntry: StorageEntry): StorageEntry[][] {
  const { added, replaced, emptied } = chunks;
  const calls = [
    ...splitIntoBatches(added),
    [...replaced, manifestEntry],
    ...splitIntoBatches(emptied),
  ];
  const allEntries = calls.flat();
  return allEntries.length <= MAX_KEYS_PER_CALL ? [allEntries] : calls;
}

export async function listStoredAccountIds({ storage }: SyncPlatform): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return [...new Set(keys.flatMap((key) => ACCOUNT_KEY.exec(key)?.[1] ?? []))];
}

/** Reads and writes the stored values of one account. Callers wrap each use in `runExclusive`. */
export class AccountStorage {
  private readonly keyPrefix: string;
  private readonly manifestKey: string;

  constructor(
    private readonly platform: SyncPlatform,
    accountId: string,
  ) {
    this.keyPrefix = `accounts/${accountId}/`;
    this.manifestKey = `${this.keyPrefix}manifest`;
  }

  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.platform.coordinator.runExclusive(this.keyPrefix, operation);
  }

  async readManifest(): Promise<Manifest | null> {
    const json = await this.platform.storage.getItem(this.manifestKey);
    const manifest = JSON.parse(json ?? 'null') as Manifest | null;
    if (manifest && manifest.formatVersion !== FORMAT_VERSION) {
      throw new Error(`The stored formatVersion ${manifest.formatVersion} is not supported.`);
    }
    return manifest;
  }

  /** Stores a freshly fetched `account`. Rows and edits from an earlier sign-in are kept. */
  async initialize(account: Account): Promise<void> {
    const previous = await this.readManifest();
    const emptyMetadata = {
      accountVersion: 0,
      cursor: null,
      hasSynced: false,
      epochChangeCount: 0,
    };
    await this.writeManifest({
      chunkRevisions: previous?.chunkRevisions ?? { rows: {}, edits: {}, rejections: {} },
      clockAnchor: {
        serverTimeMs: Date.parse(account.serverTime),
        wallTimeMs: this.platform.deviceClock.getWallTimeMs(),
      },
      metadata: { ...emptyMetadata, ...previous?.metadata, account },
    });
  }

  /** Reads the chunks of `name` that differ between `known` and `current`. */
  async readChangedChunks<Name extends CollectionName>(
    name: Name,
    known: Manifest | undefined,
    current: Manifest,
  ): Promise<Chunks<CollectionItems[Name]>> {
    const knownRevisions: Record<string, string> = known?.chunkRevisions[name] ?? {};
    const revisions = current.chunkRevisions[name];
    const indexes = Object.keys({ ...knownRevisions, ...revisions })
      .map(Number)
      .filter((index) => revisions[index] !== knownRevisions[index]);

    const values: Record<string, string | null> = {};
    for (const keys of splitIntoBatches(indexes.map((index) => this.getChunkKey(name, index)))) {
      Object.assign(values, await this.platform.storage.getMany(keys));
    }
    return new Map(
      indexes.map((index) => {
        const json = revisions[index] ? values[this.getChunkKey(name, index)] : '[]';
        if (!json) throw new Error(`Stored chunk ${index} of ${name} is missing.`);
        return [index, JSON.parse(json) as CollectionItems[Name][]];
      }),
    );
  }

  /** Writes the manifest and `changedChunks` atomically, and returns the new manifest. */
  async writeManifest(
    content: Pick<Manifest, 'chunkRevisions' | 'clockAnchor' | 'metadata'>,
    changedChunks?: ChunksByCollection,
  ): Promise<Manifest> {
    const revision = this.platform.createUuid().slice(-12);
    const chunkRevisions = { ...content.chunkRevisions };
    const entries: ChunkEntries = { added: [], replaced: [], emptied: [] };
    for (const name of COLLECTION_NAMES) {
      chunkRevisions[name] = { ...chunkRevisions[name] };
      for (const [index, items] of changedChunks?.[name] ?? []) {
        const entry: StorageEntry = [this.getChunkKey(name, index), JSON.stringify(items)];
        if (items.length > 0) {
          entries[index in chunkRevisions[name] ? 'replaced' : 'added'].push(entry);
          chunkRevisions[name][index] = revision;
        } else {
          // An emptied chunk is overwritten and not removed, which would take a second call.
          entries.emptied.push(entry);
          delete chunkRevisions[name][index];
        }
      }
    }
    const manifest = { ...content, formatVersion: FORMAT_VERSION, revision, chunkRevisions };
    for (const callEntries of planWriteCalls(entries, [
      this.manifestKey,
      JSON.stringify(manifest),
    ])) {
      await this.platform.storage.setMany(Object.fromEntries(callEntries));
    }
    return manifest;
  }

  readValue(key: string): Promise<string | null> {
    return this.platform.storage.getItem(this.getValueKey(key));
  }

  async writeValue(key: string, value: string): Promise<void> {
    // Without a manifest the account has been wiped, and nothing would remove the value.
    if (!(await this.readManifest())) return;
    await this.platform.storage.setMany({ [this.getValueKey(key)]: value });
  }

  removeValue(key: string): Promise<void> {
    return this.platform.storage.removeMany([this.getValueKey(key)]);
  }

  async wipe(): Promise<void> {
    const allKeys = await this.platform.storage.getAllKeys();
    const accountKeys = allKeys.filter((key) => key.startsWith(this.keyPrefix));
    // The manifest goes first, so that an interrupted wipe leaves no partial replica.
    for (const keys of splitIntoBatches([this.manifestKey, ...accountKeys])) {
      await this.platform.storage.removeMany(keys);
    }
  }

  private getValueKey(key: string): string {
    return `${this.keyPrefix}values/${key}`;
  }

  private getChunkKey(name: CollectionName, index: number): string {
    return `${this.keyPrefix}${name}/${index}`;
  }
}
