import type { Tier } from '@spinehound/types';
import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../db/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  /** True once the user has entered a mailed code or a sign-in provider vouched for `email`. */
  isEmailVerified: boolean().notNull().default(false),
  /** Null for an account that signs in only through Apple or Google. */
  passwordHash: text(),
  createdAt: timestampColumn().notNull(),
  tier: text().$type<Tier>().notNull().default('free'),
  tierExpiresAt: timestampColumn(),
  tierAutoRenews: boolean().notNull().default(false),
});

/** Deleting an account cascades through this column, so every per-user table must have it. */
export function userIdColumn() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}
