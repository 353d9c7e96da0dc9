import { useEffect, useState } from 'react';
import { useIsOnline } from '../../session/useIsOnline';

/**
 * Calls `loadValue` while online, and again when it or `reloadKey` changes. The previous value
 * stays available during a reload and after a failure.
 */
export function useRemoteValue<Value>(loadValue: () => Promise<Value>, reloadKey?: unknown) {
  const isOnline = useIsOnline();
  const [value, setValue] = useState<Value>();
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isOnline) return;
    let isCurrent = true;
    loadValue().then(
      (loadedValue) => {
        if (!isCurrent) return;
        setValue(loadedValue);
        setHasFailed(false);
      },
      () => {
        if (isCurrent) setHasFailed(true);
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, reloadKey, isOnline, retryCount]);

  function retryLoad() {
    setHasFailed(false);
    setRetryCount((count) => count + 1);
  }

  return { value, hasFailed, retryLoad };
}
