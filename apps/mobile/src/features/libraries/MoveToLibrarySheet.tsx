import type { ShelfLocation } from '@spinehound/logic';
import type { WantedBook } from '@spinehound/types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/FormSheet';
import { useSaveWithUndo } from '../../hooks/useSaveWithUndo';
import { useSession } from '../../session/useSession';
import { OwnedWarning } from '../books/OwnedWarning';
import { ShelfPicker } from './shelfPicker/ShelfPicker';
import { useNewShelfForm } from './shelfPicker/useNewShelfForm';
import { useLibraryFormatters } from './useLibraryFormatters';

interface Props {
  book: Pick<WantedBook, 'id' | 'title' | 'author'>;
  onClose: () => void;
}

/** Replaces a wanted book with an owned one, on a shelf that the user picks or creates. */
export function MoveToLibrarySheet({ book, onClose }: Props) {
  const { t } = useTranslation('libraries');
  const { formatLocation } = useLibraryFormatters();
  const saveWithUndo = useSaveWithUndo();
  const newShelfForm = useNewShelfForm();
  const [ownedBookId] = useState(useSession().createId);
  const { title, author } = book;

  async function moveBook(location: ShelfLocation) {
    const { libraryId, shelfId } = location;
    const isSaved = await saveWithUndo({
      changes: [
        {
          entity: 'ownedBook',
          entityId: ownedBookId,
          fields: { libraryId, shelfId, title, author },
        },
        { entity: 'wantedBook', entityId: book.id, fields: { deleted: true } },
      ],
      // A shelf created for the move stays, because it may hold other books by then.
      undoChanges: [
        { entity: 'wantedBook', entityId: book.id, fields: { deleted: false } },
        { entity: 'ownedBook', entityId: ownedBookId, fields: { deleted: true } },
      ],
      message: t('move.moved', { title, location: formatLocation(location) }),
    });
    if (isSaved) onClose();
  }

  return (
    <FormSheet
      title={t('move.title')}
      subtitle={t('move.subtitle', { title })}
      isDirty={newShelfForm.isDirty}
      onClose={onClose}
    >
      <OwnedWarning title={title} editedBookId={ownedBookId} />
      <ShelfPicker form={newShelfForm} createLabel={t('move.createAndMove')} onSelect={moveBook} />
    </FormSheet>
  );
}
