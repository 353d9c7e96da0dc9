import type { CapacityState } from '@spinehound/sync';
import { useStore } from 'zustand';
import { useSession } from './useSession';

export function useCapacity(): CapacityState {
  return useStore(useSession().state, (state) => state.capacity);
}
