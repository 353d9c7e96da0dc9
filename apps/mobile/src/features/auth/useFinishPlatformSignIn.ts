import { emailChallengeSchema, platformTokensSchema, type EmailChallenge } from '@spinehound/types';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toast/toastQueue';
import { useServices } from '../../services/useServices';
import { useSessionManager } from '../../session/useSessionManager';

/**
 * Returns a function that signs in with the return link's `code`, or resolves with a challenge
 * when the server first needs the `emailCode` that it has mailed.
 */
export function useFinishPlatformSignIn(code: string) {
  const { t } = useTranslation('auth');
  const { signInBrowser } = useServices();
  const sessionManager = useSessionManager();

  return useCallback(
    async (emailCode?: string): Promise<EmailChallenge | undefined> => {
      const secret = await signInBrowser.loadSecret();
      if (!secret) throw new Error('This device has no secret for the sign-in attempt.');

      const request = { code, secret, emailCode };
      const response = await sessionManager.publicApi.post('/auth/platform', request);
      if (response.status === 202) return emailChallengeSchema.parse(response.data);

      const { isPasswordRemoved, ...tokens } = platformTokensSchema.parse(response.data);
      await sessionManager.signIn(tokens);
      if (isPasswordRemoved) showToast({ message: t('complete.passwordRemoved'), tone: 'warning' });
      return undefined;
    },
    [code, sessionManager, signInBrowser, t],
  );
}
