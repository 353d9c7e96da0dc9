import { billingStatusSchema } from '@spinehound/types';
import { useCallback } from 'react';
import { useAccount } from '../../session/useAccount';
import { useSession } from '../../session/useSession';
import { useRemoteValue } from './useRemoteValue';

/** Loads `GET /billing`, and reloads it whenever the account is refreshed. */
export function useBillingStatus() {
  const { api } = useSession();
  const account = useAccount();
  const loadStatus = useCallback(async () => {
    const response = await api.get<unknown>('/billing');
    return billingStatusSchema.parse(response.data);
  }, [api]);
  return useRemoteValue(loadStatus, account);
}
