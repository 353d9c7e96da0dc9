import type { SyncStatus } from '@spinehound/sync';
import { useStore } from 'zustand';
import { useSession } from './useSession';

export function useSyncStatus(): SyncStatus {
  return useStore(useSession().state, (state) => state.syncStatus);
}
