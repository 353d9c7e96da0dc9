import { matchSpineReads, TitleMatcher, type SpineMatch } from '@spinehound/logic';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useStore } from 'zustand';
import { useCapacity } from '../../session/useCapacity';
import { useScanSession } from '../scan/useScanSession';
import type { PhotoBatch, PhotoState } from './PhotoBatch';

export interface MatchedPhoto extends PhotoState {
  matches: SpineMatch[];
}

/** Matches the reads of `batch` against the active books, and again whenever those change. */
export function useMatchedPhotos(batch: PhotoBatch) {
  const { activeBooks } = useCapacity();
  const scanSession = useScanSession('photo');
  const photoStates = useStore(batch.state, (state) => state.photos);
  const matcher = useMemo(() => new TitleMatcher(activeBooks), [activeBooks]);
  const photos = useMemo<MatchedPhoto[]>(
    () =>
      photoStates.map((state) => ({ ...state, matches: matchSpineReads(state.reads, matcher) })),
    [photoStates, matcher],
  );

  const recordMatches = useEffectEvent(scanSession.recordMatches);
  useEffect(() => {
    photos.forEach(({ matches }, imageIndex) => recordMatches(matches, imageIndex));
  }, [photos]);

  return { photos, sessionMatches: scanSession.matches };
}
