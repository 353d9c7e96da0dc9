import { getNextShelfPosition } from '@spinehound/logic';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/toast/toastQueue';
import { useShelves } from '../../../session/useRows';
import { useSession } from '../../../session/useSession';
import { ShareSheet } from '../../sharing/ShareSheet';
import { AddOwnedBookSheet } from './AddOwnedBookSheet';
import { DeleteLibrarySheet } from './DeleteLibrarySheet';
import { DeleteShelfSheet } from './DeleteShelfSheet';
import { EditOwnedBookSheet } from './EditOwnedBookSheet';
import { LibraryMenuSheet } from './LibraryMenuSheet';
import { NameSheet } from './NameSheet';
import { ReorderShelvesSheet } from './ReorderShelvesSheet';
import type { SetSheet, SheetRequest } from './SheetRequest';
import { ShelfMenuSheet } from './ShelfMenuSheet';

interface Props {
  request: SheetRequest;
  setSheet: SetSheet;
  onLibraryCreated?: (libraryId: string) => void;
  onLibraryDeleted?: () => void;
}

/** Screens hold the open sheet, because a list recycles its rows and their state. */
export function RequestedSheet({ request, setSheet, onLibraryCreated, onLibraryDeleted }: Props) {
  const { t } = useTranslation(['libraries', 'common']);
  const { createId } = useSession();
  const shelves = useShelves();
  const closeSheet = () => setSheet(null);

  switch (request.kind) {
    case 'newLibrary':
      return (
        <NameSheet
          entity="library"
          title={t('library.new')}
          submitLabel={t('library.create')}
          createChange={(name) => ({ entity: 'library', entityId: createId(), fields: { name } })}
          onSaved={({ id }) => onLibraryCreated?.(id)}
          onClose={closeSheet}
        />
      );
    case 'newShelf': {
      const { libraryId } = request;
      const position = getNextShelfPosition(shelves, libraryId);
      return (
        <NameSheet
          entity="shelf"
          title={t('shelf.new')}
          submitLabel={t('shelf.add')}
          createChange={(name) => ({
            entity: 'shelf',
            entityId: createId(),
            fields: { libraryId, name, position },
          })}
          // In a long library the new shelf is out of view.
          onSaved={({ name }) => showToast({ message: t('shelf.added', { name }) })}
          onClose={closeSheet}
        />
      );
    }
    case 'rename': {
      const { entity, row } = request;
      return (
        <NameSheet
          entity={entity}
          title={t(`${entity}.rename`)}
          submitLabel={t('common:save')}
          initialName={row.name}
          createChange={(name) => ({ entity, entityId: row.id, fields: { name } })}
          onClose={closeSheet}
        />
      );
    }
    case 'libraryMenu':
      return <LibraryMenuSheet library={request.library} setSheet={setSheet} />;
    case 'deleteLibrary':
      return (
        <DeleteLibrarySheet
          library={request.library}
          onDeleted={onLibraryDeleted}
          onClose={closeSheet}
        />
      );
    case 'share':
      return <ShareSheet libraryId={request.libraryId} onClose={closeSheet} />;
    case 'reorderShelves':
      return <ReorderShelvesSheet libraryId={request.libraryId} onClose={closeSheet} />;
    case 'shelfMenu':
      return <ShelfMenuSheet shelf={request.shelf} setSheet={setSheet} />;
    case 'deleteShelf':
      return <DeleteShelfSheet shelf={request.shelf} onClose={closeSheet} />;
    case 'addBook':
      return <AddOwnedBookSheet initialShelfId={request.shelf.id} onClose={closeSheet} />;
    case 'editBook':
      return <EditOwnedBookSheet book={request.book} onClose={closeSheet} />;
  }
}
