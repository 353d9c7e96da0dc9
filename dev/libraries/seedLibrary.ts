import { randomUUID } from 'node:crypto';
import { shareLinkSchema, type RowChange, type ShareLink } from '@spinehound/types';
import type { TestAccount } from '../logins/TestAccount';
import { seedRows } from '../simulation/seedRows';

/** A title, or a title and an author. */
type SeedBook = string | { title: string; author: string };

/** Adds a library with `shelves` in key order. Returns every id by the row's name or title. */
export async function seedLibrary(
  account: TestAccount,
  libraryName: string,
  shelves: Record<string, SeedBook[]>,
) {
  const libraryId = randomUUID();
  const shelfIds: Record<string, string> = {};
  const bookIds: Record<string, string> = {};
  const changes: RowChange[] = [
    { entity: 'library', entityId: libraryId, fields: { name: libraryName } },
  ];
  Object.entries(shelves).forEach(([name, books], position) => {
    const shelfId = randomUUID();
    shelfIds[name] = shelfId;
    changes.push({ entity: 'shelf', entityId: shelfId, fields: { libraryId, name, position } });
    for (const seedBook of books) {
      const book = typeof seedBook === 'string' ? { title: seedBook } : seedBook;
      const entityId = randomUUID();
      bookIds[book.title] = entityId;
      changes.push({ entity: 'ownedBook', entityId, fields: { libraryId, shelfId, ...book } });
    }
  });
  await seedRows(account.serverUrl, account.tokens.accessToken, changes);
  return { libraryId, shelfIds, bookIds };
}

export async function shareLibrary(account: TestAccount, libraryId: string): Promise<ShareLink> {
  return shareLinkSchema.parse(await account.requestJson('POST', `/libraries/${libraryId}/share`));
}
