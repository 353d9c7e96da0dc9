import type { WantedBook } from '@spinehound/types';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { GeneratedCover } from '../../components/GeneratedCover';
import { Panel } from '../../components/Panel';
import { PanelRow } from '../../components/PanelRow';
import { showToast } from '../../components/toast/toastQueue';
import { useCapacity } from '../../session/useCapacity';
import { useSession } from '../../session/useSession';
import { saveActiveFlags } from './saveActiveFlags';

interface Props {
  pendingBook: WantedBook;
  onSwapped: () => void;
}

/** Lists the active books. Pressing one pauses it and activates `pendingBook`. */
export function SwapList({ pendingBook, onSwapped }: Props) {
  const { t } = useTranslation('capacity', { keyPrefix: 'swap' });
  const session = useSession();
  const { activeBooks, deactivations } = useCapacity();

  async function swapBook(book: WantedBook) {
    const flagsByBookId = { [book.id]: false };
    // Until the server writes its deactivation, an excess book would take the freed capacity.
    for (const { book: excessBook } of deactivations) {
      if (excessBook.active) flagsByBookId[excessBook.id] = false;
    }
    flagsByBookId[pendingBook.id] = true;

    if (!(await saveActiveFlags(session, flagsByBookId))) return;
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
