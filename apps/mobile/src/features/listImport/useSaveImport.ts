import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toast/toastQueue';
import { useSession } from '../../session/useSession';
import { createBookChange } from '../bookList/createBookChange';
import { useSaveChanges } from '../books/useSaveChanges';
import type { ImportRow } from './importRows';

/** The returned function adds all `rows` or none, offers Undo, and resolves to whether it saved. */
export function useSaveImport(): (rows: ImportRow[]) => Promise<boolean> {
  const { t } = useTranslation(['listImport', 'common']);
  const session = useSession();
  const saveChanges = useSaveChanges();

  return async (rows) => {
    // The list orders books of one `createdAt` by id, so ascending ids keep the imported order.
    const bookIds = rows.map(() => session.createId()).sort();
    const createdAt = new Date(session.clock.now()).toISOString();
    const additions = rows.map(({ entry, isActive }, index) => {
      const { title, author, lastFoundAt = null } = entry;
      const fields = { title, author, lastFoundAt, createdAt, active: isActive };
      return createBookChange(bookIds[index]!, fields);
    });
    if (!(await saveChanges(additions))) return false;

    const undoImport = () =>
      saveChanges(bookIds.map((id) => createBookChange(id, { deleted: true })));
    showToast({
      message: t('imported', { count: rows.length }),
      action: { label: t('common:undo'), onPress: () => void undoImport() },
    });
    return true;
  };
}
