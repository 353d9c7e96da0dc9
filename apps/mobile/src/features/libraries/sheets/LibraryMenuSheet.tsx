import type { Library } from '@spinehound/types';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../../components/MenuSheet';
import { useLibraryCounts } from '../useLibraryCounts';
import type { SetSheet } from './SheetRequest';

export function LibraryMenuSheet({ library, setSheet }: { library: Library; setSheet: SetSheet }) {
  const { t } = useTranslation('libraries');
  const libraryId = library.id;
  const { shelfCount } = useLibraryCounts(libraryId);
  return (
    <MenuSheet
      title={library.name}
      onClose={() => setSheet(null)}
      items={[
        {
          title: t('library.share'),
          icon: Share2,
          onPress: () => setSheet({ kind: 'share', libraryId }),
        },
        {
          title: t('library.rename'),
          icon: Pencil,
          onPress: () => setSheet({ kind: 'rename', entity: 'library', row: library }),
        },
        {
          title: t('shelf.reorder'),
          icon: ArrowUpDown,
          disabled: shelfCount < 2,
          onPress: () => setSheet({ kind: 'reorderShelves', libraryId }),
        },
        {
          title: t('library.delete'),
          icon: Trash,
          destructive: true,
          onPress: () => setSheet({ kind: 'deleteLibrary', library }),
        },
      ]}
    />
  );
}
