import type { RowChange } from '@spinehound/types';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/toast/toastQueue';
import { useSaveChanges } from './useSaveChanges';

interface UndoableSave {
  changes: RowChange[];
  undoChanges: RowChange[];
  message: string;
}

/** The returned function resolves with whether `changes` were saved. */
export function useSaveWithUndo() {
  const { t } = useTranslation();
  const saveChanges = useSaveChanges();
  return async function saveWithUndo({ changes, undoChanges, message }: UndoableSave) {
    if (!(await saveChanges(changes))) return false;
    const action = { label: t('undo'), onPress: () => void saveChanges(undoChanges) };
    showToast({ message, action });
    return true;
  };
}
