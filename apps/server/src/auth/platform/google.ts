import { ClientSecretPost, type IDToken } from 'openid-client';
import { getRequiredSetting } from '../../getRequiredSetting';
import type { Settings } from '../../settings';
import type { ProviderDefinition } from './SignInProvider';

/** Outside Gmail and Workspace, the address may have changed hands since Google verified it. */
function isEmailVerified({ email, email_verified, hd }: IDToken): boolean {
  const isGmailAddress = typeof email === 'string' && email.toLowerCase().endsWith('@gmail.com');
  return email_verified === true && (isGmailAddress || Boolean(hd));
}

export function defineGoogleProvider(settings: Settings): ProviderDefinition | undefined {
  const clientId = settings.GOOGLE_SIGN_IN_CLIENT_ID;
  if (!clientId) return undefined;
  return {
    name: 'google',
    metadata: {
      issuer: 'https://accounts.google.com',
      authorization_endpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
      token_endpoint: 'https://oauth2.googleapis.com/token',
      jwks_uri: 'https://www.googleapis.com/oauth2/v3/certs',
    },
    clientId,
    clientAuth: ClientSecretPost(
      getRequiredSetting(settings, 'GOOGLE_SIGN_IN_CLIENT_SECRET', 'GOOGLE_SIGN_IN_CLIENT_ID'),
    ),
    authorizationParameters: { prompt: 'select_account' },
    supportsPkce: true,
    isEmailVerified,
  };
}
