import {
  formatStamp,
  getCapacity,
  incrementStamp,
  mergeEdit,
  splitByCapacity,
  type TierState,
} from '@spinehound/logic';
import { and, eq, gt } from 'drizzle-orm';
import { bonuses } from '../ads/schema';
import type { Transaction } from '../db/database';
import { saveRows } from './saveRows';
import { IS_ACTIVE_ROW } from './schema';
import { selectRows } from './selectRows';

/**
 * Deactivates the most recently activated books that exceed the user's capacity. The caller holds
 * the user's lock.
 */
export async function enforceCapacity(
  transaction: Transaction,
  user: TierState & { id: string },
  nowMs: number,
): Promise<{ activeCount: number; bonusCount: number }> {
  const unexpiredBonuses = await transaction
    .select({ expiresAt: bonuses.expiresAt })
    .from(bonuses)
    .where(and(eq(bonuses.userId, user.id), gt(bonuses.expiresAt, new Date(nowMs))));
  const books = (await selectRows(transaction, user.id, IS_ACTIVE_ROW)).map((row) => ({
    id: row.entityId,
    active: true,
    activeChangedAt: row.stamps.active ?? formatStamp(0),
    row,
  }));
  const capacity = getCapacity({ ...user, bonuses: unexpiredBonuses }, nowMs);
  const { activeBooks, excessBooks } = splitByCapacity(books, capacity);

  const writes = excessBooks.map(({ id, activeChangedAt, row }) => ({
    previousRow: row,
    row: mergeEdit(row, {
      entity: 'wantedBook',
      entityId: id,
      // The lowest stamp that wins, so that any later toggle by the user wins in turn.
      updatedAt: incrementStamp(activeChangedAt),
      fields: { active: false, deactivatedAt: formatStamp(nowMs) },
    }),
  }));
  await saveRows(transaction, user.id, writes);
  return { activeCount: activeBooks.length, bonusCount: unexpiredBonuses.length };
}
