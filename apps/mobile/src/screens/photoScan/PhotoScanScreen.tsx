import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { IconAction } from '../../components/IconAction';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { PhotoResults } from '../../features/photoScan/PhotoResults';
import { PhotoScanIntro } from '../../features/photoScan/PhotoScanIntro';
import { usePhotoBatch } from '../../features/photoScan/usePhotoBatch';
import { useOpenBookList } from '../../features/scan/useOpenBookList';
import type { ScanStackParams } from '../../navigation/ScanStack';
import { useCapacity } from '../../session/useCapacity';
import { useIsOnline } from '../../session/useIsOnline';

export function PhotoScanScreen({
  navigation,
}: NativeStackScreenProps<ScanStackParams, 'PhotoScan'>) {
  const { t } = useTranslation(['photoScan', 'scan', 'common']);
  const { batch, choosePhotos } = usePhotoBatch();
  const hasActiveBooks = useCapacity().activeBooks.length > 0;
  const isOnline = useIsOnline();
  const openBookList = useOpenBookList();
  return (
    <Screen
      title={t('common:screens.photoScan')}
      onBack={() => navigation.popTo('Scan')}
      actions={
        batch && (
          <IconAction
            variant="primary"
            icon={ImagePlus}
            label={t('choose')}
            disabled={!isOnline}
            onPress={choosePhotos}
          />
        )
      }
    >
      {!hasActiveBooks && (
        <Notice tone="accent" message={t('scan:noActiveBooks.title')} detail={t('noActiveBooks')}>
          <Button
            variant="secondary"
            label={t('scan:openBookList')}
            onPress={openBookList}
            style={styles.noticeButton}
          />
        </Notice>
      )}
      {batch && !isOnline && <Notice icon={WifiOff} message={t('offline.title')} />}
      {batch ? (
        <PhotoResults key={batch.id} batch={batch} />
      ) : (
        <PhotoScanIntro onChoosePhotos={choosePhotos} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ noticeButton: { alignSelf: 'flex-start' } });
