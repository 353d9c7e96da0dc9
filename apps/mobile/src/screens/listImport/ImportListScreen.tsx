import type { BookList } from '@spinehound/logic';
import { useState } from 'react';
import { ImportPreviewStep } from '../../features/listImport/ImportPreviewStep';
import { ImportSourceStep } from '../../features/listImport/ImportSourceStep';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useUnloadGuard } from '../../hooks/useUnloadGuard';
import type { BooksScreenProps } from '../../navigation/BooksStack';

export function ImportListScreen({ navigation }: BooksScreenProps<'ImportList'>) {
  const [text, setText] = useState('');
  const [bookList, setBookList] = useState<BookList | null>(null);
  const hasUnsavedInput = text.trim() !== '' || bookList !== null;
  const { discardSheet, leaveWithoutConfirmation } = useLeaveGuard(hasUnsavedInput);
  useUnloadGuard(hasUnsavedInput);

  return (
    <>
      {bookList ? (
        <ImportPreviewStep
          bookList={bookList}
          onImported={leaveWithoutConfirmation}
          onBack={() => setBookList(null)}
        />
      ) : (
        <ImportSourceStep
          text={text}
          onChangeText={setText}
          onRead={setBookList}
          onBack={() => navigation.goBack()}
        />
      )}
      {discardSheet}
    </>
  );
}
