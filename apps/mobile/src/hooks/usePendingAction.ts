import { useState } from 'react';

/** Wraps `action` so that a second call is ignored while the first is pending. */
export function usePendingAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<void>,
) {
  const [isPending, setIsPending] = useState(false);

  function run(...actionArguments: Arguments): void {
    if (isPending) return;
    setIsPending(true);
    void action(...actionArguments).finally(() => setIsPending(false));
  }

  return { run, isPending };
}
