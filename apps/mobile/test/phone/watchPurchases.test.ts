import { setImmediate as flushPromises } from 'node:timers/promises';
import { AppState } from 'react-native';
import { watchPurchases } from '../../src/features/billing/watchPurchases';

let purchase, billing, session;

beforeEach(() => {
  purchase = { platform: 'ios', receipt: 'receipt', finish: jest.fn() };
  billing = { getPurchases: async () => [purchase], addPurchaseListener: jest.fn() };
  session = { api: { post: jest.fn().mockResolvedValue({}) }, refreshAccount: jest.fn() };
});

async function launchApp() {
  watchPurchases(session, billing);
  await flushPromises();
}

async function returnToForeground() {
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
  onAppStateChange('active');
  await flushPromises();
}

it('leaves a purchase unfinished while the server is unreachable', async () => {
  session.api.post.mockRejectedValue(new Error('Network Error'));
  await launchApp();
  expect(purchase.finish).not.toHaveBeenCalled();
});

it('finishes an unconfirmed purchase on return to the foreground', async () => {
  session.api.post.mockRejectedValueOnce(new Error('Network Error'));
  await launchApp();
  await returnToForeground();
  expect(purchase.finish).toHaveBeenCalledTimes(1);
});

it('does not resend a verified receipt', async () => {
  await launchApp();
  await returnToForeground();
  expect(session.api.post).toHaveBeenCalledTimes(1);
});
