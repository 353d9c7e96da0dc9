import { generateKeyPairSync, randomUUID } from 'node:crypto';
import type { ProviderName } from '@spinehound/types';
import Provider, { interactionPolicy, type AccountClaims } from 'oidc-provider';
import type { StandInOptions } from '../server/StandIn';
import { CLIENT_IDS, GOOGLE_CLIENT_SECRET, isValidAppleClientSecret } from './credentials';

const LIFETIME_SECONDS = 24 * 60 * 60;

/** Asks for an account on every sign-in, and accepts Google's `prompt=select_account`. */
function createInteractionPolicy() {
  const { Check, Prompt } = interactionPolicy;
  const accountCheck = new Check(
    'account_not_selected',
    'No account has been selected.',
    ({ oidc }) => !oidc.result?.login,
  );
  const policy = interactionPolicy.base();
  const prompt = new Prompt({ name: 'select_account', requestable: true }, accountCheck);
  policy.add(prompt, 0);
  return policy;
}

/** Configures oidc-provider to behave as Apple or Google does. `accounts` is keyed by subject. */
export function createOpenIdProvider(
  name: ProviderName,
  issuer: string,
  accounts: ReadonlyMap<string, AccountClaims>,
  { url, clock }: StandInOptions,
): Provider {
  const isApple = name === 'apple';
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const provider = new Provider(issuer, {
    clients: [
      {
        client_id: CLIENT_IDS[name],
        client_secret: GOOGLE_CLIENT_SECRET,
        token_endpoint_auth_method: 'client_secret_post',
        grant_types: ['authorization_code', 'refresh_token'],
        redirect_uris: [`${url}/auth/platform/${name}/callback`],
      },
    ],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()] },
    claims: { email: ['email', 'email_verified', 'hd'] },
    // Both providers put the e-mail claims in the ID token.
    conformIdTokenClaims: false,
    pkce: { required: () => !isApple },
    issueRefreshToken: () => isApple,
    expiresWithSession: () => false,
    features: { devInteractions: { enabled: false }, revocation: { enabled: true } },
    interactions: { policy: createInteractionPolicy() },
    ttl: {
      AccessToken: LIFETIME_SECONDS,
      Grant: LIFETIME_SECONDS,
      IdToken: LIFETIME_SECONDS,
      Interaction: LIFETIME_SECONDS,
      RefreshToken: LIFETIME_SECONDS,
      Session: LIFETIME_SECONDS,
    },
    findAccount(_context, subject) {
      const claims = accounts.get(subject);
      return claims && { accountId: subject, claims: () => claims };
    },
  });

  if (isApple) {
    // Apple's client secret is a signed token, where the standard has a fixed string.
    provider.Client.prototype.compareClientSecret = (clientSecret) =>
      isValidAppleClientSecret(clientSecret, clock.now());
  }
  return provider;
}
