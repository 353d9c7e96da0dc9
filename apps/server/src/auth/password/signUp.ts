import type { Credentials, TokenPair } from '@spinehound/types';
import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { users } from '../../users/schema';
import { hashSecret } from '../argon2';
import { issueTokens } from '../tokens/issueTokens';

export async function signUp(
  { db, clock }: ServerContext,
  { email, password }: Credentials,
): Promise<TokenPair> {
  const passwordHash = await hashSecret(password);
  return db.transaction(async (transaction) => {
    const [user] = await transaction
      .insert(users)
      .values({ email, passwordHash, createdAt: new Date(clock.now()) })
      .onConflictDoNothing({ target: users.email })
      .returning({ id: users.id });
    if (!user) throw new ApiError(409, 'email_taken', 'An account with this email exists.');
    return issueTokens(transaction, user.id, clock.now());
  });
}
