import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { space } from '@spinehound/tokens';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconAction } from '../../components/IconAction';
import { Screen } from '../../components/Screen';
import { SearchInput } from '../../components/SearchInput';
import { AdBanner } from '../../features/ads/AdBanner';
import { LibraryList } from '../../features/libraries/LibraryList';
import { OwnedBookResults } from '../../features/libraries/OwnedBookResults';
import { RequestedSheet } from '../../features/libraries/sheets/RequestedSheet';
import type { SheetRequest } from '../../features/libraries/sheets/SheetRequest';
import { SyncStatus } from '../../features/sync/SyncStatus';
import type { LibrariesStackParams } from '../../navigation/LibrariesStack';
import { useLibraries } from '../../session/useRows';

type Props = NativeStackScreenProps<LibrariesStackParams, 'Libraries'>;

export function LibrariesScreen({ navigation }: Props) {
  const { t } = useTranslation(['libraries', 'common']);
  const hasLibraries = useLibraries().length > 0;
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const [sheet, setSheet] = useState<SheetRequest | null>(null);
  const openLibrary = (libraryId: string) => navigation.navigate('LibraryDetail', { libraryId });

  return (
    <Screen
      layout="list"
      title={t('common:tabs.libraries')}
      actions={
        <IconAction
          variant="primary"
          icon={Plus}
          label={t('library.new')}
          onPress={() => setSheet({ kind: 'newLibrary' })}
        />
      }
      footer={<AdBanner />}
    >
      <View style={styles.controls}>
        <SyncStatus />
        {hasLibraries && (
          <SearchInput label={t('search.label')} value={searchText} onChangeText={setSearchText} />
        )}
      </View>
      {hasLibraries && query !== '' ? (
        <OwnedBookResults query={query} setSheet={setSheet} />
      ) : (
        <LibraryList setSheet={setSheet} onOpenLibrary={openLibrary} />
      )}
      {sheet && (
        <RequestedSheet request={sheet} setSheet={setSheet} onLibraryCreated={openLibrary} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingHorizontal: space.xl, paddingBottom: space.md },
});
