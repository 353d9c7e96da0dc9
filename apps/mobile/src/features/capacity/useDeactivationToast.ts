import type { Session } from '@spinehound/sync';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { showToast } from '../../components/toast/toastQueue';
import { i18n } from '../../i18n/i18n';
import { useServices } from '../../services/useServices';
import { useSession } from '../../session/useSession';
import { claimNewDeactivations } from './claimNewDeactivations';
import { formatTitleList } from './formatTitleList';
import { getFreeCapacity } from './getFreeCapacity';

async function announceDeactivations(session: Session): Promise<void> {
  const capacityState = session.state.getState().capacity;
  const { deactivations, capacity } = capacityState;
  const newDeactivations = await claimNewDeactivations(session, deactivations);
  if (newDeactivations.length === 0) return;
  const titles = formatTitleList(newDeactivations.map(({ book }) => book.title).sort());
  // While the app was closed, the capacity may have risen again, and is then not the cause.
  const message =
    getFreeCapacity(capacityState) > 0
      ? i18n.t('capacity:toasts.pausedEarlier', { titles })
      : i18n.t('capacity:toasts.paused', { capacity, titles });
  showToast({ tone: 'warning', message });
}

/** Shows one toast on this device for the books that a fall in capacity has paused. */
export function useDeactivationToast(): void {
  const session = useSession();
  const { reportError } = useServices();
  const deactivations = useStore(session.state, ({ capacity }) => capacity.deactivations);
  // The first sync after a launch can bring a renewal that cancels a derived deactivation.
  const isCaughtUp = useStore(
    session.state,
    ({ syncStatus }) => syncStatus.hasSynced && !syncStatus.isCatchingUp,
  );
  const isNewSignIn = useRef(!session.state.getState().syncStatus.hasSynced);

  useEffect(() => {
    // A toast would expire unseen in the background. Returning toggles `isCaughtUp`.
    if (!isCaughtUp || AppState.currentState === 'background') return;
    // Books that were paused before the sign-in are recorded without a toast.
    if (isNewSignIn.current) claimNewDeactivations(session, deactivations).catch(reportError);
    else announceDeactivations(session).catch(reportError);
    isNewSignIn.current = false;
  }, [session, reportError, deactivations, isCaughtUp]);
}
