import type { Library } from '@spinehound/types';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { Notice } from '../../../components/Notice';
import { usePendingAction } from '../../../hooks/usePendingAction';
import { useDeleteRow } from '../useDeleteRow';
import { useLibraryCounts } from '../useLibraryCounts';
import { useLibraryFormatters } from '../useLibraryFormatters';

interface Props {
  library: Library;
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteLibrarySheet({ library, onDeleted, onClose }: Props) {
  const { t } = useTranslation('libraries');
  const { formatCounts } = useLibraryFormatters();
  const counts = useLibraryCounts(library.id);
  const deleteRow = useDeleteRow();
  const deletion = usePendingAction(async () => {
    if (!(await deleteRow({ entity: 'library', entityId: library.id }, library.name))) return;
    onClose();
    onDeleted?.();
  });

  return (
    <ConfirmationSheet
      title={t('deleteTitle', { name: library.name })}
      message={
        counts.shelfCount === 0
          ? t('library.deleteEmpty')
          : t('library.deleteContents', formatCounts(counts))
      }
      confirmLabel={t('library.delete')}
      loading={deletion.isPending}
      onConfirm={deletion.run}
      onClose={onClose}
    >
      {library.shared && <Notice tone="warning" message={t('library.deleteLink')} />}
    </ConfirmationSheet>
  );
}
