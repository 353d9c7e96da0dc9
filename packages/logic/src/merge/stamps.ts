// A stamp is a time in the format of `Date.prototype.toISOString`, so stamps compare as strings.

export function formatStamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** Returns the earliest stamp that is later than `stamp`. */
export function incrementStamp(stamp: string): string {
  return formatStamp(Date.parse(stamp) + 1);
}

/** Returns `stamp`, raised if necessary so that it is later than `replacedStamp`. */
export function raiseStampAbove(stamp: string, replacedStamp: string | undefined): string {
  return replacedStamp === undefined || stamp > replacedStamp
    ? stamp
    : incrementStamp(replacedStamp);
}
