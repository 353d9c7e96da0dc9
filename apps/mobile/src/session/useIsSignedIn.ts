import { use } from 'react';
import { SessionContext } from './contexts';

export function useIsSignedIn(): boolean {
  return use(SessionContext) !== null;
}
