import BookX from 'lucide-react-native/icons/book-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { LoadingRows } from '../../components/LoadingRows';
import { MessagePanel } from '../../components/MessagePanel';
import { Screen } from '../../components/Screen';
import { EditBookForm } from '../../features/bookList/EditBookForm';
import type { BooksScreenProps } from '../../navigation/BooksStack';
import { useWantedBooks } from '../../session/useRows';
import { useSyncStatus } from '../../session/useSyncStatus';

export function EditBookScreen({ navigation, route }: BooksScreenProps<'EditBook'>) {
  const { t } = useTranslation('bookList');
  const { isCatchingUp } = useSyncStatus();
  const listedBook = useWantedBooks().find(({ id }) => id === route.params.bookId);
  // The form keeps its input when another device deletes the book.
  const [lastKnownBook, setLastKnownBook] = useState(listedBook);
  if (listedBook && listedBook !== lastKnownBook) setLastKnownBook(listedBook);

  const goBack = () => navigation.goBack();
  return (
    <Screen layout="form" title={t('editBook')} onBack={goBack}>
      {lastKnownBook && (
        <EditBookForm key={lastKnownBook.id} book={lastKnownBook} isDeleted={!listedBook} />
      )}
      {!lastKnownBook && isCatchingUp && <LoadingRows rowCount={1} />}
      {!lastKnownBook && !isCatchingUp && (
        <MessagePanel
          icon={BookX}
          tone="muted"
          title={t('missing.title')}
          message={t('missing.message')}
        >
          <Button label={t('missing.action')} onPress={goBack} />
        </MessagePanel>
      )}
    </Screen>
  );
}
