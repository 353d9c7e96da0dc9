import type { CapacityState } from '@spinehound/sync';

/** Returns how many more books can be activated, which is `Infinity` on the top tier. */
export function getFreeCapacity({ capacity, activeBookIds }: CapacityState): number {
  return capacity - activeBookIds.size;
}
