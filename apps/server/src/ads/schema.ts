import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../db/columns';
import { userIdColumn } from '../users/schema';

export const bonuses = pgTable(
  'bonuses',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userIdColumn(),
    grantedAt: timestampColumn().notNull(),
    expiresAt: timestampColumn().notNull(),
    adEventId: text().notNull().unique('bonuses_ad_event_id_unique'),
  },
  (table) => [index().on(table.userId, table.expiresAt)],
);

/** A ticket travels with one ad, and is the callback's only link to a user and a book. */
export const adTickets = pgTable(
  'ad_tickets',
  {
    ticketHash: text().primaryKey(),
    userId: userIdColumn(),
    wantedBookId: uuid(),
    expiresAt: timestampColumn().notNull(),
    usedAt: timestampColumn(),
  },
  (table) => [index().on(table.userId)],
);
