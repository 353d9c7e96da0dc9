import type { LiveScanner } from '@spinehound/vision';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../services/useServices';

/** Loads the scanner when `isEnabled` becomes true, and disposes of it when that ends. */
export function useScanner(isEnabled: boolean, onError: (error: Error) => void) {
  const { loadScanner } = useServices();
  const [scanner, setScanner] = useState<LiveScanner | null>(null);
  const [downloadFraction, setDownloadFraction] = useState(0);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    if (!isEnabled) return;
    let isCurrent = true;
    const pendingScanner = loadScanner(setDownloadFraction).catch((error: Error) => {
      if (isCurrent) handleError(error);
      return null;
    });
    void pendingScanner.then((loadedScanner) => {
      if (isCurrent) setScanner(loadedScanner);
    });
    return () => {
      isCurrent = false;
      setScanner(null);
      setDownloadFraction(0);
      void pendingScanner.then((loadedScanner) => loadedScanner?.dispose());
    };
  }, [isEnabled, loadScanner]);

  return { scanner, downloadFraction };
}
