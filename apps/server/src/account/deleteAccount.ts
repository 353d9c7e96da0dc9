import { and, eq, or } from 'drizzle-orm';
import { revokeProviderTokens } from '../auth/platform/revokeProviderTokens';
import { platformGrants, platformIdentities, type PlatformIdentity } from '../auth/platform/schema';
import type { SignInProviders } from '../auth/platform/SignInProvider';
import type { ServerContext } from '../context';
import type { Transaction } from '../db/database';
import { deleteRateLimitCounters } from '../rateLimit/rateLimit';
import { notifyAccountChanged } from '../sync/notifyAccountChanged';
import { lockUser } from '../users/lockUser';
import { users } from '../users/schema';
import { recordAccountDeletion } from './accountStatus';

/** A grant precedes its account, so it has no foreign key to cascade through. */
async function deletePlatformGrants(
  transaction: Transaction,
  email: string,
  identities: PlatformIdentity[],
): Promise<void> {
  const identityConditions = identities.map(({ provider, subject }) =>
    and(eq(platformGrants.provider, provider), eq(platformGrants.subject, subject)),
  );
  await transaction
    .delete(platformGrants)
    .where(or(eq(platformGrants.email, email), ...identityConditions));
}

export async function deleteAccount(
  { db, logger }: ServerContext,
  providers: SignInProviders,
  userId: string,
): Promise<void> {
  const deletedIdentities = await db.transaction(async (transaction) => {
    const { email } = await lockUser(transaction, userId);
    const identities = await transaction
      .delete(platformIdentities)
      .where(eq(platformIdentities.userId, userId))
      .returning();
    await deletePlatformGrants(transaction, email, identities);
    await notifyAccountChanged(transaction, userId);
    await transaction.delete(users).where(eq(users.id, userId));
    await recordAccountDeletion(transaction, userId);
    await deleteRateLimitCounters(transaction, [userId, email]);
    return identities;
  });
  await revokeProviderTokens(providers, deletedIdentities, logger);
}
