import { tokenPairSchema, type Credentials } from '@spinehound/types';
import { useSessionManager } from '../../session/useSessionManager';

/** Returns a function that posts credentials to `path` and signs in with the returned tokens. */
export function useSignIn(path: '/auth/login' | '/auth/signup' | '/auth/reset') {
  const sessionManager = useSessionManager();
  return async (credentials: Credentials): Promise<void> => {
    const response = await sessionManager.publicApi.post(path, credentials);
    await sessionManager.signIn(tokenPairSchema.parse(response.data));
  };
}
