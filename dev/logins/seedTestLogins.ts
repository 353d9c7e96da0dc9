import { randomUUID } from 'node:crypto';
import { users } from '@spinehound/server/users/schema';
import type { RowChange } from '@spinehound/types';
import { eq } from 'drizzle-orm';
import type { DevServer } from '../server/startDevServer';
import { seedRows, seedWantedBooks } from '../simulation/seedRows';
import { createTestAccount, TEST_PASSWORD } from './createTestAccount';

const TEST_EMAIL = 'hunter@example.com';

const WANTED_BOOKS = [
  { title: 'Dune', author: 'Frank Herbert', active: true },
  { title: 'The Left Hand of Darkness', author: 'Ursula K. Le Guin', active: true },
  { title: 'The Hobbit', author: 'J. R. R. Tolkien', active: false },
  { title: 'Dracula', author: 'Bram Stoker', active: false },
];

const OWNED_BOOKS = [
  { title: 'Emma', author: 'Jane Austen' },
  { title: 'Middlemarch', author: 'George Eliot' },
];

function buildLibraryChanges(): RowChange[] {
  const libraryId = randomUUID();
  const shelfId = randomUUID();
  const bookChanges = OWNED_BOOKS.map((book): RowChange => ({
    entity: 'ownedBook',
    entityId: randomUUID(),
    fields: { ...book, libraryId, shelfId },
  }));
  return [
    { entity: 'library', entityId: libraryId, fields: { name: 'Home' } },
    { entity: 'shelf', entityId: shelfId, fields: { name: 'Hall', position: 0, libraryId } },
    ...bookChanges,
  ];
}

/** Creates the test logins that are missing, and returns one printable line for each login. */
export async function seedTestLogins(server: DevServer): Promise<string[]> {
  const accountCount = await server.context.db.$count(users, eq(users.email, TEST_EMAIL));
  if (accountCount === 0) {
    const { tokens } = await createTestAccount(server, { email: TEST_EMAIL });
    await seedWantedBooks(server.url, tokens.accessToken, WANTED_BOOKS);
    await seedRows(server.url, tokens.accessToken, buildLibraryChanges());
  }
  return [`${TEST_EMAIL} / ${TEST_PASSWORD} (hunts Dune, owns Emma)`];
}
