import { users } from '@spinehound/server/users/schema';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { seedLibrary } from '../../dev/libraries/seedLibrary';
import { createTestAccount, insertTestAccount } from '../../dev/logins/createTestAccount';
import { readJson } from '../../dev/logins/TestAccount';
import { startTemporaryServer } from '../../dev/server/startTemporaryServer';
import { MemoryDevice } from '../../dev/simulation/MemoryDevice';
import { addBook, editBook, listTitles } from '../support/syncClient';
import { takeEmailCode } from '../support/takeEmailCode';

let server: Awaited<ReturnType<typeof startTemporaryServer>>;
beforeAll(async () => {
  server = await startTemporaryServer();
});
afterAll(() => server.close());

function launchApp(device = new MemoryDevice()) {
  return device.launchApp({ baseURL: server.url });
}

async function signInAndSync(app, account) {
  await app.manager.signIn(account.tokens);
  await app.session.flush();
  return app;
}

async function openDevice(account) {
  return signInAndSync(await launchApp(), account);
}

async function openDeviceWithDune() {
  const account = await insertTestAccount(server);
  const phone = await openDevice(account);
  const duneId = await addBook(phone, 'Dune');
  await phone.session.flush();
  return { account, phone, duneId };
}

async function resetPassword(account) {
  const { email } = account;
  await account.request('POST', '/auth/reset', { email });
  const code = await takeEmailCode(server.mailbox, email);
  const body = { email, code, password: 'a new password' };
  account.tokens = await readJson(await account.request('POST', '/auth/reset', body));
}

/** Leaves the database as a backup from before the account's sign-up has it. */
async function removeFromDatabase(account) {
  await server.context.db.delete(users).where(eq(users.id, account.id));
}

async function expectForcedSignOut(app) {
  await expect(app.session.flush()).rejects.toThrow('401');
}

function signUpAgain({ email }) {
  return createTestAccount(server, { email });
}

function readStorage(app): string {
  return JSON.stringify([...app.device.storedValues]);
}

function getSignOutReason(app) {
  return app.manager.state.getState().signOutReason;
}

describe('an account that the database lacks', () => {
  async function openDeviceOfMissingAccount() {
    const { account, phone } = await openDeviceWithDune();
    await removeFromDatabase(account);
    await expectForcedSignOut(phone);
    return { account, phone };
  }

  test('stays on the device, which says so after a restart too', async () => {
    const { phone } = await openDeviceOfMissingAccount();
    const relaunched = await launchApp(phone.device);
    await relaunched.manager.reconcileSignedOutReplicas();
    expect([phone, relaunched].map(getSignOutReason)).toEqual(['accountMissing', 'accountMissing']);
    expect(readStorage(phone)).toContain('Dune');
  });

  test('gives its rows and pending edits to a new account with its address', async () => {
    const { account, phone, duneId } = await openDeviceWithDune();
    await seedLibrary(account, 'Home', { Hall: ['Emma'] });
    await phone.session.flush();
    await editBook(phone, duneId, { author: 'Frank Herbert' });
    await addBook(phone, 'Ulysses');
    await removeFromDatabase(account);
    await expectForcedSignOut(phone);

    const newAccount = await signUpAgain(account);
    await signInAndSync(phone, newAccount);

    expect((await openDevice(newAccount)).state).toMatchObject({
      wantedBooks: [{ title: 'Dune', author: 'Frank Herbert' }, { title: 'Ulysses' }],
      libraries: [{ name: 'Home' }],
      shelves: [{ name: 'Hall' }],
      ownedBooks: [{ title: 'Emma' }],
    });
  });

  test('leaves the device once its rows have moved', async () => {
    const { account, phone } = await openDeviceOfMissingAccount();
    await signInAndSync(phone, await signUpAgain(account));
    expect(readStorage(phone)).not.toContain(account.id);
  });

  test('is wiped on request', async () => {
    const { phone } = await openDeviceOfMissingAccount();
    await phone.manager.wipeMissingReplicas();
    expect(readStorage(phone)).toBe('[]');
  });

  test('is no longer the sign-out reason once it is wiped', async () => {
    const { phone } = await openDeviceOfMissingAccount();
    await phone.manager.wipeMissingReplicas();
    expect(getSignOutReason(phone)).toBeNull();
  });

  test('is merged from two devices without copies', async () => {
    const { account, phone, duneId } = await openDeviceWithDune();
    const tablet = await openDevice(account);
    await editBook(phone, duneId, { title: 'Dune Messiah' });
    await removeFromDatabase(account);
    const newAccount = await signUpAgain(account);
    for (const app of [phone, tablet]) {
      await expectForcedSignOut(app);
      await signInAndSync(app, newAccount);
    }
    expect(listTitles(tablet)).toEqual(['Dune Messiah']);
  });

  test('gives nothing to an account with another address, and waits for its owner', async () => {
    const { account, phone } = await openDeviceOfMissingAccount();
    await signInAndSync(phone, await insertTestAccount(server));
    expect(listTitles(phone)).toEqual([]);

    await phone.manager.signOut();
    await signInAndSync(phone, await signUpAgain(account));
    expect(listTitles(phone)).toEqual(['Dune']);
  });

  test.each([0, 1, 2, 3, 4, 5])('survives a kill after %i writes of the sign-in', async (count) => {
    const { account, phone } = await openDeviceOfMissingAccount();
    const newAccount = await signUpAgain(account);
    phone.killAfterWrites(count);
    await Promise.allSettled([phone.manager.signIn(newAccount.tokens)]);

    const relaunched = await signInAndSync(await launchApp(phone.device), newAccount);
    expect(listTitles(relaunched)).toEqual(['Dune']);
  });
});

describe('a device that a password reset has signed out', () => {
  async function openSignedOutDevice() {
    const { account, phone } = await openDeviceWithDune();
    await resetPassword(account);
    await expectForcedSignOut(phone);
    return { account, phone };
  }

  test('keeps its copy while the account exists', async () => {
    const { phone } = await openSignedOutDevice();
    await phone.manager.reconcileSignedOutReplicas();
    expect(readStorage(phone)).toContain('Dune');
  });

  test('wipes its copy once the account is deleted', async () => {
    const { account, phone } = await openSignedOutDevice();
    await account.request('DELETE', '/me');
    await phone.manager.reconcileSignedOutReplicas();
    expect(readStorage(phone)).toBe('[]');
    expect(getSignOutReason(phone)).toBe('accountDeleted');
  });

  test('gives nothing of a deleted account to a new one with its address', async () => {
    const { account, phone } = await openSignedOutDevice();
    await account.request('DELETE', '/me');
    const newAccount = await signUpAgain(account);
    await resetPassword(newAccount);
    await signInAndSync(phone, newAccount);
    expect(readStorage(phone)).not.toContain('Dune');
  });

  test('gives nothing of a missing account to an unverified address', async () => {
    const { account, phone } = await openSignedOutDevice();
    await removeFromDatabase(account);
    await phone.manager.reconcileSignedOutReplicas();
    expect(getSignOutReason(phone)).toBe('accountMissingNeedsProof');

    await signInAndSync(phone, await signUpAgain(account));
    expect(listTitles(phone)).toEqual([]);
  });

  test('wipes the copy of a missing account on request', async () => {
    const { account, phone } = await openSignedOutDevice();
    await removeFromDatabase(account);
    await phone.manager.reconcileSignedOutReplicas();
    await phone.manager.wipeMissingReplicas();
    expect(readStorage(phone)).toBe('[]');
  });

  test('keeps its copy when the copy of another, missing account is wiped', async () => {
    const { phone } = await openSignedOutDevice();
    const missingAccount = await insertTestAccount(server);
    await signInAndSync(phone, missingAccount);
    await removeFromDatabase(missingAccount);
    await expectForcedSignOut(phone);

    await phone.manager.wipeMissingReplicas();

    expect(readStorage(phone)).not.toContain(missingAccount.id);
    expect(readStorage(phone)).toContain('Dune');
  });

  test('gives the rows of a missing account to its verified address', async () => {
    const { account, phone } = await openSignedOutDevice();
    await removeFromDatabase(account);
    const newAccount = await signUpAgain(account);
    await resetPassword(newAccount);
    await signInAndSync(phone, newAccount);
    expect(listTitles(phone)).toEqual(['Dune']);
  });
});
