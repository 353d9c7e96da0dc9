import type { Credentials, TokenPair } from '@spinehound/types';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { enforceRateLimit, resetRateLimit } from '../../rateLimit/rateLimit';
import { lockUser } from '../../users/lockUser';
import { users } from '../../users/schema';
import { verifySecret } from '../argon2';
import { AUTH_RATE_LIMITS } from '../rateLimits';
import { issueTokens } from '../tokens/issueTokens';

function createCredentialsError(): ApiError {
  return new ApiError(401, 'invalid_credentials', 'email or password is incorrect.');
}

export async function logIn(
  context: ServerContext,
  { email, password }: Credentials,
): Promise<TokenPair> {
  const { db, clock } = context;
  await enforceRateLimit(context, AUTH_RATE_LIMITS.loginByEmail, email);

  const [user] = await db.select().from(users).where(eq(users.email, email));
  const isPasswordCorrect = await verifySecret(password, user?.passwordHash);
  if (!user || !isPasswordCorrect) throw createCredentialsError();

  return db.transaction(async (transaction) => {
    // A reset may have replaced the password while it was being verified.
    const { passwordHash } = await lockUser(transaction, user.id);
    if (passwordHash !== user.passwordHash) throw createCredentialsError();
    await resetRateLimit(transaction, AUTH_RATE_LIMITS.loginByEmail, email);
    return issueTokens(transaction, user.id, clock.now());
  });
}
