import { BASE_CAPACITY } from '@spinehound/logic';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useSaveChanges } from '../../hooks/useSaveChanges';
import { useCapacity } from '../../session/useCapacity';
import { useWantedBooks } from '../../session/useRows';
import { useSession } from '../../session/useSession';
import { AdOffer } from '../ads/AdOffer';
import { isBusyPhase, type BonusFlow } from '../ads/BonusFlow';
import { TierList } from '../billing/TierList';
import { createBookChange } from '../books/createBookChange';
import { BookSummary } from './BookSummary';
import { canSwapBooks } from './canSwapBooks';
import { getFreeCapacity } from './getFreeCapacity';
import { SwapList } from './SwapList';

interface Props {
  wantedBookId: string | undefined;
  bonusFlow: BonusFlow;
  onClose: () => void;
}

/** Every view returns one `Sheet` at the root, so that React keeps the same modal mounted. */
export function LimitSheet({ wantedBookId, bonusFlow, onClose }: Props) {
  const { t } = useTranslation(['capacity', 'billing', 'common']);
  const session = useSession();
  const saveChanges = useSaveChanges();
  const capacity = useCapacity();
  const { tier, bonuses, activeBookIds } = capacity;
  const { phase } = useStore(bonusFlow.state);
  const books = useWantedBooks();
  const book = useMemo(() => books.find(({ id }) => id === wantedBookId), [books, wantedBookId]);
  const canSwap = useStore(session.state, canSwapBooks);
  const [isSwapping, setIsSwapping] = useState(false);

  const base = BASE_CAPACITY[tier];
  const hasFreeCapacity = getFreeCapacity(capacity) > 0;
  const pendingBook = book && !activeBookIds.has(book.id) ? book : undefined;

  async function activatePendingBook() {
    if (pendingBook) await saveChanges([createBookChange(pendingBook.id, { active: true })]);
    onClose();
  }

  // Covers every cause of a higher tier, including Restore and a purchase on another device.
  const [initialBase] = useState(base);
  const onUpgrade = useEffectEvent(() => void activatePendingBook());
  useEffect(() => {
    if (base > initialBase) onUpgrade();
  }, [base, initialBase]);

  useAnnouncement(phase === 'confirmed' ? t('toasts.bonusAdded') : undefined);

  const summary = book && (
    <BookSummary book={book} caption={t(pendingBook ? 'sheet.pendingBook' : 'sheet.activeBook')} />
  );

  if (phase === 'confirmed') {
    return (
      <Sheet title={t('confirmed.title')} subtitle={t('confirmed.message')} onClose={onClose}>
        {summary}
        <Button label={t('confirmed.done')} onPress={onClose} />
      </Sheet>
    );
  }

  if (isSwapping && canSwap && pendingBook) {
    return (
      <Sheet
        title={t('swap.title')}
        subtitle={t('swap.subtitle', { title: pendingBook.title })}
        onClose={onClose}
      >
        <SwapList pendingBook={pendingBook} onSwapped={onClose} />
        <Button variant="secondary" label={t('common:back')} onPress={() => setIsSwapping(false)} />
      </Sheet>
    );
  }

  const plan = { tier: t(`billing:tiers.${tier}`), base, bonusCount: bonuses.length };
  return (
    <Sheet
      title={t(hasFreeCapacity ? 'sheet.titleWithRoom' : 'sheet.title')}
      subtitle={t(bonuses.length > 0 ? 'sheet.planWithBonuses' : 'sheet.plan', plan)}
      onClose={onClose}
    >
      {summary}
      {pendingBook && hasFreeCapacity ? (
        <Button label={t('sheet.activate')} onPress={() => void activatePendingBook()} />
      ) : (
        <AdOffer phase={phase} onWatch={() => void bonusFlow.watchAd(pendingBook?.id)} />
      )}
      {pendingBook && !hasFreeCapacity && canSwap && (
        <Button
          variant="secondary"
          label={t('swap.open')}
          disabled={isBusyPhase(phase)}
          onPress={() => setIsSwapping(true)}
        />
      )}
      <Section title={t('billing:list.title')}>
        <TierList pendingBookId={pendingBook?.id} onNavigate={onClose} />
      </Section>
    </Sheet>
  );
}
