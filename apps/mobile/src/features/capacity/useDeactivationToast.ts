import type { Session } from '@spinehound/sync';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { showToast } from '../../components/toast/toastQueue';
import { i18n } from '../../i18n/i18n';
import { useServices } from '../../services/useServices';
import { useSession } from '../../session/useSession';
import { claimNewDeactivations } from './claimNewDeactivations';
import { formatTitleList } from './formatTitleList';

async function announceDeactivations(session: Session): Promise<void> {
  const { deactivations, capacity } = session.state.getState().capacity;
  const newDeactivations = await claimNewDeactivations(session, deactivations);
  if (newDeactivations.length === 0) return;
  const titles = formatTitleList(newDeactivations.map(({ book }) => book.title).sort());
  showToast({ tone: 'warning', message: i18n.t('capacity:toasts.paused', { capacity, titles }) });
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

  useEffect(() => {
    // A toast would expire unseen in the background. Returning toggles `isCaughtUp`.
    if (!isCaughtUp || AppState.currentState === 'background') return;
    announceDeactivations(session).catch(reportError);
  }, [session, reportError, deactivations, isCaughtUp]);
}
