import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { ACTIVE_TITLES, createAdViewer } from '../../../../dev/adNetwork/createAdViewer';
import { seedLibrary, shareLibrary } from '../../../../dev/libraries/seedLibrary';
import { createTestAccount, insertTestAccount } from '../../../../dev/logins/createTestAccount';
import { readJson } from '../../../../dev/logins/TestAccount';
import { postPhoto } from '../../../../dev/photoScan/postPhoto';
import { startTemporaryServer } from '../../../../dev/server/startTemporaryServer';
import { pullAllRows, seedWantedBooks } from '../../../../dev/simulation/seedRows';
import { createAuthRequests } from '../../../../test/support/authRequests';
import { authorizeWithProvider } from '../../../../test/support/authorizeWithProvider';
import { dumpDatabase } from '../../../../test/support/dumpDatabase';
import { expectApiError } from '../../../../test/support/expectApiError';
import { createBlankImage } from '../../../../test/support/shelfPhotos';
import { platformIdentities } from '../../src/auth/platform/schema';
import { computeSha256 } from '../../src/crypto/secrets';

const APPLE_SUBJECT = 'apple-subject';
const TABLES_WITHOUT_USER_DATA = ['deleted_accounts', 'platform_attempts', 'sync_epoch'];

let server;
let auth;
beforeAll(async () => {
  server = await startTemporaryServer();
  auth = createAuthRequests(server.url);
});
afterAll(() => server.close());

/** Maps each table in `dump` to its rows. */
function parseDump(dump: string): Record<string, string[]> {
  const blocks = [...dump.matchAll(/^COPY public\.(\w+) .*\n([^]*?)^\\\.$/gm)];
  return Object.fromEntries(
    blocks.map(([, table, rows]) => [table, rows.split('\n').slice(0, -1)]),
  );
}

async function signInWithApple(account, subject: string) {
  const grant = await authorizeWithProvider(server.url, 'apple', { subject, email: account.email });
  account.tokens = await readJson(await auth.post('/auth/platform', grant));
}

describe('deleting a user who has used every feature', () => {
  let account;
  let shareToken;
  let dumpBefore;
  let dumpAfter;

  beforeAll(async () => {
    const viewer = await createAdViewer(server);
    ({ account } = viewer);
    const { id, email } = account;
    await viewer.earnBonus('Middlemarch');
    await signInWithApple(account, APPLE_SUBJECT);
    await server.store.devStore.buyTier({
      platform: 'ios',
      tier: 't25',
      customerId: id,
      accountId: id,
    });
    const { libraryId } = await seedLibrary(account, 'Cottage', { Landing: ['Ulysses'] });
    shareToken = (await shareLibrary(account, libraryId)).token;
    await readJson(await postPhoto(account, await createBlankImage(64, 64).jpeg().toBuffer()));
    await auth.refreshTokens(account.tokens);
    await auth.logIn({ email, password: 'incorrect' });
    // These three are left unfinished.
    await auth.post('/auth/reset', { email });
    await authorizeWithProvider(server.url, 'google', { email });
    await authorizeWithProvider(server.url, 'apple', {
      subject: APPLE_SUBJECT,
      email: 'relay@example.com',
    });

    dumpBefore = await dumpDatabase(server.databaseUrl);
    expect((await account.request('DELETE', '/me')).status).toBe(204);
    dumpAfter = await dumpDatabase(server.databaseUrl);
  });

  it('starts with rows in every table that can hold user data', () => {
    const emptyTables = Object.entries(parseDump(dumpBefore)).filter(
      ([, rows]) => rows.length === 0,
    );
    expect(emptyTables.map(([table]) => table).sort()).toEqual(TABLES_WITHOUT_USER_DATA);
  });

  it("leaves none of the user's identifiers or text in a dump", () => {
    const identifiers = [account.id, account.email];
    const texts = [APPLE_SUBJECT, shareToken, 'Cottage', 'Landing', 'Ulysses', ...ACTIVE_TITLES];
    for (const value of [...identifiers, ...identifiers.map(computeSha256), ...texts]) {
      expect(dumpBefore).toContain(value);
      expect(dumpAfter).not.toContain(value);
    }
  });

  it("leaves no row but a hash of the id and the client address's rate limit counters", () => {
    const addressHash = computeSha256('127.0.0.1');
    const rows = Object.values(parseDump(dumpAfter)).flat();
    expect(rows.filter((row) => !row.startsWith(addressHash))).toEqual([
      computeSha256(`deleted_account:${account.id}`),
    ]);
  });

  it("leaves neither the user's id nor address in the log", () => {
    expect(server.logLines.join()).not.toContain(account.id);
    expect(server.logLines.join()).not.toContain(account.email);
  });

  it('refuses the access token', async () => {
    await expectApiError(await auth.getAccount(account.tokens), 401, 'unauthorized');
  });

  it('answers a refresh with account_deleted, even after the address signs up again', async () => {
    await createTestAccount(server, { email: account.email });
    await expectApiError(await auth.refreshTokens(account.tokens), 401, 'account_deleted');
  });

  it('ends the share link', async () => {
    expect((await fetch(`${server.url}/shared/${shareToken}`)).status).toBe(404);
  });

  it("revokes Apple's refresh token", () => {
    expect(server.signInProvider.revokedSubjects).toEqual([APPLE_SUBJECT]);
  });
});

it("keeps another user's data", async () => {
  const { accessToken } = (await insertTestAccount(server)).tokens;
  await seedWantedBooks(server.url, accessToken, [{ title: 'Dune' }]);
  await (await insertTestAccount(server)).request('DELETE', '/me');
  expect(await pullAllRows(server.url, accessToken)).toMatchObject([{ fields: { title: 'Dune' } }]);
});

it("deletes the account when Apple's token cannot be revoked", async () => {
  const account = await insertTestAccount(server);
  await signInWithApple(account, 'another-subject');
  await server.context.db.update(platformIdentities).set({ encryptedRefreshToken: 'corrupt' });

  expect((await account.request('DELETE', '/me')).status).toBe(204);
  await expectApiError(await auth.refreshTokens(account.tokens), 401, 'account_deleted');
});
