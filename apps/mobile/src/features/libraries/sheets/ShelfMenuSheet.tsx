import type { Shelf } from '@spinehound/types';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../../components/MenuSheet';
import { useLibraryCounts } from '../useLibraryCounts';
import type { SetSheet } from './SheetRequest';

export function ShelfMenuSheet({ shelf, setSheet }: { shelf: Shelf; setSheet: SetSheet }) {
  const { t } = useTranslation('libraries');
  const { libraryId } = shelf;
  const { shelfCount } = useLibraryCounts(libraryId);
  return (
    <MenuSheet
      title={shelf.name}
      onClose={() => setSheet(null)}
      items={[
        {
          title: t('shelf.rename'),
          icon: Pencil,
          onPress: () => setSheet({ kind: 'rename', entity: 'shelf', row: shelf }),
        },
        {
          title: t('shelf.reorder'),
          icon: ArrowUpDown,
          disabled: shelfCount < 2,
          onPress: () => setSheet({ kind: 'reorderShelves', libraryId }),
        },
        {
          title: t('shelf.delete'),
          icon: Trash,
          destructive: true,
          onPress: () => setSheet({ kind: 'deleteShelf', shelf }),
        },
      ]}
    />
  );
}
