import type { InstanceCoordinator } from '@spinehound/sync';

export function createTabCoordinator(): InstanceCoordinator {
  const channel = new BroadcastChannel('spinehound-storage');
  return {
    runExclusive: async (lockName, operation) => await navigator.locks.request(lockName, operation),
    notifyOthers: () => channel.postMessage(null),
    subscribe(listener) {
      channel.addEventListener('message', listener);
      return () => channel.removeEventListener('message', listener);
    },
  };
}
