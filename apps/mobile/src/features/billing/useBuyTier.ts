import { compareTiers, type Account, type PaidTier } from '@spinehound/types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toast/toastQueue';
import { formatDate } from '../../i18n/formatDate';
import { useServices } from '../../services/useServices';
import { useAccount } from '../../session/useAccount';
import { useSession } from '../../session/useSession';
import { savePendingActivation } from './pendingActivation';
import { verifyPurchase, type VerificationProblem } from './verifyPurchase';

type PurchaseProblem = VerificationProblem | 'pending' | 'alreadyOwned' | 'failed';

/** An upgrade activates the book with `pendingBookId`, however late it completes. */
export function useBuyTier(pendingBookId: string | undefined) {
  const { t } = useTranslation('billing');
  const { billing, reportError } = useServices();
  const session = useSession();
  const { id: accountId, tier: currentTier } = useAccount();
  const [requestedTier, setRequestedTier] = useState<PaidTier | null>(null);
  const [failure, setFailure] = useState<{ tier: PaidTier; problem: PurchaseProblem } | null>(null);

  function announcePurchase(tier: PaidTier, account: Account) {
    const tierName = t(`tiers.${tier}`);
    if (tier === account.tier) {
      showToast({ message: t('purchase.started', { tier: tierName }) });
    } else if (compareTiers(tier, account.tier) < 0 && account.tierExpiresAt) {
      const date = formatDate(account.tierExpiresAt);
      showToast({ message: t('purchase.scheduled', { tier: tierName, date }) });
    } else {
      setFailure({ tier, problem: 'pending' });
    }
  }

  async function buyTier(tier: PaidTier) {
    if (!billing) return;
    setFailure(null);
    setRequestedTier(tier);
    const isUpgrade = compareTiers(tier, currentTier) > 0;
    const activation = isUpgrade && pendingBookId ? { wantedBookId: pendingBookId, tier } : null;
    await savePendingActivation(session, activation).catch(reportError);

    const result = await billing.buy(tier, accountId);
    if (result.status === 'purchased') {
      const verification = await verifyPurchase(session, result.purchase);
      if (verification.status === 'verified') announcePurchase(tier, verification.account);
      else setFailure({ tier, problem: verification.status });
    } else if (result.status === 'cancelled') {
      await savePendingActivation(session, null).catch(reportError);
    } else {
      setFailure({ tier, problem: result.status });
    }
    setRequestedTier(null);
  }

  // The store's notification to the server can complete a purchase that failed on the device.
  const problem = failure && failure.tier !== currentTier ? failure.problem : null;
  return { buyTier, requestedTier, problem };
}
