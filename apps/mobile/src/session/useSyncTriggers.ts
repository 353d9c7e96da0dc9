import type { Session } from '@spinehound/sync';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services/useServices';

/** Starts the sync loop, and restarts it on reconnection and on return to the foreground. */
export function useSyncTriggers(session: Session | null): void {
  const { network } = useServices();

  useEffect(() => {
    if (!session) return;
    session.resume();
    // A hidden tab must not long-poll: over HTTP/1.1 all tabs share six connections.
    if (AppState.currentState === 'background') session.suspend();

    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') session.resume();
      if (appState === 'background') session.suspend();
    });
    const unsubscribeFromNetwork = network.subscribe(() => {
      if (network.isOnline()) session.retrySync();
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
    };
  }, [session, network]);
}
