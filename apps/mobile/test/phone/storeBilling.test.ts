import { Platform } from 'react-native';
import * as iap from 'react-native-iap';
import { StoreBilling } from '../../native/billing/StoreBilling';

jest.mock('react-native-iap', () => ({
  ErrorCode: {
    UserCancelled: 'user-cancelled',
    Pending: 'pending',
    DeferredPayment: 'deferred-payment',
    AlreadyOwned: 'already-owned',
  },
  deepLinkToSubscriptions: jest.fn(),
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const ACCOUNT_ID = '7d3f0c1e-5b1a-4c57-9a43-2f6e8b9d0a11';
const T10 = 'spinehound.t10.monthly';
const T25 = 'spinehound.t25.monthly';
const PURCHASE = { productId: T10, purchaseState: 'purchased', purchaseToken: 'receipt' };

function createAndroidOffer(offerTokenAndroid, displayPrice, phaseCount) {
  const pricingPhasesAndroid = { pricingPhaseList: Array(phaseCount).fill({}) };
  return { offerTokenAndroid, displayPrice, pricingPhasesAndroid };
}

const ANDROID_PRODUCTS = [T10, T25].map((id) => ({
  id,
  type: 'subs',
  platform: 'android',
  subscriptionOffers: [createAndroidOffer('trial', 'Free', 2), createAndroidOffer('base', '€2', 1)],
}));

const emitPurchase = (purchase) => iap.purchaseUpdatedListener.mock.lastCall[0](purchase);
const emitError = (code) => iap.purchaseErrorListener.mock.lastCall[0]({ code });

function createBilling(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return new StoreBilling();
}

beforeEach(() => {
  jest.clearAllMocks();
  iap.initConnection.mockResolvedValue(true);
  iap.fetchProducts.mockResolvedValue(ANDROID_PRODUCTS);
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.requestPurchase.mockImplementation(async () => emitPurchase(PURCHASE));
});

it("returns the base plan's price on Android, not a trial's", async () => {
  const [offer] = await createBilling('android').getTiers();
  expect(offer).toMatchObject({ tier: 't10', displayPrice: '€2' });
});

it('attaches the account id to an iOS purchase', async () => {
  await createBilling('ios').buy('t10', ACCOUNT_ID);
  expect(iap.requestPurchase).toHaveBeenCalledWith({
    type: 'subs',
    request: { apple: { sku: T10, appAccountToken: ACCOUNT_ID } },
  });
});

it('attaches the account id and the base plan to an Android purchase', async () => {
  await createBilling('android').buy('t10', ACCOUNT_ID);
  expect(iap.requestPurchase.mock.lastCall[0].request.google).toEqual({
    skus: [T10],
    subscriptionOffers: [{ sku: T10, offerToken: 'base' }],
    obfuscatedAccountId: ACCOUNT_ID,
  });
});

it.each([
  [T10, 't25', 'charge-prorated-price'],
  [T25, 't10', 'deferred'],
])('replaces %s with %s on Android in mode %s', async (oldProductId, tier, replacementMode) => {
  iap.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, productId: oldProductId }]);
  await createBilling('android').buy(tier, ACCOUNT_ID);
  expect(iap.requestPurchase.mock.lastCall[0].request.google).toMatchObject({
    purchaseToken: 'receipt',
    subscriptionProductReplacementParams: { oldProductId, replacementMode },
  });
});

it('finishes a transaction only when asked to', async () => {
  const { purchase } = await createBilling('ios').buy('t10', ACCOUNT_ID);
  expect(iap.finishTransaction).not.toHaveBeenCalled();
  await purchase.finish();
  expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
});

it.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['already-owned', 'alreadyOwned'],
  ['network-error', 'failed'],
])('reports the error event %s as %s', async (code, status) => {
  iap.requestPurchase.mockImplementation(async () => emitError(code));
  expect(await createBilling('ios').buy('t10', ACCOUNT_ID)).toEqual({ status });
});

it('reports an unpaid purchase as pending', async () => {
  const unpaidPurchase = { ...PURCHASE, purchaseState: 'pending' };
  iap.requestPurchase.mockImplementation(async () => emitPurchase(unpaidPurchase));
  expect(await createBilling('android').buy('t10', ACCOUNT_ID)).toEqual({ status: 'pending' });
});

it('reports a failure when the store cannot connect', async () => {
  iap.initConnection.mockResolvedValue(false);
  expect(await createBilling('ios').buy('t10', ACCOUNT_ID)).toEqual({ status: 'failed' });
});

it('passes a purchase that completes outside buy to the listeners', async () => {
  const billing = createBilling('ios');
  const listener = jest.fn();
  billing.addPurchaseListener(listener);
  await billing.getPurchases();
  emitPurchase(PURCHASE);
  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ receipt: 'receipt' }));
});

it('lists the purchases after synchronising with the store', async () => {
  iap.restorePurchases.mockImplementation(async () => {
    iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
  });
  expect(await createBilling('ios').restore()).toMatchObject([{ receipt: 'receipt' }]);
});

it("opens the current product's page in Google Play", async () => {
  await createBilling('android').openManage('t25');
  expect(iap.deepLinkToSubscriptions).toHaveBeenCalledWith({
    skuAndroid: T25,
    packageNameAndroid: 'app.spinehound',
  });
});
