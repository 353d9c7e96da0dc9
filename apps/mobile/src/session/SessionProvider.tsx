import { SessionManager } from '@spinehound/sync';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';
import { dismissAllToasts } from '../components/toast/toastQueue';
import { RejectionNotifier } from '../features/sync/RejectionNotifier';
import { StorageFailureScreen } from '../features/sync/StorageFailureScreen';
import { useServices } from '../services/useServices';
import { SessionContext, SessionManagerContext } from './contexts';
import { useReconcileTriggers } from './useReconcileTriggers';
import { useSyncTriggers } from './useSyncTriggers';

/** Renders nothing until the stored session has been read. */
export function SessionProvider({ children }: PropsWithChildren) {
  const { syncPlatform, apiUrl } = useServices();
  const [manager] = useState(
    () => new SessionManager({ ...syncPlatform, httpConfig: { baseURL: apiUrl } }),
  );
  const { status, session } = useStore(manager.state);
  useSyncTriggers(session);
  useReconcileTriggers(manager, status === 'ready');

  useEffect(() => {
    const loadStoredSession = () => void manager.loadStoredSession();
    loadStoredSession();
    const unsubscribeFromInstances = syncPlatform.coordinator.subscribe(loadStoredSession);
    // A toast can name the account's books, and its Undo would write to a closed session.
    const unsubscribeFromSession = manager.state.subscribe((state, previous) => {
      if (previous.session && !state.session) dismissAllToasts();
    });
    return () => {
      unsubscribeFromInstances();
      unsubscribeFromSession();
      manager.closeSession();
    };
  }, [manager, syncPlatform]);

  if (status === 'loading') return null;
  return (
    <SessionManagerContext value={manager}>
      <SessionContext value={session}>
        {status === 'failed' ? <StorageFailureScreen /> : children}
        {session && <RejectionNotifier />}
      </SessionContext>
    </SessionManagerContext>
  );
}
