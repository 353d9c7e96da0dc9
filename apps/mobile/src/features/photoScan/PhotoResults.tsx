import { MatchStrip } from '../scan/MatchStrip';
import { BatchStatus } from './BatchStatus';
import type { PhotoBatch } from './PhotoBatch';
import { PhotoPager } from './PhotoPager';
import { useMatchedPhotos } from './useMatchedPhotos';

export function PhotoResults({ batch }: { batch: PhotoBatch }) {
  const { photos, sessionMatches } = useMatchedPhotos(batch);
  return (
    <>
      <BatchStatus photos={photos} />
      <PhotoPager photos={photos} onRetry={(index) => void batch.readPhotos([index])} />
      <MatchStrip matches={sessionMatches} />
    </>
  );
}
