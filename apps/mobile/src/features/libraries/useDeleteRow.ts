import type { RowReference } from '@spinehound/types';
import { useTranslation } from 'react-i18next';
import { useSaveWithUndo } from '../../hooks/useSaveWithUndo';

/** The returned function offers Undo, and resolves with whether the deletion was saved. */
export function useDeleteRow() {
  const { t } = useTranslation('libraries');
  const saveWithUndo = useSaveWithUndo();
  return function deleteRow(row: RowReference, name: string): Promise<boolean> {
    return saveWithUndo({
      changes: [{ ...row, fields: { deleted: true } }],
      undoChanges: [{ ...row, fields: { deleted: false } }],
      message: t('deleted', { name }),
    });
  };
}
