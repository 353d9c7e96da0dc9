import { getEffectiveTier } from '@spinehound/logic';
import type { Account } from '@spinehound/types';
import { and, eq, gt } from 'drizzle-orm';
import { bonuses } from '../ads/schema';
import type { ServerContext } from '../context';
import { createMissingAccountError } from '../users/lockUser';
import { users } from '../users/schema';

/** Builds the response of `GET /me`. */
export async function loadAccount({ db, clock }: ServerContext, userId: string): Promise<Account> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user) throw createMissingAccountError();

  const now = new Date(clock.now());
  const unexpiredBonuses = await db
    .select()
    .from(bonuses)
    .where(and(eq(bonuses.userId, userId), gt(bonuses.expiresAt, now)))
    .orderBy(bonuses.expiresAt);

  const tier = getEffectiveTier(user, now.getTime());
  const isSubscribed = tier !== 'free';
  return {
    id: user.id,
    email: user.email,
    isEmailVerified: user.isEmailVerified,
    tier,
    tierExpiresAt: isSubscribed && user.tierExpiresAt ? user.tierExpiresAt.toISOString() : null,
    tierAutoRenews: isSubscribed && user.tierAutoRenews,
    bonuses: unexpiredBonuses.map(({ id, grantedAt, expiresAt }) => ({
      id,
      grantedAt: grantedAt.toISOString(),
      expiresAt: expiresAt.toISOString(),
    })),
    serverTime: now.toISOString(),
  };
}
