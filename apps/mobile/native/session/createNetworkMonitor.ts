import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { NetworkMonitor } from '../../src/services/Services';

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // The default check requests a Google URL, and says nothing about our server.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    // A 5xx also proves a connection. The sync status reports the server's failure.
    reachabilityTest: (response) => Promise.resolve(response.ok || response.status >= 500),
    useNativeReachability: false,
  });

  // NetInfo also reports changes of signal strength. The store passes on only a changed type.
  const connectionType = createStore<NetInfoStateType>(() => NetInfoStateType.unknown);
  NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
    // Both values are null while unknown.
    const isOffline = isConnected === false || isInternetReachable === false;
    connectionType.setState(isOffline ? NetInfoStateType.none : type);
  });

  return {
    isOnline: () => connectionType.getState() !== NetInfoStateType.none,
    subscribe: connectionType.subscribe,
  };
}
