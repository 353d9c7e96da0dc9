import { DAY_MS } from '@spinehound/logic';
import { STORE_APP_ID } from '@spinehound/types';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeEach, describe, expect } from 'vitest';
import { insertTestAccount } from '../../../../dev/logins/createTestAccount';
import { createCertificateChain, signWithChain } from '../../../../dev/store/apple/certificates';
import { BILLING_PERIOD_MS, GRACE_PERIOD_MS } from '../../../../dev/store/DevStore';
import { recordSubscription } from '../../src/billing/recordSubscription';
import { subscriptions } from '../../src/billing/schema';
import { getTier, PLATFORMS, test } from './billingTest';

describe.each(PLATFORMS)('notifications on %s', (platform) => {
  beforeEach(({ store }) => {
    store.sendsNotifications = true;
  });

  test('grant a purchase that the app never verified', async ({ account, buyTier }) => {
    await buyTier(platform, 't10');
    expect(await getTier(account)).toBe('t10');
  });

  test('extend the tier at each renewal', async ({ server, store, account, buyTier }) => {
    const subscription = await buyTier(platform, 't10');
    await server.clock.advance(3 * BILLING_PERIOD_MS);
    store.isApiAvailable = false;
    expect(await account.getAccount()).toMatchObject({
      tier: 't10',
      tierExpiresAt: new Date(subscription.expiresAt).toISOString(),
    });
  });

  test('apply a downgrade at the renewal', async ({ server, account, buyTier }) => {
    await buyTier(platform, 't25');
    await buyTier(platform, 't10');
    await server.clock.advance(BILLING_PERIOD_MS);
    expect(await getTier(account)).toBe('t10');
  });

  test('apply a tier change that names no account', async ({ account, buyTier }) => {
    await buyTier(platform, 't10');
    await buyTier(platform, 't25', { accountId: undefined });
    expect(await getTier(account)).toBe('t25');
  });

  test('keep a cancelled tier until its expiry', async ({ store, account, buyTier }) => {
    await store.cancelRenewal(await buyTier(platform, 't10'));
    expect(await account.getAccount()).toMatchObject({ tier: 't10', tierAutoRenews: false });
  });

  test('end a refunded tier at once', async ({ store, account, buyTier }) => {
    await store.refundPayment(await buyTier(platform, 't10'));
    expect(await account.getAccount()).toMatchObject({ tier: 'free', tierExpiresAt: null });
  });

  test('do not revive the previous tier after a refunded upgrade', async ({
    store,
    account,
    buyTier,
  }) => {
    await buyTier(platform, 't10');
    await store.refundPayment(await buyTier(platform, 't25'));
    expect(await getTier(account)).toBe('free');
  });

  test("keep the tier during the store's grace period", async ({
    server,
    store,
    account,
    buyTier,
  }) => {
    await store.failPayment(await buyTier(platform, 't10'));
    await server.clock.advance(GRACE_PERIOD_MS - DAY_MS);
    expect(await getTier(account)).toBe('t10');
  });

  test("end the tier after the store's grace period", async ({
    server,
    store,
    account,
    buyTier,
  }) => {
    await store.failPayment(await buyTier(platform, 't10'));
    await server.clock.advance(GRACE_PERIOD_MS);
    expect(await getTier(account)).toBe('free');
  });

  test('grant nothing for another app', async ({ account, buyTier }) => {
    await buyTier(platform, 't10', { appId: 'com.example.other' });
    expect(await getTier(account)).toBe('free');
  });

  test('store nothing for a deleted account', async ({ server, account, buyTier }) => {
    const { id } = await buyTier(platform, 't10');
    await account.request('DELETE', '/me');
    await server.clock.advance(BILLING_PERIOD_MS);
    expect(await server.context.db.$count(subscriptions, eq(subscriptions.storeId, id))).toBe(0);
  });

  test('answer 503 while the API is down, so that the store retries', async ({
    store,
    buyTier,
  }) => {
    await buyTier(platform, 't10');
    store.isApiAvailable = false;
    const response = await store.sendNotification(store.notifications[0]);
    expect(response.status).toBe(503);
  });
});

describe('delivery order', () => {
  const actionArbitrary = fc.constantFrom('t10', 't25', 'unlimited', 'cancel', 'refund');

  const PROPERTY_OPTIONS = { numRuns: 12, seed: 7, endOnFailure: true };

  /** Buys `t25` with its notification, and holds back all later notifications. */
  async function startSubscription(store, platform, account) {
    const customer = { platform, customerId: account.id, accountId: account.id };
    store.sendsNotifications = true;
    await store.buyTier({ ...customer, tier: 't25' });
    store.sendsNotifications = false;
    store.notifications = [];
    return customer;
  }

  async function applyAction(store, customer, action) {
    const current = store.findEntitledSubscription(customer.platform, customer.customerId);
    if (action === 'cancel') return current && store.cancelRenewal(current);
    if (action === 'refund') return current && store.refundPayment(current);
    return store.buyTier({ ...customer, tier: action });
  }

  test.for(PLATFORMS)(
    "repeated and reordered notifications end in the store's state on %s",
    async (platform, { server, store }) => {
      const actionsArbitrary = fc.array(actionArbitrary, { minLength: 2, maxLength: 4 });
      const property = fc.asyncProperty(actionsArbitrary, fc.gen(), async (actions, generate) => {
        const account = await insertTestAccount(server);
        const customer = await startSubscription(store, platform, account);
        for (const action of actions) await applyAction(store, customer, action);

        const repeats = generate(fc.subarray, store.notifications);
        const deliveries = [...store.notifications, ...repeats];
        const order = generate(fc.shuffledSubarray, deliveries, { minLength: deliveries.length });
        for (const notification of order) await store.sendNotification(notification);

        const expected = store.findEntitledSubscription(platform, account.id);
        expect(await account.getAccount()).toMatchObject({
          tier: expected?.tier ?? 'free',
          tierAutoRenews: Boolean(expected?.renewalTier),
        });
      });
      await fc.assert(property, PROPERTY_OPTIONS);
    },
  );

  test('keeps the tier when a superseded token expires before its successor arrives', async ({
    store,
    account,
    buyTier,
    verifyPurchase,
  }) => {
    const predecessor = await buyTier('android', 't10');
    await verifyPurchase(predecessor);
    await buyTier('android', 't25');
    await store.sendNotification(store.google.createNotification(predecessor, 'expired'));
    expect(await getTier(account)).toBe('t10');
  });

  test('never drops the tier while a chain of tier changes arrives in any order', async ({
    server,
    store,
  }) => {
    const orderArbitrary = fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 6 });
    const property = fc.asyncProperty(orderArbitrary, async (order) => {
      const account = await insertTestAccount(server);
      const customer = await startSubscription(store, 'android', account);
      for (const tier of ['t10', 't25', 'unlimited']) await store.buyTier({ ...customer, tier });

      for (const index of order) {
        await store.sendNotification(store.notifications[index]);
        expect(await getTier(account)).not.toBe('free');
      }
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('ignores a store response that is older than the stored one', async ({
    server,
    account,
  }) => {
    const now = server.clock.now();
    const subscription = { platform: 'ios', storeId: '1', isSandbox: false, accountId: account.id };
    const entitlement = { tier: 't10', renewalTier: 't10', expiresAt: new Date(now + DAY_MS) };
    const refundedState = { ...subscription, entitlement: null, fetchedAt: new Date(now) };
    const olderState = { ...subscription, entitlement, fetchedAt: new Date(now - 1) };
    await recordSubscription(server.context.db, refundedState);
    await recordSubscription(server.context.db, olderState);
    expect(await getTier(account)).toBe('free');
  });
});

describe('App Store notifications', () => {
  function createTestNotification(chain) {
    const payload = { notificationType: 'TEST', signedDate: Date.now(), data: {} };
    const body = { signedPayload: signWithChain(payload, chain) };
    return { path: '/billing/notifications/apple', body };
  }

  test('accepts a test notification', async ({ store }) => {
    const response = await store.sendNotification(createTestNotification(store.apple.chain));
    expect(response.status).toBe(200);
  });

  test('refuses a notification signed under another root', async ({ store }) => {
    const response = await store.sendNotification(createTestNotification(createCertificateChain()));
    expect(response.status).toBe(403);
  });
});

describe('Google Play notifications', () => {
  const TEST_NOTIFICATION = { packageName: STORE_APP_ID, testNotification: { version: '1.0' } };

  test('accepts a test notification', async ({ store }) => {
    const request = store.google.createPushRequest(TEST_NOTIFICATION);
    expect((await store.sendNotification(request)).status).toBe(200);
  });

  test('acknowledges a purchase that the app never verified', async ({ store, buyTier }) => {
    store.sendsNotifications = true;
    const subscription = await buyTier('android', 't10');
    expect(subscription.isAcknowledged).toBe(true);
  });

  test('leaves a purchase without an owner unacknowledged', async ({ store, buyTier }) => {
    store.sendsNotifications = true;
    const subscription = await buyTier('android', 't10', { accountId: 'not-a-uuid' });
    expect(subscription.isAcknowledged).toBe(false);
  });

  test('ends the tier of a voided purchase', async ({
    store,
    account,
    buyTier,
    verifyPurchase,
  }) => {
    const subscription = await buyTier('android', 't10');
    await verifyPurchase(subscription);
    await store.refundPayment(subscription);
    const request = store.google.createPushRequest({
      packageName: STORE_APP_ID,
      voidedPurchaseNotification: { purchaseToken: subscription.id, productType: 1 },
    });
    await store.sendNotification(request);
    expect(await getTier(account)).toBe('free');
  });

  test.for([
    { iss: 'https://issuer.example' },
    { aud: 'https://other-app.example' },
    { email: 'other@project.example' },
    { email_verified: false },
    { exp: 1 },
  ])('refuses an ID token with %j', async (claims, { store }) => {
    const request = store.google.createPushRequest(TEST_NOTIFICATION, claims);
    expect((await store.sendNotification(request)).status).toBe(403);
  });

  test('refuses an ID token with a wrong signature', async ({ store }) => {
    const request = store.google.createPushRequest(TEST_NOTIFICATION);
    request.headers.Authorization = request.headers.Authorization.replace(/[^.]+$/, 'AAAA');
    expect((await store.sendNotification(request)).status).toBe(403);
  });

  test('refuses a request without an ID token', async ({ store }) => {
    const request = { ...store.google.createPushRequest(TEST_NOTIFICATION), headers: {} };
    expect((await store.sendNotification(request)).status).toBe(403);
  });
});
