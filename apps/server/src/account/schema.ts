import { pgTable, text } from 'drizzle-orm/pg-core';

/** Tells a deleted account from one that a restored backup lacks. It holds no personal data. */
export const deletedAccounts = pgTable('deleted_accounts', { idHash: text().primaryKey() });
