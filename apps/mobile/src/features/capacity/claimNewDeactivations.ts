import type { Deactivation, Session } from '@spinehound/sync';
import { Mutex } from 'async-mutex';
import { z } from 'zod';

type ValueStorage = Pick<Session, 'readValue' | 'writeValue'>;

/**
 * Keys are sharded by the first digit of the book id. A lapsed unlimited tier can deactivate more
 * books than one stored value holds on Android.
 */
const SHARDS = [...'0123456789abcdef'];

const keyListSchema = z.array(z.string());
const storageMutex = new Mutex();

async function claimShard(
  storage: ValueStorage,
  shard: string,
  allDeactivations: readonly Deactivation[],
): Promise<Deactivation[]> {
  const storageKey = `announcedDeactivations.v1.${shard}`;
  const deactivations = allDeactivations.filter(({ book }) => book.id.startsWith(shard));
  const value = JSON.stringify(deactivations.map(({ key }) => key));

  const storedValue = (await storage.readValue(storageKey)) ?? '[]';
  if (value !== storedValue) await storage.writeValue(storageKey, value);

  const announcedKeys = new Set(keyListSchema.parse(JSON.parse(storedValue)));
  return deactivations.filter(({ key }) => !announcedKeys.has(key));
}

/** Records `deactivations` as announced on this device and returns those that were not. */
export function claimNewDeactivations(
  storage: ValueStorage,
  deactivations: readonly Deactivation[],
): Promise<Deactivation[]> {
  return storageMutex.runExclusive(async () => {
    const claims = SHARDS.map((shard) => claimShard(storage, shard, deactivations));
    return (await Promise.all(claims)).flat();
  });
}
