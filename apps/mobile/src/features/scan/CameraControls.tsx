import { radius, size, space } from '@spinehound/tokens';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Images from 'lucide-react-native/icons/images';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconAction } from '../../components/IconAction';
import { Touchable } from '../../components/Touchable';
import { floatingSurface } from './floatingSurface';
import type { CameraState } from './useCameraState';

interface Props {
  cameraState: CameraState;
  onOpenPhotoScan: () => void;
  /** Absent until the scan has a match. */
  onStartNewScan?: () => void;
}

/** The row of controls at the bottom of the camera view, within reach of a thumb. */
export function CameraControls({ cameraState, onOpenPhotoScan, onStartNewScan }: Props) {
  const { t } = useTranslation(['scan', 'common']);
  const { camera, isTorchOn, toggleTorch, zoom, maxZoom, changeZoom } = cameraState;
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        icon={Images}
        label={t('common:screens.photoScan')}
        onPress={onOpenPhotoScan}
        style={[floatingSurface, styles.photoScan]}
      />
      {onStartNewScan && (
        <IconAction
          variant="overlay"
          icon={RotateCcw}
          label={t('newScan')}
          onPress={onStartNewScan}
          style={[floatingSurface, styles.round]}
        />
      )}
      {maxZoom > 1 && (
        <Touchable
          aria-label={t('zoom', { zoom })}
          onPress={() => changeZoom(zoom < maxZoom ? Math.floor(zoom) * 2 : 1)}
          style={[floatingSurface, styles.round]}
        >
          <AppText variant="mono">{t('zoomFactor', { zoom })}</AppText>
        </Touchable>
      )}
      {camera?.hasTorch && (
        <IconAction
          role="switch"
          aria-checked={isTorchOn}
          variant={isTorchOn ? 'primary' : 'overlay'}
          icon={Flashlight}
          label={t('torch')}
          onPress={toggleTorch}
          style={[!isTorchOn && floatingSurface, styles.round]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    pointerEvents: 'box-none',
  },
  photoScan: { flexShrink: 1, marginEnd: 'auto', borderRadius: radius.pill },
  round: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: size.control,
    minHeight: size.control,
    borderRadius: radius.pill,
  },
});
