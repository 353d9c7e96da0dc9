/** Compares by code unit, so that the server and every device agree whatever their locale. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
