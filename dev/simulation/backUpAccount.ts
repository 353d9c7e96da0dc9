import type { Database } from '@spinehound/server/db/database';
import { startNewEpoch } from '@spinehound/server/sync/epoch';
import { editVerdicts, syncedRows, syncStates } from '@spinehound/server/sync/schema';
import { eq } from 'drizzle-orm';

/** Copies one account's sync tables. The returned function restores them as an operator would. */
export async function backUpAccount(db: Database, userId: string): Promise<() => Promise<void>> {
  const backups = await Promise.all(
    [syncedRows, syncStates, editVerdicts].map(async (table) => ({
      table,
      rows: await db.select().from(table).where(eq(table.userId, userId)),
    })),
  );
  return async () => {
    for (const { table, rows } of backups) {
      await db.delete(table).where(eq(table.userId, userId));
      if (rows.length > 0) await db.insert(table).values(rows);
    }
    await startNewEpoch(db);
  };
}
