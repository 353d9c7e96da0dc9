import type { NetworkMonitor } from '@spinehound/mobile/Services';

export const networkMonitor: NetworkMonitor = {
  isOnline: () => navigator.onLine,
  subscribe(listener) {
    const subscription = new AbortController();
    window.addEventListener('online', listener, { signal: subscription.signal });
    window.addEventListener('offline', listener, { signal: subscription.signal });
    return () => subscription.abort();
  },
};
