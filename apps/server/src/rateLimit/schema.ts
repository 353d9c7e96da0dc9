import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../db/columns';

export const rateLimitCounters = pgTable(
  'rate_limit_counters',
  {
    /** SHA-256 of a user id, an e-mail address or a client address. */
    subjectHash: text().notNull(),
    name: text().notNull(),
    requestCount: integer().notNull(),
    expiresAt: timestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.subjectHash, table.name] })],
);
