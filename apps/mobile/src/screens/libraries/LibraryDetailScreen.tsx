import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction } from '../../components/IconAction';
import { Screen } from '../../components/Screen';
import { LibraryContents } from '../../features/libraries/LibraryContents';
import { MissingLibrary } from '../../features/libraries/MissingLibrary';
import { RequestedSheet } from '../../features/libraries/sheets/RequestedSheet';
import type { SheetRequest } from '../../features/libraries/sheets/SheetRequest';
import { useLibraryCounts } from '../../features/libraries/useLibraryCounts';
import type { LibrariesStackParams } from '../../navigation/LibrariesStack';
import { useLibraries } from '../../session/useRows';

type Props = NativeStackScreenProps<LibrariesStackParams, 'LibraryDetail'>;

export function LibraryDetailScreen({ navigation, route }: Props) {
  const { libraryId } = route.params;
  const { t } = useTranslation('libraries');
  const library = useLibraries().find(({ id }) => id === libraryId);
  const { bookCount } = useLibraryCounts(libraryId);
  const [sheet, setSheet] = useState<SheetRequest | null>(null);
  const returnToLibraries = () => navigation.popTo('Libraries');

  return (
    <Screen
      layout="list"
      title={library?.name ?? t('library.title')}
      subtitle={library && t('bookCount', { count: bookCount })}
      onBack={returnToLibraries}
      actions={
        library && (
          <>
            <IconAction
              variant="filled"
              icon={Share2}
              color={library.shared ? 'accent' : 'text'}
              label={t('library.share')}
              onPress={() => setSheet({ kind: 'share', libraryId })}
            />
            <IconAction
              variant="filled"
              icon={Ellipsis}
              label={t('moreActions', { name: library.name })}
              onPress={() => setSheet({ kind: 'libraryMenu', library })}
            />
          </>
        )
      }
    >
      {library ? (
        <LibraryContents libraryId={libraryId} setSheet={setSheet} />
      ) : (
        <MissingLibrary onBack={returnToLibraries} />
      )}
      {sheet && (
        <RequestedSheet request={sheet} setSheet={setSheet} onLibraryDeleted={returnToLibraries} />
      )}
    </Screen>
  );
}
