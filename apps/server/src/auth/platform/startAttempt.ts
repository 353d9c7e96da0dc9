import { MINUTE_MS } from '@spinehound/logic';
import type { PlatformStartResponse, SignInClient } from '@spinehound/types';
import { buildAuthorizationUrl, calculatePKCECodeChallenge } from 'openid-client';
import type { ServerContext } from '../../context';
import { computeSha256, generateToken } from '../../crypto/secrets';
import { platformAttempts } from './schema';
import type { SignInProvider } from './SignInProvider';
import { buildCallbackUrl } from './urls';

const ATTEMPT_LIFETIME_MS = 30 * MINUTE_MS;

/** `secret` never enters the browser, so only the app that started the attempt can finish it. */
export async function startAttempt(
  { db, clock, settings }: ServerContext,
  provider: SignInProvider,
  client: SignInClient,
): Promise<PlatformStartResponse> {
  const state = generateToken();
  const nonce = generateToken();
  const secret = generateToken();
  const codeVerifier = provider.supportsPkce ? generateToken() : null;

  await db.insert(platformAttempts).values({
    stateHash: computeSha256(state),
    provider: provider.name,
    client,
    secretHash: computeSha256(secret),
    nonce,
    codeVerifier,
    expiresAt: new Date(clock.now() + ATTEMPT_LIFETIME_MS),
  });

  const parameters = new URLSearchParams({
    ...provider.authorizationParameters,
    redirect_uri: buildCallbackUrl(settings, provider.name).href,
    scope: 'openid email',
    state,
    nonce,
  });
  if (codeVerifier) {
    parameters.set('code_challenge', await calculatePKCECodeChallenge(codeVerifier));
    parameters.set('code_challenge_method', 'S256');
  }
  const { href } = buildAuthorizationUrl(provider.openIdClient, parameters);
  // Apple requires the space in `scope` as %20. A literal plus sign is already encoded as %2B.
  return { authorizationUrl: href.replaceAll('+', '%20'), secret };
}
