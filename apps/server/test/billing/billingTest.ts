import { test as baseTest } from 'vitest';
import { insertTestAccount } from '../../../../dev/logins/createTestAccount';
import { startTemporaryServer } from '../../../../dev/server/startTemporaryServer';

export const PLATFORMS = ['ios', 'android'];

/** Provides one server per file, and an empty, silent store and a new account per test. */
export const test = baseTest.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Vitest requires a destructuring pattern.
    async ({}, provide) => {
      const server = await startTemporaryServer();
      await provide(server);
      await server.close();
    },
    { scope: 'file' },
  ],
  store: async ({ server }, provide) => {
    const { devStore } = server.store;
    devStore.subscriptions.clear();
    devStore.notifications = [];
    devStore.sendsNotifications = false;
    devStore.isApiAvailable = true;
    await provide(devStore);
  },
  account: async ({ server }, provide) => provide(await insertTestAccount(server)),
  otherAccount: async ({ server }, provide) => provide(await insertTestAccount(server)),
  buyTier: ({ store, account }, provide) =>
    provide((platform, tier, overrides = {}) =>
      store.buyTier({ platform, tier, customerId: 'payer', accountId: account.id, ...overrides }),
    ),
  verifyPurchase: ({ store, account }, provide) =>
    provide((subscription, caller = account) =>
      verifyReceipt(caller, subscription.platform, store.createReceipt(subscription)),
    ),
});

export function verifyReceipt(account, platform, receipt) {
  return account.request('POST', '/billing/verify', { platform, receipt });
}

export async function getTier(account) {
  return (await account.getAccount()).tier;
}
