import type { Session } from '@spinehound/sync';
import { AppState } from 'react-native';
import type { Billing, StorePurchase } from '../../services/billing';
import { verifyPurchase } from './verifyPurchase';

/**
 * Silently verifies the store's purchases now, as they arrive, and on each return to the
 * foreground, since a phone rarely restarts an app. Returns the function that stops it.
 */
export function watchPurchases(session: Session, billing: Billing): () => void {
  const checkedReceipts = new Set<string>();

  async function checkPurchase(purchase: StorePurchase) {
    if (checkedReceipts.has(purchase.receipt)) return;
    checkedReceipts.add(purchase.receipt);
    const { status } = await verifyPurchase(session, purchase);
    if (status === 'unconfirmed') checkedReceipts.delete(purchase.receipt);
  }

  async function checkAllPurchases() {
    // A device without a store account is no error until the user asks for a plan.
    const purchases = await billing.getPurchases().catch(() => []);
    await Promise.all(purchases.map(checkPurchase));
  }

  const removeListener = billing.addPurchaseListener((purchase) => void checkPurchase(purchase));
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void checkAllPurchases();
  });
  void checkAllPurchases();

  return () => {
    removeListener();
    appStateSubscription.remove();
  };
}
