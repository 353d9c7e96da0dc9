import type { Point } from '@spinehound/types';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';
import { showToast } from '../../components/toast/toastQueue';
import type { CameraStatus } from '../../services/scan';
import { useServices } from '../../services/useServices';

/** Beyond this, hand shake makes spines unreadable. */
const MAX_ZOOM = 4;

export type CameraState = ReturnType<typeof useCameraState>;

/** The status that `CameraView` reports, with the torch and zoom of the running camera. */
export function useCameraState() {
  const { t } = useTranslation('scan');
  const { reportError } = useServices();
  const [status, setStatus] = useState<CameraStatus>({ state: 'stopped' });
  const [restartCount, setRestartCount] = useState(0);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoom, setZoom] = useState(1);
  const sceneShift = useSharedValue<Point>({ x: 0, y: 0 });
  const camera = status.state === 'running' ? status.camera : null;
  const maxZoom = Math.min(camera?.maxZoom ?? 1, MAX_ZOOM);

  const updateStatus = useCallback(
    (nextStatus: CameraStatus) => {
      if (nextStatus.state === 'failed' && nextStatus.error) reportError(nextStatus.error);
      setStatus(nextStatus);
      setIsTorchOn(false);
      setZoom(1);
    },
    [reportError],
  );

  function toggleTorch() {
    setIsTorchOn(!isTorchOn);
    camera?.setTorch(!isTorchOn).catch(() => {
      setIsTorchOn(isTorchOn);
      showToast({ tone: 'warning', message: t('camera.torchFailed') });
    });
  }

  function changeZoom(requestedZoom: number) {
    const nextZoom = Math.max(1, Math.min(requestedZoom, maxZoom));
    setZoom(nextZoom);
    // During a pinch, Android rejects each request that a newer one supersedes.
    camera?.setZoom(nextZoom).catch(() => {});
  }

  return {
    camera,
    failure: status.state === 'failed' ? status.failure : null,
    updateStatus,
    sceneShift,
    /** The `key` of `CameraView`. */
    restartCount,
    restart: () => setRestartCount(restartCount + 1),
    isTorchOn,
    toggleTorch,
    zoom,
    maxZoom,
    changeZoom,
  };
}
