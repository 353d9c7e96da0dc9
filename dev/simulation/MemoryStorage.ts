import type { KeyValueStorage } from '@spinehound/sync';

const MAX_VALUE_BYTES = 1_000_000;
/** SQLite's parameter limit before Android 12. */
const MAX_KEY_COUNT = 999;

function assertKeyCount(keys: string[]): void {
  if (keys.length > MAX_KEY_COUNT) throw new Error(`${keys.length} keys exceed ${MAX_KEY_COUNT}.`);
}

/** Atomic like async-storage, and stricter than Android about the size of a value. */
export class MemoryStorage implements KeyValueStorage {
  /** `beforeWrite` may throw, which makes the write fail. */
  constructor(
    private readonly values: Map<string, string>,
    private readonly beforeWrite: () => void,
  ) {}

  getItem(key: string): Promise<string | null> {
    return Promise.resolve(this.values.get(key) ?? null);
  }

  getMany(keys: string[]): Promise<Record<string, string | null>> {
    assertKeyCount(keys);
    return Promise.resolve(
      Object.fromEntries(keys.map((key) => [key, this.values.get(key) ?? null])),
    );
  }

  getAllKeys(): Promise<string[]> {
    return Promise.resolve([...this.values.keys()]);
  }

  setMany(entries: Record<string, string>): Promise<void> {
    return this.runWrite(() => {
      assertKeyCount(Object.keys(entries));
      for (const [key, value] of Object.entries(entries)) {
        if (Buffer.byteLength(value) > MAX_VALUE_BYTES) {
          throw new Error(`The value of ${key} exceeds ${MAX_VALUE_BYTES} bytes.`);
        }
      }
      for (const [key, value] of Object.entries(entries)) this.values.set(key, value);
    });
  }

  removeMany(keys: string[]): Promise<void> {
    assertKeyCount(keys);
    return this.runWrite(() => keys.forEach((key) => this.values.delete(key)));
  }

  private runWrite(write: () => void): Promise<void> {
    return Promise.resolve().then(this.beforeWrite).then(write);
  }
}
