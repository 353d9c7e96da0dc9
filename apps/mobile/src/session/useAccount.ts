import type { Account } from '@spinehound/types';
import { useStore } from 'zustand';
import { useSession } from './useSession';

export function useAccount(): Account {
  return useStore(useSession().state, (state) => state.account);
}
