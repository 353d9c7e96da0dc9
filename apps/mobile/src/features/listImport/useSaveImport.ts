import { useTranslation } from 'react-i18next';
import { useSaveWithUndo } from '../../hooks/useSaveWithUndo';
import { useSession } from '../../session/useSession';
import { createBookChange } from '../books/createBookChange';
import type { DraftRow } from './draftRows';

/** The returned function adds all `rows` or none, offers Undo, and resolves to whether it saved. */
export function useSaveImport(): (rows: DraftRow[]) => Promise<boolean> {
  const { t } = useTranslation('listImport');
  const session = useSession();
  const saveWithUndo = useSaveWithUndo();

  return (rows) => {
    // The list orders books of one `createdAt` by id, so ascending ids keep the imported order.
    const bookIds = rows.map(() => session.createId()).sort();
    const createdAt = new Date(session.clock.now()).toISOString();
    const additions = rows.map(({ entry, isActive }, index) => {
      const { title, author, lastFoundAt = null } = entry;
      const fields = { title, author, lastFoundAt, createdAt, active: isActive };
      return createBookChange(bookIds[index]!, fields);
    });
    return saveWithUndo({
      changes: additions,
      undoChanges: bookIds.map((id) => createBookChange(id, { deleted: true })),
      message: t('imported', { count: rows.length }),
    });
  };
}
