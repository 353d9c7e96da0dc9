/** Keeps a stored value under 1 MB even if every item has the longest possible text. */
const MAX_CHUNK_LENGTH = 100;

/** Items by chunk index. An empty list stands for a removed chunk. */
export type Chunks<Item> = Map<number, Item[]>;

export interface CollectionUpdate<Item> {
  /** Applied first, so that an item that is also in `put` moves to the end. */
  removeKeys?: readonly string[];
  put?: readonly Item[];
}

export interface CollectionDiff<Item> {
  removed: Item[];
  written: Item[];
}

/** An ordered set of keyed items, split so that changing one item rewrites only one chunk. */
export class ChunkedCollection<Item> {
  private readonly chunks: Chunks<Item> = new Map();
  private readonly entries = new Map<string, { item: Item; chunkIndex: number }>();

  constructor(private readonly getKey: (item: Item) => string) {}

  get size(): number {
    return this.entries.size;
  }

  getItem(key: string): Item | undefined {
    return this.entries.get(key)?.item;
  }

  listKeys(): string[] {
    return [...this.entries.keys()];
  }

  listItems(): Item[] {
    return [...this.chunks].sort(([left], [right]) => left - right).flatMap(([, items]) => items);
  }

  /** Returns the chunks that `update` changes. The collection itself stays as it is. */
  planChunks({ removeKeys = [], put = [] }: CollectionUpdate<Item> = {}): Chunks<Item> {
    const drafts = new Map<number, Map<string, Item>>();
    const getDraft = (chunkIndex: number) => {
      const draft =
        drafts.get(chunkIndex) ??
        new Map(this.chunks.get(chunkIndex)?.map((item) => [this.getKey(item), item]));
      drafts.set(chunkIndex, draft);
      return draft;
    };

    const removedKeys = new Set(removeKeys);
    for (const key of removedKeys) {
      const entry = this.entries.get(key);
      if (entry) getDraft(entry.chunkIndex).delete(key);
    }

    let lastIndex = Math.max(0, ...this.chunks.keys());
    for (const item of put) {
      const key = this.getKey(item);
      const entry = removedKeys.has(key) ? undefined : this.entries.get(key);
      if (!entry && getDraft(lastIndex).size >= MAX_CHUNK_LENGTH) lastIndex += 1;
      getDraft(entry?.chunkIndex ?? lastIndex).set(key, item);
    }
    return new Map([...drafts].map(([chunkIndex, draft]) => [chunkIndex, [...draft.values()]]));
  }

  replaceChunks(chunks: Chunks<Item>): CollectionDiff<Item> {
    const replacedItems = new Map<string, Item>();
    for (const chunkIndex of chunks.keys()) {
      for (const item of this.chunks.get(chunkIndex) ?? [])
        replacedItems.set(this.getKey(item), item);
      this.chunks.delete(chunkIndex);
    }

    const written: Item[] = [];
    for (const [chunkIndex, items] of chunks) {
      if (items.length > 0) this.chunks.set(chunkIndex, items);
      for (const item of items) {
        const key = this.getKey(item);
        if (replacedItems.get(key) !== item) written.push(item);
        replacedItems.delete(key);
        this.entries.set(key, { item, chunkIndex });
      }
    }

    for (const key of replacedItems.keys()) this.entries.delete(key);
    return { removed: [...replacedItems.values()], written };
  }
}
