import type { WantedTitle } from '@spinehound/logic';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { IS_ACTIVE_ROW, syncedRows } from '../sync/schema';

export function loadActiveTitles(db: Database, userId: string): Promise<WantedTitle[]> {
  return db
    .select({
      id: syncedRows.entityId,
      title: sql<string>`fields->>'title'`,
      author: sql<string | null>`fields->>'author'`,
    })
    .from(syncedRows)
    .where(and(eq(syncedRows.userId, userId), IS_ACTIVE_ROW));
}
