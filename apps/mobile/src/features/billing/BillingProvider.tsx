import { useEffect, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../services/useServices';
import { useIsOnline } from '../../session/useIsOnline';
import { useSession } from '../../session/useSession';
import { applyPendingActivation } from './pendingActivation';
import { watchPurchases } from './watchPurchases';

/** Completes purchases that were cut off or approved late, and activates their pending book. */
export function BillingProvider({ children }: PropsWithChildren) {
  const { billing, reportError } = useServices();
  const session = useSession();
  const isOnline = useIsOnline();
  const tier = useStore(session.state, ({ capacity }) => capacity.tier);

  useEffect(() => {
    if (billing && isOnline) return watchPurchases(session, billing);
  }, [billing, session, isOnline]);

  useEffect(() => {
    if (tier !== 'free') applyPendingActivation(session).catch(reportError);
  }, [session, reportError, tier]);

  return children;
}
