import { size, space } from '@spinehound/tokens';
import CameraOff from 'lucide-react-native/icons/camera-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Images from 'lucide-react-native/icons/images';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { MessagePanel } from '../../components/MessagePanel';
import { Notice } from '../../components/Notice';
import type { CameraFailure } from '../../services/scan';
import { useServices } from '../../services/useServices';
import { useIsOnline } from '../../session/useIsOnline';

const PANELS = {
  denied: { textKey: 'camera.denied', icon: CameraOff, tone: 'accent' },
  missing: { textKey: 'camera.missing', icon: CameraOff, tone: 'muted' },
  unavailable: { textKey: 'camera.unavailable', icon: CameraOff, tone: 'danger' },
  reader: { textKey: 'reader.failed', icon: CircleAlert, tone: 'danger' },
  readerOffline: { textKey: 'reader.offline', icon: WifiOff, tone: 'muted' },
} as const;

interface Props {
  failure: CameraFailure | 'reader';
  onRetry: () => void;
  onOpenPhotoScan: () => void;
}

export function ScanFailurePanel({ failure, onRetry, onOpenPhotoScan }: Props) {
  const { t } = useTranslation(['scan', 'common']);
  const { openCameraSettings, offlineReader } = useServices();
  const isOnline = useIsOnline();
  const needsDownload = failure === 'reader' && offlineReader !== undefined && !isOnline;
  const { textKey, icon, tone } = PANELS[needsDownload ? 'readerOffline' : failure];
  const isDenied = failure === 'denied';
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <MessagePanel
        icon={icon}
        tone={tone}
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
      >
        {isDenied && !openCameraSettings && <Notice message={t('camera.browserSettings')} />}
        {isDenied && openCameraSettings ? (
          <Button label={t('camera.openSettings')} onPress={() => void openCameraSettings()} />
        ) : (
          <Button label={t('common:retry')} onPress={onRetry} />
        )}
        <Button
          variant="secondary"
          icon={Images}
          label={t('common:screens.photoScan')}
          onPress={onOpenPhotoScan}
        />
      </MessagePanel>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.form,
    padding: space.md,
  },
});
