import { MINUTE_MS } from '@spinehound/logic';
import { emailSchema } from '@spinehound/types';
import { and, eq } from 'drizzle-orm';
import { authorizationCodeGrant } from 'openid-client';
import type { ServerContext } from '../../context';
import { computeSha256, generateToken } from '../../crypto/secrets';
import { platformAttempts, platformGrants, type PlatformAttempt } from './schema';
import type { SignInProvider } from './SignInProvider';
import { encryptToken } from './tokenEncryption';
import { buildCallbackUrl, buildReturnUrl } from './urls';

const GRANT_LIFETIME_MS = MINUTE_MS;
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

/** Exchanges the provider's authorization code, and returns the code of the stored grant. */
async function createGrant(
  { db, clock, settings }: ServerContext,
  provider: SignInProvider,
  attempt: PlatformAttempt,
  parameters: URLSearchParams,
): Promise<string> {
  // openid-client derives redirect_uri from this URL, and behind a proxy the request's differs.
  const callbackUrl = buildCallbackUrl(settings, provider.name);
  callbackUrl.search = parameters.toString();
  const tokens = await authorizationCodeGrant(provider.openIdClient, callbackUrl, {
    // `attempt` was found by the hash of this value.
    expectedState: parameters.get('state') ?? undefined,
    expectedNonce: attempt.nonce,
    pkceCodeVerifier: attempt.codeVerifier ?? undefined,
  });
  const claims = tokens.claims();
  if (!claims) throw new Error('The token response has no ID token.');

  const { tokenEncryptionKey: key } = provider;
  const code = generateToken();
  await db.insert(platformGrants).values({
    codeHash: computeSha256(code),
    secretHash: attempt.secretHash,
    provider: provider.name,
    subject: claims.sub,
    email: emailSchema.safeParse(claims.email).data,
    isEmailVerified: provider.isEmailVerified(claims),
    encryptedRefreshToken:
      key && tokens.refresh_token ? encryptToken(tokens.refresh_token, key) : null,
    expiresAt: new Date(clock.now() + GRANT_LIFETIME_MS),
  });
  return code;
}

/** Consumes the attempt that `parameters` answer, and returns the app link to redirect to. */
export async function handleCallback(
  context: ServerContext,
  provider: SignInProvider,
  parameters: URLSearchParams,
): Promise<string> {
  const { db, clock, settings, logger } = context;
  const [attempt] = await db
    .delete(platformAttempts)
    .where(
      and(
        eq(platformAttempts.stateHash, computeSha256(parameters.get('state') ?? '')),
        eq(platformAttempts.provider, provider.name),
      ),
    )
    .returning();

  if (!attempt || attempt.expiresAt.getTime() <= clock.now()) {
    return buildReturnUrl(settings, attempt?.client ?? 'web', { error: 'failed' });
  }
  if (CANCELLATION_ERRORS.includes(parameters.get('error') ?? '')) {
    return buildReturnUrl(settings, attempt.client, { error: 'cancelled' });
  }
  try {
    const code = await createGrant(context, provider, attempt, parameters);
    return buildReturnUrl(settings, attempt.client, { code });
  } catch (error) {
    logger.warn({ err: error, provider: provider.name }, 'platform sign-in failed');
    return buildReturnUrl(settings, attempt.client, { error: 'failed' });
  }
}
