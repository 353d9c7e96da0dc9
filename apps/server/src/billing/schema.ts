import type { PaidTier, StorePlatform, Tier } from '@spinehound/types';
import { boolean, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../db/columns';
import { userIdColumn } from '../users/schema';

export const subscriptions = pgTable(
  'subscriptions',
  {
    platform: text().$type<StorePlatform>().notNull(),
    storeId: text().notNull(),
    isSandbox: boolean().notNull(),
    userId: userIdColumn(),
    /** `free`, with a null `expiresAt`, when the store grants nothing. */
    tier: text().$type<Tier>().notNull(),
    expiresAt: timestampColumn(),
    renewalTier: text().$type<PaidTier>(),
    predecessorStoreId: text(),
    /** A superseded purchase token never grants a tier again. */
    isSuperseded: boolean().notNull().default(false),
    fetchedAt: timestampColumn().notNull(),
    /** The end of the last attempt by `refreshTier` to fetch the subscription. */
    refreshAttemptedAt: timestampColumn(),
  },
  (table) => [
    primaryKey({ name: 'subscriptions_pkey', columns: [table.platform, table.storeId] }),
    index().on(table.userId),
  ],
);

export type Subscription = typeof subscriptions.$inferSelect;
