export function keepScreenAwake(): () => void {
  if (!('wakeLock' in navigator)) return () => {};
  // The browser refuses the lock in battery-saver mode, and scanning works without it.
  const pendingLock = navigator.wakeLock.request('screen').catch(() => null);
  return () => void pendingLock.then((lock) => lock?.release());
}
