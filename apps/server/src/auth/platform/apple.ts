import { ClientSecretPost } from 'openid-client';
import type { Clock } from '../../context';
import { signJws } from '../../crypto/jws';
import { getRequiredSetting } from '../../getRequiredSetting';
import type { Settings } from '../../settings';
import type { ProviderDefinition } from './SignInProvider';

const ISSUER = 'https://appleid.apple.com';
const CLIENT_SECRET_LIFETIME_SECONDS = 300;

export function defineAppleProvider(
  settings: Settings,
  clock: Clock,
): ProviderDefinition | undefined {
  const clientId = settings.APPLE_SIGN_IN_CLIENT_ID;
  if (!clientId) return undefined;

  const requiredBy = 'APPLE_SIGN_IN_CLIENT_ID';
  const teamId = getRequiredSetting(settings, 'APPLE_TEAM_ID', requiredBy);
  const keyId = getRequiredSetting(settings, 'APPLE_SIGN_IN_KEY_ID', requiredBy);
  const privateKey = getRequiredSetting(settings, 'APPLE_SIGN_IN_PRIVATE_KEY', requiredBy);
  const encryptionKey = getRequiredSetting(settings, 'APPLE_SIGN_IN_ENCRYPTION_KEY', requiredBy);

  function signClientSecret(): string {
    const iat = Math.floor(clock.now() / 1000);
    const exp = iat + CLIENT_SECRET_LIFETIME_SECONDS;
    const claims = { iss: teamId, sub: clientId, aud: ISSUER, iat, exp };
    return signJws({ alg: 'ES256', kid: keyId }, claims, privateKey);
  }

  return {
    name: 'apple',
    metadata: {
      issuer: ISSUER,
      authorization_endpoint: `${ISSUER}/auth/authorize`,
      token_endpoint: `${ISSUER}/auth/token`,
      revocation_endpoint: `${ISSUER}/auth/revoke`,
      jwks_uri: `${ISSUER}/auth/keys`,
    },
    clientId,
    clientAuth: (...parameters) => ClientSecretPost(signClientSecret())(...parameters),
    // Apple requires form_post whenever the scope includes email.
    authorizationParameters: { response_mode: 'form_post' },
    supportsPkce: false,
    isEmailVerified: ({ email_verified }) => email_verified === true || email_verified === 'true',
    tokenEncryptionKey: Buffer.from(encryptionKey, 'hex'),
  };
}
