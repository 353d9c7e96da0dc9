import { providerListSchema, type ProviderName } from '@spinehound/types';
import { useEffect, useState } from 'react';
import { useSessionManager } from '../../session/useSessionManager';

const RETRY_DELAY_MS = 3000;

/** Returns the providers that the server has configured, and none until it has answered. */
export function useSignInProviders(): ProviderName[] {
  const { publicApi } = useSessionManager();
  const [providers, setProviders] = useState<ProviderName[]>([]);

  useEffect(() => {
    const controller = new AbortController();
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function fetchProviders(): void {
      publicApi
        .get('/auth/providers', { signal: controller.signal })
        .then((response) => setProviders(providerListSchema.parse(response.data).providers))
        .catch(() => {
          if (!controller.signal.aborted) retryTimer = setTimeout(fetchProviders, RETRY_DELAY_MS);
        });
    }

    fetchProviders();
    return () => {
      controller.abort();
      if (retryTimer) clearTimeout(retryTimer);
    };
  }, [publicApi]);

  return providers;
}
