import { MAX_PHOTOS_PER_SCAN } from '@spinehound/types';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toast/toastQueue';
import type { PickedPhoto } from '../../services/photo';
import { useServices } from '../../services/useServices';
import { useSession } from '../../session/useSession';
import { PhotoBatch } from './PhotoBatch';

/** The photos of the current scan. Choosing others, or unmounting, aborts their requests. */
export function usePhotoBatch() {
  const { t } = useTranslation('photoScan');
  const { pickPhotos } = useServices();
  const session = useSession();
  const [batch, setBatch] = useState<PhotoBatch | null>(null);
  useEffect(() => () => batch?.abort(), [batch]);

  function startBatch(pickedPhotos: PickedPhoto[]): void {
    if (pickedPhotos.length === 0) return;
    if (pickedPhotos.length > MAX_PHOTOS_PER_SCAN) {
      showToast({ tone: 'warning', message: t('tooMany', { maxCount: MAX_PHOTOS_PER_SCAN }) });
    }
    const newBatch = new PhotoBatch(pickedPhotos.slice(0, MAX_PHOTOS_PER_SCAN), session);
    setBatch(newBatch);
    void newBatch.readPhotos();
  }

  function choosePhotos(): void {
    pickPhotos(MAX_PHOTOS_PER_SCAN).then(startBatch, () =>
      showToast({ tone: 'danger', message: t('pickerFailed') }),
    );
  }

  return { batch, choosePhotos };
}
