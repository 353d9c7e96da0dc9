import { type BonusRefusal, DAY_MS, MAX_UNEXPIRED_BONUSES } from '@spinehound/logic';
import type { ServerContext } from '../context';
import { computeSha256, generateToken } from '../crypto/secrets';
import { ApiError } from '../http/ApiError';
import { lockUser } from '../users/lockUser';
import { checkBonusLimits } from './checkBonusLimits';
import { adTickets } from './schema';

/** Long enough to resume an interrupted ad. A ticket grants nothing without a signed callback. */
export const TICKET_LIFETIME_MS = DAY_MS;

const REFUSAL_MESSAGES: Record<BonusRefusal, string> = {
  below_base: "The active book count is below the tier's base capacity.",
  too_many_bonuses: `The account already has ${MAX_UNEXPIRED_BONUSES} unexpired bonuses.`,
};

/** Throws a 409 `ApiError` when a finished ad could not be granted a bonus. */
export function issueTicket(
  { db, clock }: ServerContext,
  userId: string,
  wantedBookId: string | undefined,
): Promise<string> {
  return db.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    const nowMs = clock.now();
    const refusal = await checkBonusLimits(transaction, user, nowMs);
    if (refusal) throw new ApiError(409, refusal, REFUSAL_MESSAGES[refusal]);

    const ticket = generateToken();
    await transaction.insert(adTickets).values({
      ticketHash: computeSha256(ticket),
      userId,
      wantedBookId,
      expiresAt: new Date(nowMs + TICKET_LIFETIME_MS),
    });
    return ticket;
  });
}
