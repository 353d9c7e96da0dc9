import { useEffect, useState } from 'react';
import { useIsOnline } from '../session/useIsOnline';

interface LoadState<Value> {
  /** The last loaded value, which stays available during a reload and after its failure. */
  value?: Value;
  /** Why the last load failed, if it did. */
  error?: unknown;
}

/** Calls `loadValue` while online, and again on reconnection or when it or `reloadKey` changes. */
export function useRemoteValue<Value>(
  loadValue: (signal: AbortSignal) => Promise<Value>,
  reloadKey?: unknown,
) {
  const isOnline = useIsOnline();
  const [state, setState] = useState<LoadState<Value>>({});
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isOnline) return;
    const controller = new AbortController();
    const { signal } = controller;
    loadValue(signal).then(
      (value) => {
        if (!signal.aborted) setState({ value });
      },
      (error: unknown) => {
        if (!signal.aborted) setState(({ value }) => ({ value, error }));
      },
    );
    return () => controller.abort();
  }, [loadValue, reloadKey, isOnline, retryCount]);

  function retryLoad(): void {
    setState({});
    setRetryCount((count) => count + 1);
  }

  return { ...state, retryLoad };
}
