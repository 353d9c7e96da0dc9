import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 100;

/**
 * Serves all calls of one event-loop turn with one `loadBatch`, which returns a value for each key,
 * in order. The busier the server is, the fewer queries a request costs. Nothing is cached.
 */
export function createBatchLoader<Key, Value>(
  loadBatch: (keys: readonly Key[]) => Promise<Value[]>,
): (key: Key) => Promise<Value> {
  const loader = new DataLoader(loadBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
  return (key) => loader.load(key);
}
