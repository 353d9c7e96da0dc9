import { MAX_PHOTOS_PER_SCAN } from '@spinehound/types';
import Images from 'lucide-react-native/icons/images';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { MessagePanel } from '../../components/MessagePanel';
import { useIsOnline } from '../../session/useIsOnline';

export function PhotoScanIntro({ onChoosePhotos }: { onChoosePhotos: () => void }) {
  const { t } = useTranslation('photoScan');
  if (!useIsOnline()) {
    return (
      <MessagePanel
        icon={WifiOff}
        tone="muted"
        title={t('offline.title')}
        message={t('offline.message')}
      />
    );
  }
  return (
    <MessagePanel
      icon={Images}
      title={t('empty.title')}
      message={t('empty.message', { maxCount: MAX_PHOTOS_PER_SCAN })}
    >
      <Button label={t('choose')} onPress={onChoosePhotos} />
    </MessagePanel>
  );
}
