import { users } from '@spinehound/server/users/schema';
import { eq } from 'drizzle-orm';
import { seedLibrary } from '../libraries/seedLibrary';
import type { DevServer } from '../server/startDevServer';
import { seedWantedBooks } from '../simulation/seedRows';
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

/** Creates the test logins that are missing, and returns one printable line for each login. */
export async function seedTestLogins(server: DevServer): Promise<string[]> {
  const accountCount = await server.context.db.$count(users, eq(users.email, TEST_EMAIL));
  if (accountCount === 0) {
    const account = await createTestAccount(server, { email: TEST_EMAIL });
    await seedWantedBooks(server.url, account.tokens.accessToken, WANTED_BOOKS);
    await seedLibrary(account, 'Home', { Hall: OWNED_BOOKS });
  }
  return [`${TEST_EMAIL} / ${TEST_PASSWORD} (hunts Dune, owns Emma)`];
}
