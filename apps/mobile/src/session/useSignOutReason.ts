import type { SignOutReason } from '@spinehound/sync';
import { useStore } from 'zustand';
import { useSessionManager } from './useSessionManager';

export function useSignOutReason(): SignOutReason | null {
  return useStore(useSessionManager().state, (state) => state.signOutReason);
}
