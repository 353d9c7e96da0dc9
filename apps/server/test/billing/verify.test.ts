import { describe, expect } from 'vitest';
import { createCertificateChain, signWithChain } from '../../../../dev/store/apple/certificates';
import { expectApiError } from '../../../../test/support/expectApiError';
import { getTier, PLATFORMS, test, verifyReceipt } from './billingTest';

describe.each(PLATFORMS)('POST /billing/verify on %s', (platform) => {
  test('sets the tier and its expiry', async ({ account, buyTier, verifyPurchase }) => {
    const subscription = await buyTier(platform, 't10');
    const response = await verifyPurchase(subscription);
    const expected = {
      id: account.id,
      tier: 't10',
      tierExpiresAt: new Date(subscription.expiresAt).toISOString(),
      tierAutoRenews: true,
    };
    expect(await response.json()).toMatchObject(expected);
    expect(await account.getAccount()).toMatchObject(expected);
  });

  test('accepts a sandbox purchase', async ({ account, buyTier, verifyPurchase }) => {
    await verifyPurchase(await buyTier(platform, 'unlimited', { isSandbox: true }));
    expect(await getTier(account)).toBe('unlimited');
  });

  test('accepts concurrent copies of one receipt', async ({ buyTier, verifyPurchase }) => {
    const subscription = await buyTier(platform, 't10');
    const responses = await Promise.all([1, 2, 3].map(() => verifyPurchase(subscription)));
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  });

  test('applies an upgrade at once', async ({ account, buyTier, verifyPurchase }) => {
    await verifyPurchase(await buyTier(platform, 't10'));
    await verifyPurchase(await buyTier(platform, 't25'));
    expect(await getTier(account)).toBe('t25');
  });

  test('defers a downgrade to the renewal', async ({ account, buyTier, verifyPurchase }) => {
    await verifyPurchase(await buyTier(platform, 't25'));
    await verifyPurchase(await buyTier(platform, 't10'));
    expect(await account.getAccount()).toMatchObject({ tier: 't25', tierAutoRenews: true });
    const { subscription } = await account.requestJson('GET', '/billing');
    expect(subscription).toEqual({ platform, renewalTier: 't10' });
  });

  test.for(['made-up', 'a.b.c', '..', '../../token', '\u0000', '\ud800'])(
    'refuses the forged receipt %j',
    async (receipt, { account }) => {
      const response = await verifyReceipt(account, platform, receipt);
      await expectApiError(response, 422, 'invalid_receipt');
      expect(await getTier(account)).toBe('free');
    },
  );

  test('refuses a receipt issued before a refund', async ({ store, account, buyTier }) => {
    const subscription = await buyTier(platform, 't10');
    const receipt = store.createReceipt(subscription);
    await store.refundPayment(subscription);
    const response = await verifyReceipt(account, platform, receipt);
    await expectApiError(response, 422, 'subscription_inactive');
    expect(await getTier(account)).toBe('free');
  });

  test('refuses an expired subscription', async ({ store, buyTier, verifyPurchase }) => {
    const subscription = await buyTier(platform, 't10');
    await store.expireSubscription(subscription);
    await expectApiError(await verifyPurchase(subscription), 422, 'subscription_inactive');
  });

  test("refuses another app's receipt", async ({ account, buyTier, verifyPurchase }) => {
    const subscription = await buyTier(platform, 't10', { appId: 'com.example.other' });
    await expectApiError(await verifyPurchase(subscription), 422, 'invalid_receipt');
    expect(await getTier(account)).toBe('free');
  });

  test("refuses another account's receipt", async ({ otherAccount, buyTier, verifyPurchase }) => {
    const response = await verifyPurchase(await buyTier(platform, 't10'), otherAccount);
    await expectApiError(response, 409, 'subscription_owned');
    expect(await getTier(otherAccount)).toBe('free');
  });

  test('matches an upper-case account id', async ({
    account,
    otherAccount,
    buyTier,
    verifyPurchase,
  }) => {
    const subscription = await buyTier(platform, 't10', { accountId: account.id.toUpperCase() });
    const response = await verifyPurchase(subscription, otherAccount);
    await expectApiError(response, 409, 'subscription_owned');
  });

  test('gives a purchase that names no account to only one claimant', async ({
    account,
    otherAccount,
    buyTier,
    verifyPurchase,
  }) => {
    const subscription = await buyTier(platform, 't10', { accountId: undefined });
    const claimants = [account, otherAccount];
    await Promise.all(claimants.map((claimant) => verifyPurchase(subscription, claimant)));
    const tiers = await Promise.all(claimants.map(getTier));
    expect(tiers.toSorted()).toEqual(['free', 't10']);
  });

  test('keeps the owner when a tier change names no account', async ({
    account,
    otherAccount,
    buyTier,
    verifyPurchase,
  }) => {
    await verifyPurchase(await buyTier(platform, 't10'));
    const upgrade = await buyTier(platform, 't25', { accountId: undefined });
    const response = await verifyPurchase(upgrade, otherAccount);
    await expectApiError(response, 409, 'subscription_owned');
    expect(await getTier(account)).toBe('t25');
  });

  test('records no owner for an inactive purchase that names no account', async ({
    account,
    otherAccount,
    buyTier,
    verifyPurchase,
  }) => {
    const subscription = await buyTier(platform, 't10', { accountId: undefined, status: 'onHold' });
    await verifyPurchase(subscription, otherAccount);
    subscription.status = 'active';
    await verifyPurchase(subscription);
    expect(await getTier(account)).toBe('t10');
  });

  test("restores a deleted account's subscription to a new account", async ({
    account,
    otherAccount,
    buyTier,
    verifyPurchase,
  }) => {
    const subscription = await buyTier(platform, 't10');
    await verifyPurchase(subscription);
    await account.request('DELETE', '/me');
    await verifyPurchase(subscription, otherAccount);
    expect(await getTier(otherAccount)).toBe('t10');
  });

  test('moves a subscription to the account that pays for an upgrade', async ({
    account,
    otherAccount,
    buyTier,
    verifyPurchase,
  }) => {
    await verifyPurchase(await buyTier(platform, 't10'));
    const upgrade = await buyTier(platform, 't25', { accountId: otherAccount.id });
    await verifyPurchase(upgrade, otherAccount);
    expect(await getTier(account)).toBe('free');
    expect(await getTier(otherAccount)).toBe('t25');
  });

  test('grants nothing while the store is down', async ({
    store,
    account,
    buyTier,
    verifyPurchase,
  }) => {
    const subscription = await buyTier(platform, 't10');
    store.isApiAvailable = false;
    await expectApiError(await verifyPurchase(subscription), 503, 'store_unavailable');
    expect(await getTier(account)).toBe('free');
  });

  test('logs a store failure without the subscription id', async ({
    server,
    store,
    buyTier,
    verifyPurchase,
  }) => {
    const subscription = await buyTier(platform, 't10');
    store.isApiAvailable = false;
    await verifyPurchase(subscription);
    expect(server.logLines.join('')).toContain('responded with status 503');
    expect(server.logLines.join('')).not.toContain(subscription.id);
  });
});

describe('App Store receipts', () => {
  test('refuses a transaction without a signature', async ({ store, account, buyTier }) => {
    const [header, payload] = store.createReceipt(await buyTier('ios', 't10')).split('.');
    const response = await verifyReceipt(account, 'ios', `${header}.${payload}.`);
    await expectApiError(response, 422, 'invalid_receipt');
    expect(await getTier(account)).toBe('free');
  });

  test('refuses a transaction signed under another root', async ({ store, account, buyTier }) => {
    const transaction = store.apple.describeTransaction(await buyTier('ios', 't10'));
    const receipt = signWithChain(transaction, createCertificateChain());
    await expectApiError(await verifyReceipt(account, 'ios', receipt), 422, 'invalid_receipt');
  });

  test('refuses a local testing environment', async ({ store, account, buyTier }) => {
    const transaction = store.apple.describeTransaction(await buyTier('ios', 't10'));
    const receipt = signWithChain({ ...transaction, environment: 'Xcode' }, store.apple.chain);
    await expectApiError(await verifyReceipt(account, 'ios', receipt), 422, 'invalid_receipt');
  });

  test('answers 503 while the status API lags behind the receipt', async ({
    buyTier,
    verifyPurchase,
  }) => {
    const subscription = await buyTier('ios', 't10');
    const upgrade = { ...subscription, tier: 't25', purchasedAt: subscription.purchasedAt + 1 };
    await expectApiError(await verifyPurchase(upgrade), 503, 'store_unavailable');
  });
});

describe('Google Play purchase tokens', () => {
  test('acknowledges a granted purchase', async ({ buyTier, verifyPurchase }) => {
    const subscription = await buyTier('android', 't10');
    await verifyPurchase(subscription);
    expect(subscription.isAcknowledged).toBe(true);
  });

  test('keeps the current tier while an upgrade awaits payment', async ({
    account,
    buyTier,
    verifyPurchase,
  }) => {
    await verifyPurchase(await buyTier('android', 't10'));
    const upgrade = await buyTier('android', 't25');
    upgrade.status = 'pending';
    await verifyPurchase(upgrade);
    expect(await getTier(account)).toBe('t10');
  });

  test('refuses a superseded token that still reads as active', async ({
    account,
    otherAccount,
    buyTier,
    verifyPurchase,
  }) => {
    const predecessor = await buyTier('android', 't10');
    const successor = await buyTier('android', 't25', { accountId: otherAccount.id });
    await verifyPurchase(successor, otherAccount);
    predecessor.status = 'active';
    await expectApiError(await verifyPurchase(predecessor), 422, 'subscription_inactive');
    expect(await getTier(account)).toBe('free');
  });
});

test('uses the higher tier of subscriptions in both stores', async ({
  account,
  buyTier,
  verifyPurchase,
}) => {
  await verifyPurchase(await buyTier('ios', 't25'));
  await verifyPurchase(await buyTier('android', 't10'));
  expect(await getTier(account)).toBe('t25');
});

test('limits an account to 60 receipts in 15 minutes', async ({ account }) => {
  const requests = Array.from({ length: 61 }, () => verifyReceipt(account, 'ios', 'made-up'));
  const responses = await Promise.all(requests);
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
});

test('requires an access token', async ({ server }) => {
  const response = await fetch(`${server.url}/billing/verify`, { method: 'POST' });
  expect(response.status).toBe(401);
});
