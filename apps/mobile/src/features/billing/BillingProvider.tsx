import { useEffect, type PropsWithChildren } from 'react';
import type { StorePurchase } from '../../services/billing';
import { useServices } from '../../services/useServices';
import { useIsOnline } from '../../session/useIsOnline';
import { useSession } from '../../session/useSession';
import { verifyPurchase } from './verifyPurchase';

/** Silently verifies the store's purchases at launch, on reconnection and as they arrive. */
export function BillingProvider({ children }: PropsWithChildren) {
  const { billing } = useServices();
  const session = useSession();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!billing || !isOnline) return;
    const handlePurchase = (purchase: StorePurchase) => void verifyPurchase(session, purchase);
    const removeListener = billing.addPurchaseListener(handlePurchase);
    billing.getPurchases().then(
      (purchases) => purchases.forEach(handlePurchase),
      // A device without a store account is no error until the user asks for a plan.
      () => undefined,
    );
    return removeListener;
  }, [billing, session, isOnline]);

  return children;
}
