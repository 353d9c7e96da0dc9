import type { SessionManager } from '@spinehound/sync';
import { use } from 'react';
import { SessionManagerContext } from './contexts';

export function useSessionManager(): SessionManager {
  const manager = use(SessionManagerContext);
  if (!manager) throw new Error('useSessionManager must be called inside <SessionProvider>.');
  return manager;
}
