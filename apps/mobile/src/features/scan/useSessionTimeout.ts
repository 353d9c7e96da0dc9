import { MINUTE_MS } from '@spinehound/logic';
import { useEffect, useEffectEvent, useRef } from 'react';

/** A scan outlasts a look at the Book List or a locked screen, but not the walk to the next shop. */
const SESSION_TIMEOUT_MS = 5 * MINUTE_MS;

/** Calls `onTimeout` when `isActive` becomes true after more than `SESSION_TIMEOUT_MS`. */
export function useSessionTimeout(isActive: boolean, onTimeout: () => void): void {
  const lastActiveTimeMs = useRef(Infinity);
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (!isActive) return;
    // The monotonic clock stops while the phone sleeps.
    if (Date.now() - lastActiveTimeMs.current > SESSION_TIMEOUT_MS) handleTimeout();
    return () => {
      lastActiveTimeMs.current = Date.now();
    };
  }, [isActive]);
}
