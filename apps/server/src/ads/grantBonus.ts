import { BONUS_DURATION_MS, type BonusRefusal } from '@spinehound/logic';
import { and, eq, isNull } from 'drizzle-orm';
import type { RefreshTier } from '../billing/feature';
import type { ServerContext } from '../context';
import { computeSha256 } from '../crypto/secrets';
import type { Transaction } from '../db/database';
import { notifyAccountChanged } from '../sync/notifyAccountChanged';
import { writeFields } from '../sync/writeFields';
import { lockUser, type User } from '../users/lockUser';
import { checkBonusLimits } from './checkBonusLimits';
import { adTickets, bonuses } from './schema';

/** The ad network's verified report of one finished ad. */
export interface Reward {
  ticket: string;
  transactionId: string;
}

type GrantRefusal =
  BonusRefusal | 'unknown_ticket' | 'expired_ticket' | 'used_ticket' | 'repeated_transaction';

type TicketRow = typeof adTickets.$inferSelect;

async function redeemTicket(
  transaction: Transaction,
  user: User,
  { ticketHash, wantedBookId, expiresAt }: TicketRow,
  transactionId: string,
  nowMs: number,
): Promise<GrantRefusal | undefined> {
  if (expiresAt.getTime() <= nowMs) return 'expired_ticket';

  // The ticket is spent even when a limit refuses it, so that a later replay grants nothing.
  const { rowCount: spentCount } = await transaction
    .update(adTickets)
    .set({ usedAt: new Date(nowMs) })
    .where(and(eq(adTickets.ticketHash, ticketHash), isNull(adTickets.usedAt)));
  if (spentCount === 0) return 'used_ticket';

  const refusal = await checkBonusLimits(transaction, user, nowMs);
  if (refusal) return refusal;

  const { rowCount: insertedCount } = await transaction
    .insert(bonuses)
    .values({
      userId: user.id,
      grantedAt: new Date(nowMs),
      expiresAt: new Date(nowMs + BONUS_DURATION_MS),
      adEventId: transactionId,
    })
    .onConflictDoNothing({ target: bonuses.adEventId });
  if (insertedCount === 0) return 'repeated_transaction';

  if (wantedBookId) {
    await writeFields(
      transaction,
      user.id,
      { entity: 'wantedBook', entityId: wantedBookId, fields: { active: true } },
      nowMs,
    );
  }
  await notifyAccountChanged(transaction, user.id);
  return undefined;
}

/** Records the bonus and activates the ticket's book in one transaction, or returns a refusal. */
export async function grantBonus(
  { db, clock }: ServerContext,
  refreshTier: RefreshTier,
  { ticket, transactionId }: Reward,
): Promise<GrantRefusal | undefined> {
  const [ticketRow] = await db
    .select()
    .from(adTickets)
    .where(eq(adTickets.ticketHash, computeSha256(ticket)));
  if (!ticketRow) return 'unknown_ticket';

  await refreshTier(ticketRow.userId);
  return db.transaction(async (transaction) => {
    const user = await lockUser(transaction, ticketRow.userId);
    return redeemTicket(transaction, user, ticketRow, transactionId, clock.now());
  });
}
