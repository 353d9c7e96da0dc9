import { groupBooksByShelf } from '@spinehound/logic';
import type { EntityName, SharedLibrary } from '@spinehound/types';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { syncedRows } from '../sync/schema';
import { SHARE_TOKEN_PATTERN } from './shareTokens';

function isInLibrary(library: { id: string; userId: string }, entity: EntityName) {
  return and(
    eq(syncedRows.userId, library.userId),
    eq(syncedRows.entity, entity),
    sql`fields->>'libraryId' = ${library.id} and fields->>'deleted' = 'false'`,
  );
}

/** Returns only what a viewer may see, or undefined when no library has `token`. */
export async function loadSharedLibrary(
  db: Database,
  token: string,
): Promise<SharedLibrary | undefined> {
  if (!SHARE_TOKEN_PATTERN.test(token)) return undefined;
  const id = syncedRows.entityId;
  const name = sql<string>`fields->>'name'`;

  const [library] = await db
    .select({ id, name, userId: syncedRows.userId })
    .from(syncedRows)
    .where(sql`fields->>'shareToken' = ${token}`);
  if (!library) return undefined;

  const shelves = await db
    .select({ id, name, position: sql<number>`fields->'position'` })
    .from(syncedRows)
    .where(isInLibrary(library, 'shelf'));
  const books = await db
    .select({
      id,
      shelfId: sql<string>`fields->>'shelfId'`,
      title: sql<string>`fields->>'title'`,
      normTitle: sql<string>`fields->>'normTitle'`,
      author: sql<string | null>`fields->>'author'`,
    })
    .from(syncedRows)
    .where(isInLibrary(library, 'ownedBook'));

  return {
    name: library.name,
    shelves: groupBooksByShelf(shelves, books).map((shelf) => ({
      name: shelf.name,
      books: shelf.books.map(({ title, author }) => ({ title, author })),
    })),
  };
}
