import { tokenRevocation } from 'openid-client';
import type { Logger } from 'pino';
import type { PlatformIdentity } from './schema';
import type { SignInProviders } from './SignInProvider';
import { decryptToken } from './tokenEncryption';

/** Never rejects: Apple requires that account deletion succeeds even when revocation fails. */
export async function revokeProviderTokens(
  providers: SignInProviders,
  identities: PlatformIdentity[],
  logger: Logger,
): Promise<void> {
  for (const { provider: name, encryptedRefreshToken } of identities) {
    const provider = providers.get(name);
    if (!provider?.tokenEncryptionKey || !encryptedRefreshToken) continue;
    try {
      const token = decryptToken(encryptedRefreshToken, provider.tokenEncryptionKey);
      await tokenRevocation(provider.openIdClient, token, { token_type_hint: 'refresh_token' });
    } catch (error) {
      logger.warn({ err: error, provider: name }, 'token revocation failed');
    }
  }
}
