import type { Shelf } from '@spinehound/types';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { usePendingAction } from '../../../hooks/usePendingAction';
import { useOwnedBooks } from '../../../session/useRows';
import { useDeleteRow } from '../useDeleteRow';

export function DeleteShelfSheet({ shelf, onClose }: { shelf: Shelf; onClose: () => void }) {
  const { t } = useTranslation('libraries');
  const bookCount = useOwnedBooks().filter((book) => book.shelfId === shelf.id).length;
  const deleteRow = useDeleteRow();
  const deletion = usePendingAction(async () => {
    if (await deleteRow({ entity: 'shelf', entityId: shelf.id }, shelf.name)) onClose();
  });

  return (
    <ConfirmationSheet
      title={t('deleteTitle', { name: shelf.name })}
      message={t('shelf.deleteContents', { count: bookCount })}
      confirmLabel={t('shelf.delete')}
      loading={deletion.isPending}
      onConfirm={deletion.run}
      onClose={onClose}
    />
  );
}
