import { billingStatusSchema } from '@spinehound/types';
import { useApiResource } from '../../hooks/useApiResource';
import { useAccount } from '../../session/useAccount';
import { useSession } from '../../session/useSession';

/** Loads `GET /billing`, and reloads it whenever the account is refreshed. */
export function useBillingStatus() {
  return useApiResource(useSession().api, '/billing', billingStatusSchema, useAccount());
}
