import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { users } from '../../users/schema';
import { hashSecret } from '../argon2';
import { EMAIL_CODE_LIFETIME_MS, generateEmailCode } from '../emailCodes';
import { resetCodes } from './schema';

/** Replaces the account's reset code. Returns undefined when `email` has no account. */
export async function createResetCode(
  { db, clock }: ServerContext,
  email: string,
): Promise<string | undefined> {
  const code = generateEmailCode();
  // Hashed before the lookup, so that both outcomes take about the same time.
  const values = {
    codeHash: await hashSecret(code),
    attemptCount: 0,
    expiresAt: new Date(clock.now() + EMAIL_CODE_LIFETIME_MS),
  };

  const [user] = await db.select({ id: users.id }).from(users).where(eq(users.email, email));
  if (!user) return undefined;

  await db
    .insert(resetCodes)
    .values({ userId: user.id, ...values })
    .onConflictDoUpdate({ target: resetCodes.userId, set: values });
  return code;
}
