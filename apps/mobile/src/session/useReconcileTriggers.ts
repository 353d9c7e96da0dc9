import type { SessionManager } from '@spinehound/sync';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services/useServices';

/** Reconciles the signed-out replicas at launch, on reconnection and on return to the foreground. */
export function useReconcileTriggers(manager: SessionManager, isReady: boolean): void {
  const { network } = useServices();

  useEffect(() => {
    if (!isReady) return;
    void manager.reconcileSignedOutReplicas();
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void manager.reconcileSignedOutReplicas();
    });
    const unsubscribeFromNetwork = network.subscribe(() => {
      if (network.isOnline()) void manager.reconcileSignedOutReplicas();
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
    };
  }, [manager, isReady, network]);
}
