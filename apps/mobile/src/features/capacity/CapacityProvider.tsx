import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../services/useServices';
import { useSession } from '../../session/useSession';
import { createBonusFlow } from '../ads/createBonusFlow';
import { useLaunchConsent } from '../ads/useLaunchConsent';
import { LimitSheet } from './LimitSheet';
import { LimitSheetController } from './LimitSheetController';
import { useDeactivationToast } from './useDeactivationToast';
import { useNewBonusListener } from './useNewBonusListener';
import { OpenLimitSheetContext } from './useOpenLimitSheet';

/** Hosts the Limit sheet and announces changes of capacity on every signed-in screen. */
export function CapacityProvider({ children }: PropsWithChildren) {
  const session = useSession();
  const { ads } = useServices();
  const controller = useMemo(
    () => new LimitSheetController(createBonusFlow(session, ads)),
    [session, ads],
  );
  const { isOpen, wantedBookId } = useStore(controller.state);

  useEffect(() => () => controller.bonusFlow.reset(), [controller]);
  useNewBonusListener(controller.announceBonus);
  useDeactivationToast();
  useLaunchConsent();

  return (
    <OpenLimitSheetContext value={controller.openSheet}>
      {children}
      {isOpen && (
        <LimitSheet
          wantedBookId={wantedBookId}
          bonusFlow={controller.bonusFlow}
          onClose={controller.closeSheet}
        />
      )}
    </OpenLimitSheetContext>
  );
}
