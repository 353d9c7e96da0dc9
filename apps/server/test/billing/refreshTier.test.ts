import { DAY_MS, MINUTE_MS, RENEWAL_GRACE_MS } from '@spinehound/logic';
import { beforeEach, describe, expect } from 'vitest';
import { pullAllRows, seedWantedBooks } from '../../../../dev/simulation/seedRows';
import { BILLING_PERIOD_MS } from '../../../../dev/store/DevStore';
import { getTier, PLATFORMS, test } from './billingTest';

describe.each(PLATFORMS)('a tier on %s whose notifications are lost', (platform) => {
  let subscription;
  beforeEach(async ({ buyTier, verifyPurchase }) => {
    subscription = await buyTier(platform, 't10');
    await verifyPurchase(subscription);
  });

  test('renews when the store reports a renewal', async ({ server, account }) => {
    await server.clock.advance(2 * BILLING_PERIOD_MS);
    expect(await account.getAccount()).toMatchObject({
      tier: 't10',
      tierExpiresAt: new Date(subscription.expiresAt).toISOString(),
    });
  });

  test('keeps its books active when sync is the first request', async ({ server, account }) => {
    const books = [1, 2, 3, 4, 5].map((index) => ({ title: `Book ${index}`, active: true }));
    await seedWantedBooks(server.url, account.tokens.accessToken, books);
    await server.clock.advance(2 * BILLING_PERIOD_MS);
    await account.request('GET', '/sync');
    const rows = await pullAllRows(server.url, account.tokens.accessToken);
    expect(rows.filter(({ fields }) => fields.active)).toHaveLength(5);
  });

  test('lapses at its expiry when the store reports none', async ({ server, store, account }) => {
    await store.cancelRenewal(subscription);
    await server.clock.advance(BILLING_PERIOD_MS);
    expect(await account.getAccount()).toMatchObject({ tier: 'free', tierExpiresAt: null });
  });

  test('lasts three more days while the store is down', async ({ server, store, account }) => {
    store.isApiAvailable = false;
    await server.clock.advance(BILLING_PERIOD_MS + RENEWAL_GRACE_MS - 5 * MINUTE_MS);
    expect(await getTier(account)).toBe('t10');
    await server.clock.advance(5 * MINUTE_MS);
    expect(await getTier(account)).toBe('free');
  });

  test('gets no extra days once it is cancelled', async ({
    server,
    store,
    account,
    verifyPurchase,
  }) => {
    await store.cancelRenewal(subscription);
    await verifyPurchase(subscription);
    store.isApiAvailable = false;
    await server.clock.advance(BILLING_PERIOD_MS);
    expect(await getTier(account)).toBe('free');
  });
});

describe('requests to the store', () => {
  beforeEach(async ({ store, buyTier, verifyPurchase }) => {
    await verifyPurchase(await buyTier('ios', 't10'));
    store.apiRequestCount = 0;
  });

  test('are not made before the expiry', async ({ server, store, account }) => {
    await server.clock.advance(BILLING_PERIOD_MS - DAY_MS);
    await account.getAccount();
    expect(store.apiRequestCount).toBe(0);
  });

  test('are made once in ten minutes while the store is down', async ({
    server,
    store,
    account,
  }) => {
    store.isApiAvailable = false;
    await server.clock.advance(BILLING_PERIOD_MS);
    await account.getAccount();
    await account.getAccount();
    expect(store.apiRequestCount).toBe(1);
    await server.clock.advance(10 * MINUTE_MS);
    await account.getAccount();
    expect(store.apiRequestCount).toBe(2);
  });

  test('are awaited by every concurrent request', async ({ server, account }) => {
    await server.clock.advance(2 * BILLING_PERIOD_MS);
    const { refreshToken } = account.tokens;
    account.tokens = await account.requestJson('POST', '/auth/refresh', { refreshToken });
    const tiers = await Promise.all([1, 2, 3, 4].map(() => getTier(account)));
    expect(tiers).toEqual(['t10', 't10', 't10', 't10']);
  });
});
