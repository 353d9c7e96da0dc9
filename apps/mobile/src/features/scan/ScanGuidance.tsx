import type { ScanHint } from '@spinehound/vision';
import Moon from 'lucide-react-native/icons/moon';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Snail from 'lucide-react-native/icons/snail';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import type { Glyph } from '../../components/Icon';
import { ProgressMeter } from '../../components/ProgressMeter';
import { GuidanceBadge } from './GuidanceBadge';
import { NoActiveBooksNotice } from './NoActiveBooksNotice';
import type { ScanDisplayStore } from './scanDisplay';
import { useBookCounts } from './useBookCounts';
import type { CameraState } from './useCameraState';

const HINT_ICONS: Record<ScanHint, Glyph> = {
  'move-closer': ZoomIn,
  'slow-down': Snail,
  'too-dark': Moon,
};

interface Props {
  cameraState: CameraState;
  displayStore: ScanDisplayStore;
  downloadFraction: number;
}

/** Shows the one message that helps most at this moment, if any. */
export function ScanGuidance({ cameraState, displayStore, downloadFraction }: Props) {
  const { t } = useTranslation('scan');
  const { activeCount, pausedCount } = useBookCounts();
  const { camera, isTorchOn, toggleTorch } = cameraState;
  const hint = useStore(displayStore, (display) => display?.hint);
  const readCount = useStore(displayStore, (display) => display?.readCount);

  if (activeCount === 0) return <NoActiveBooksNotice pausedCount={pausedCount} />;
  if (!camera) return <GuidanceBadge message={t('camera.starting')} />;
  if (readCount === undefined) {
    return (
      <GuidanceBadge message={t('reader.loading')}>
        {downloadFraction > 0 && downloadFraction < 1 && (
          <View style={styles.progress}>
            <ProgressMeter label={t('offline.downloading')} fraction={downloadFraction} />
          </View>
        )}
      </GuidanceBadge>
    );
  }
  if (hint) {
    return (
      <GuidanceBadge icon={HINT_ICONS[hint]} message={t(`hints.${hint}`)}>
        {hint === 'too-dark' && camera.hasTorch && !isTorchOn && (
          <Button variant="text" label={t('hints.turnOnTorch')} onPress={toggleTorch} />
        )}
      </GuidanceBadge>
    );
  }
  return readCount === 0 ? <GuidanceBadge icon={ScanLine} message={t('hints.start')} /> : null;
}

const styles = StyleSheet.create({ progress: { width: 64 } });
