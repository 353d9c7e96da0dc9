/** Formats `remainingMs` as hh:mm:ss, rounding down and stopping at zero. */
export function formatRemainingTime(remainingMs: number): string {
  const seconds = Math.max(0, Math.floor(remainingMs / 1000));
  const parts = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}
