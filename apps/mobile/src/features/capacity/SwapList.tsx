import type { WantedBook } from '@spinehound/types';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { GeneratedCover } from '../../components/GeneratedCover';
import { Panel } from '../../components/Panel';
import { PanelRow } from '../../components/PanelRow';
import { showToast } from '../../components/toast/toastQueue';
import { useSaveChanges } from '../../hooks/useSaveChanges';
import { useCapacity } from '../../session/useCapacity';
import { createBookChange } from '../books/createBookChange';

interface Props {
  pendingBook: WantedBook;
  onSwapped: () => void;
}

/** Lists the active books. Pressing one pauses it and activates `pendingBook`. */
export function SwapList({ pendingBook, onSwapped }: Props) {
  const { t } = useTranslation('capacity', { keyPrefix: 'swap' });
  const saveChanges = useSaveChanges();
  const { activeBooks, deactivations } = useCapacity();

  async function swapBook(book: WantedBook) {
    // Until the server writes its deactivation, an excess book would take the freed capacity.
    const excessBooks = deactivations
      .map((deactivation) => deactivation.book)
      .filter(({ id, active }) => active && id !== pendingBook.id);
    const isSaved = await saveChanges([
      ...[book, ...excessBooks].map(({ id }) => createBookChange(id, { active: false })),
      createBookChange(pendingBook.id, { active: true }),
    ]);
    if (!isSaved) return;
    onSwapped();
    showToast({ message: t('done', { pausedTitle: book.title, title: pendingBook.title }) });
  }

  return (
    <Panel>
      {activeBooks.map((book) => (
        <PanelRow
          key={book.id}
          title={book.title}
          subtitle={book.author ?? undefined}
          leading={<GeneratedCover title={book.title} width={28} />}
          trailing={
            <AppText variant="strong" color="accent">
              {t('pause')}
            </AppText>
          }
          onPress={() => void swapBook(book)}
        />
      ))}
    </Panel>
  );
}
