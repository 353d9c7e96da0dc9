import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toast/toastQueue';
import { useSession } from '../../session/useSession';
import { SyncSheet } from './SyncSheet';

/** Announces a new rejection on whichever screen is open. */
export function RejectionNotifier() {
  const { t } = useTranslation('sync');
  const { state } = useSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  useEffect(
    () =>
      state.subscribe(({ syncStatus }, previous) => {
        if (syncStatus.rejections.length <= previous.syncStatus.rejections.length) return;
        const action = { label: t('rejected.review'), onPress: () => setIsSheetOpen(true) };
        showToast({ tone: 'danger', message: t('rejected.toast'), action });
      }),
    [state, t],
  );

  return isSheetOpen && <SyncSheet onClose={() => setIsSheetOpen(false)} />;
}
