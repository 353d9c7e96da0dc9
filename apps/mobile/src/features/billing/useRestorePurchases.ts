import { useTranslation } from 'react-i18next';
import { showToast, type Toast } from '../../components/toast/toastQueue';
import { usePendingAction } from '../../hooks/usePendingAction';
import type { Billing } from '../../services/billing';
import { useServices } from '../../services/useServices';
import { useSession } from '../../session/useSession';
import { verifyPurchase } from './verifyPurchase';

export function useRestorePurchases() {
  const { t } = useTranslation('billing');
  const { billing } = useServices();
  const session = useSession();

  async function restoreFromStore(store: Billing): Promise<Toast> {
    const purchases = await store.restore();
    const results = await Promise.all(purchases.map((item) => verifyPurchase(session, item)));
    const result = results.find(({ status }) => status === 'verified') ?? results[0];
    if (!result) return { message: t('restore.empty', { store: t(`stores.${store.platform}`) }) };
    if (result.status !== 'verified') {
      return { message: t(`problems.${result.status}`), tone: 'warning' };
    }
    return { message: t('restore.restored', { tier: t(`tiers.${result.account.tier}`) }) };
  }

  const { run, isPending } = usePendingAction(async () => {
    if (!billing) return;
    try {
      showToast(await restoreFromStore(billing));
    } catch {
      showToast({ message: t('restore.failed'), tone: 'danger' });
    }
  });

  return { restorePurchases: run, isRestoring: isPending, canRestore: billing !== undefined };
}
