import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../db/columns';
import { userIdColumn } from '../../users/schema';

export const resetCodes = pgTable('reset_codes', {
  userId: userIdColumn().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestampColumn().notNull(),
});
