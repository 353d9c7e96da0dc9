import type { PlatformTokens } from '@spinehound/types';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import { users } from '../../users/schema';
import { markEmailVerified } from '../markEmailVerified';
import { issueTokens } from '../tokens/issueTokens';
import { platformGrants, platformIdentities, type PlatformGrant } from './schema';

interface ResolvedUser {
  userId: string;
  isPasswordRemoved: boolean;
}

export function createInvalidGrantError(): ApiError {
  return new ApiError(
    400,
    'invalid_grant',
    'code is unknown, used or expired, or secret is wrong.',
  );
}

async function lockLinkedUserId(transaction: Transaction, { provider, subject }: PlatformGrant) {
  const [user] = await transaction
    .select({ id: users.id })
    .from(users)
    .innerJoin(platformIdentities, eq(platformIdentities.userId, users.id))
    .where(and(eq(platformIdentities.provider, provider), eq(platformIdentities.subject, subject)))
    .for('no key update');
  return user?.id;
}

/** Returns undefined when the address has an account and `grant` does not prove the address. */
async function resolveUser(
  transaction: Transaction,
  grant: PlatformGrant,
  now: number,
): Promise<ResolvedUser | undefined> {
  const linkedUserId = await lockLinkedUserId(transaction, grant);
  if (linkedUserId) return { userId: linkedUserId, isPasswordRemoved: false };

  const { email, isEmailVerified } = grant;
  if (!email) throw new ApiError(400, 'email_missing', 'The ID token has no valid email claim.');

  const [newUser] = await transaction
    .insert(users)
    .values({ email, isEmailVerified, createdAt: new Date(now) })
    .onConflictDoNothing({ target: users.email })
    .returning({ id: users.id });
  if (newUser) return { userId: newUser.id, isPasswordRemoved: false };
  if (!isEmailVerified) return undefined;

  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.email, email))
    .for('no key update');
  if (!user) throw createInvalidGrantError();
  await markEmailVerified(transaction, user);
  const isPasswordRemoved = !user.isEmailVerified && user.passwordHash !== null;
  return { userId: user.id, isPasswordRemoved };
}

/**
 * Consumes `grant` and signs in to the account of its identity, creating or joining one if needed.
 * Returns undefined, and changes nothing, when joining needs a mailed code first.
 */
export function redeemGrant(
  { db, clock }: ServerContext,
  grant: PlatformGrant,
): Promise<PlatformTokens | undefined> {
  return db.transaction(async (transaction) => {
    const resolvedUser = await resolveUser(transaction, grant, clock.now());
    if (!resolvedUser) return undefined;
    const { userId, isPasswordRemoved } = resolvedUser;

    const { rowCount } = await transaction
      .delete(platformGrants)
      .where(eq(platformGrants.codeHash, grant.codeHash));
    if (rowCount === 0) throw createInvalidGrantError();

    const { provider, subject, encryptedRefreshToken } = grant;
    await transaction
      .insert(platformIdentities)
      .values({ provider, subject, userId, encryptedRefreshToken })
      .onConflictDoUpdate({
        target: [platformIdentities.provider, platformIdentities.subject],
        set: { encryptedRefreshToken },
      });
    return { ...(await issueTokens(transaction, userId, clock.now())), isPasswordRemoved };
  });
}
