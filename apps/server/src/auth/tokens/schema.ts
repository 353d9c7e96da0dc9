import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../db/columns';
import { userIdColumn } from '../../users/schema';

export const tokenPairs = pgTable(
  'token_pairs',
  {
    refreshTokenHash: text().primaryKey(),
    accessTokenHash: text().notNull().unique('token_pairs_access_token_hash_unique'),
    userId: userIdColumn(),
    /** Shared by all pairs that descend from one sign-in. */
    sessionId: uuid().notNull().defaultRandom(),
    /** The refresh token that was exchanged for this pair. */
    parentTokenHash: text(),
    accessExpiresAt: timestampColumn().notNull(),
    expiresAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);
