/** Runs the operations of one key one after another. It keeps nothing for an idle key. */
export class KeyedQueue {
  private readonly lastResults = new Map<string, Promise<unknown>>();

  async runInOrder<Result>(key: string, operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastResults.get(key)?.then(operation, operation) ?? operation();
    this.lastResults.set(key, result);
    try {
      return await result;
    } finally {
      if (this.lastResults.get(key) === result) this.lastResults.delete(key);
    }
  }
}
