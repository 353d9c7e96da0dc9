import type { Session } from '@spinehound/sync';
import { use } from 'react';
import { SessionContext } from './contexts';

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession must be called while signed in.');
  return session;
}
