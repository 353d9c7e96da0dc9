import { useEffect } from 'react';
import { useServices } from '../services/useServices';

/** Asks before reloading or closing the browser tab drops unsaved input. */
export function useUnloadGuard(hasUnsavedInput: boolean): void {
  const { guardPageUnload } = useServices();
  useEffect(
    () => (hasUnsavedInput ? guardPageUnload?.() : undefined),
    [guardPageUnload, hasUnsavedInput],
  );
}
