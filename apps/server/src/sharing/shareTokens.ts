import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Transaction } from '../db/database';
import { ApiError } from '../http/ApiError';
import { syncedRows } from '../sync/schema';
import { selectRows } from '../sync/selectRows';
import { writeFields } from '../sync/writeFields';
import { lockUser } from '../users/lockUser';

export const SHARE_PAGE_PREFIX = '/s/';
export const SHARE_TOKEN_PATTERN = /^[\w-]{22}$/;

/** Returns 128 random bits as 22 characters. */
function generateShareToken(): string {
  return randomBytes(16).toString('base64url');
}

/** Returns null when the library is not shared, and throws 404 when the user has no such library. */
async function selectShareToken(
  transaction: Transaction,
  userId: string,
  libraryId: string,
): Promise<string | null> {
  const [library] = await selectRows(
    transaction,
    userId,
    eq(syncedRows.entityId, libraryId),
    eq(syncedRows.entity, 'library'),
  );
  if (!library || library.fields.deleted) {
    throw new ApiError(404, 'library_not_found', 'The user has no library with this id.');
  }
  const { shareToken } = library.fields;
  return typeof shareToken === 'string' ? shareToken : null;
}

export function getShareToken(
  { db }: ServerContext,
  userId: string,
  libraryId: string,
): Promise<string | null> {
  return db.transaction((transaction) => selectShareToken(transaction, userId, libraryId));
}

/** Keeps an existing token, so that a repeated request breaks no link that was already sent. */
export function issueShareToken(
  { db, clock }: ServerContext,
  userId: string,
  libraryId: string,
): Promise<string> {
  return db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const existingToken = await selectShareToken(transaction, userId, libraryId);
    if (existingToken) return existingToken;

    const fields = { shared: true, shareToken: generateShareToken() };
    const change = { entity: 'library', entityId: libraryId, fields } as const;
    await writeFields(transaction, userId, change, clock.now());
    return fields.shareToken;
  });
}

export function revokeShareToken(
  { db, clock }: ServerContext,
  userId: string,
  libraryId: string,
): Promise<void> {
  return db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    if (!(await selectShareToken(transaction, userId, libraryId))) return;

    const fields = { shared: false, shareToken: null };
    const change = { entity: 'library', entityId: libraryId, fields } as const;
    await writeFields(transaction, userId, change, clock.now());
  });
}
