import type { TitleMatch, WantedTitle } from '@spinehound/logic';
import { useEffect, useEffectEvent, useState } from 'react';
import { createStore } from 'zustand';
import type { RunningCamera } from '../../services/scan';
import { useServices } from '../../services/useServices';
import { FrameCaptureError, runScanLoop, type FrameResult } from './runScanLoop';
import { updateScanDisplay, type ScanDisplay } from './scanDisplay';
import { useIsReaderStored } from './useIsReaderStored';
import { useScanner } from './useScanner';

interface LiveScanOptions {
  /** Null while the camera is off. */
  camera: RunningCamera | null;
  titles: readonly WantedTitle[];
  /** Tracking and the count of spines start again when this or `camera` changes. */
  sessionId: string;
  /** Called for each frame, with the matches in view. */
  onMatches: (matches: TitleMatch[]) => void;
  onCameraError: () => void;
}

/** Feeds the camera's frames to the scanner. */
export function useLiveScan({
  camera,
  titles,
  sessionId,
  onMatches,
  onCameraError,
}: LiveScanOptions) {
  const { network, reportError } = useServices();
  const [displayStore] = useState(() => createStore<ScanDisplay | null>(() => null));
  const [hasFailed, setHasFailed] = useState(false);
  const [hasCameraRun, setHasCameraRun] = useState(false);
  if (camera && !hasCameraRun) setHasCameraRun(true);
  // A stored reader loads while the camera starts. A download waits until there is a camera.
  const shouldLoad = useIsReaderStored() || hasCameraRun;

  function recordFailure(error: Error) {
    reportError(error);
    if (error instanceof FrameCaptureError) onCameraError();
    else setHasFailed(true);
  }

  const { scanner, downloadFraction } = useScanner(shouldLoad && !hasFailed, recordFailure);
  const handleError = useEffectEvent(recordFailure);
  const handleResult = useEffectEvent((frameResult: FrameResult) => {
    displayStore.setState((shown) => updateScanDisplay(shown, frameResult));
    onMatches(frameResult.spines.flatMap(({ match }) => match ?? []));
  });

  // A restarted camera shows another scene, on which the previous boxes must not appear.
  useEffect(() => {
    if (camera) scanner?.reset().catch((error: Error) => handleError(error));
  }, [camera, scanner, sessionId]);

  // Waits for the camera, so that editing the Book List does not index the titles on each edit.
  useEffect(() => {
    if (camera) scanner?.setTitles(titles).catch((error: Error) => handleError(error));
  }, [camera, scanner, titles]);

  useEffect(() => {
    if (!camera || !scanner) return;
    const controller = new AbortController();
    const { signal } = controller;
    runScanLoop({
      camera,
      scanner,
      signal,
      onResult: (next) => handleResult(next),
    }).catch((error: Error) => {
      if (!signal.aborted) handleError(error);
    });
    return () => {
      controller.abort();
      displayStore.setState(null);
    };
  }, [camera, scanner, sessionId, displayStore]);

  // A reader that could not be downloaded loads by itself when the connection returns.
  useEffect(
    () =>
      network.subscribe(() => {
        if (network.isOnline()) setHasFailed(false);
      }),
    [network],
  );

  return { displayStore, downloadFraction, hasFailed, retry: () => setHasFailed(false) };
}
