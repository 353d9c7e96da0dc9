import { expect, test } from 'vitest';
import { settleAxiosRequest } from '../../../dev/simulation/settleAxiosRequest';
import { addBook, listTitles } from '../../../test/support/syncClient';
import { launchSignedInApp } from './launchSignedInApp';

test('a cold start offline with an expired token opens the list', async () => {
  const { api, app, launchApp } = await launchSignedInApp();
  await addBook(app, 'Dune');
  await app.session.flush();
  api.expireAccessTokens();
  api.failureMode = 'offline';
  expect(listTitles(await launchApp())).toEqual(['Dune']);
});

test('concurrent requests of two tabs share one refresh', async () => {
  const { api, app, launchApp } = await launchSignedInApp();
  const otherTab = await launchApp();
  api.expireAccessTokens();
  await Promise.all([app, app, otherTab].map(({ session }) => session.refreshAccount()));
  expect(api.requestLog.filter((route) => route === 'POST /auth/refresh')).toHaveLength(1);
});

test('a refused refresh signs the user out', async () => {
  const { api, app } = await launchSignedInApp();
  api.failureMode = 401;
  await expect(app.session.flush()).rejects.toThrow();
  expect(app.manager.state.getState()).toMatchObject({ session: null, signOutReason: 'expired' });
});

test.each([401, 403, 429, 500])("a proxy's %i on a refresh signs nobody out", async (status) => {
  const { api, device } = await launchSignedInApp();
  const app = await device.launchApp({
    adapter: async (config) =>
      config.url === '/auth/refresh'
        ? settleAxiosRequest(config, { status, data: '<html>' })
        : api.adapter(config),
  });
  api.expireAccessTokens();
  await expect(app.session.flush()).rejects.toThrow(`Status ${status}`);
  expect(app.manager.state.getState().session).not.toBeNull();
});

test('signing out wipes the device', async () => {
  const { app, device } = await launchSignedInApp();
  await addBook(app, 'Dune');
  await app.session.writeValue('note', 'text');
  await app.manager.signOut();
  expect([...device.storedValues.keys()]).toEqual([]);
});

test('a keychain that outlived an uninstall signs nobody in', async () => {
  const { app, device, launchApp } = await launchSignedInApp();
  device.storedValues.delete(`accounts/${app.session.accountId}/manifest`);
  const { manager } = await launchApp();
  expect(manager.state.getState()).toMatchObject({ status: 'ready', session: null });
});

test.each(['offline', 500] as const)(
  'a signed-out replica is kept when its status request fails (%s)',
  async (failureMode) => {
    const { api, app, device } = await launchSignedInApp();
    await addBook(app, 'Dune');
    api.failureMode = 401;
    await expect(app.session.flush()).rejects.toThrow();
    api.failureMode = failureMode;
    await app.manager.reconcileSignedOutReplicas();
    expect(api.requestLog.at(-1)).toBe('POST /auth/account-status');
    expect([...device.storedValues.values()].join()).toContain('Dune');
  },
);

test('the chunks that an interrupted wipe left are removed', async () => {
  const { app, device, launchApp } = await launchSignedInApp();
  await addBook(app, 'Dune');
  device.storedValues.delete(`accounts/${app.session.accountId}/manifest`);
  await (await launchApp()).manager.reconcileSignedOutReplicas();
  expect([...device.storedValues.keys()]).toEqual([]);
});
