import type { ProviderName, SignInClient } from '@spinehound/types';
import { boolean, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../db/columns';
import { userIdColumn } from '../../users/schema';

/** A sign-in that is waiting for the provider's callback. */
export const platformAttempts = pgTable('platform_attempts', {
  stateHash: text().primaryKey(),
  provider: text().$type<ProviderName>().notNull(),
  client: text().$type<SignInClient>().notNull(),
  secretHash: text().notNull(),
  nonce: text().notNull(),
  codeVerifier: text(),
  expiresAt: timestampColumn().notNull(),
});
export type PlatformAttempt = typeof platformAttempts.$inferSelect;

/** A sign-in that the provider has confirmed and the app has yet to exchange for tokens. */
export const platformGrants = pgTable('platform_grants', {
  codeHash: text().primaryKey(),
  secretHash: text().notNull(),
  provider: text().$type<ProviderName>().notNull(),
  subject: text().notNull(),
  email: text(),
  isEmailVerified: boolean().notNull(),
  encryptedRefreshToken: text(),
  emailCodeHash: text(),
  attemptCount: integer().notNull().default(0),
  expiresAt: timestampColumn().notNull(),
});
export type PlatformGrant = typeof platformGrants.$inferSelect;

export const platformIdentities = pgTable(
  'platform_identities',
  {
    provider: text().$type<ProviderName>().notNull(),
    subject: text().notNull(),
    userId: userIdColumn(),
    encryptedRefreshToken: text(),
  },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);
export type PlatformIdentity = typeof platformIdentities.$inferSelect;
