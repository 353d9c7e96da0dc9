/** Returns `previous` if its items equal those of `next`, so that subscribers see no change. */
export function reuseIfEqual<Item>(
  previous: readonly Item[] | undefined,
  next: readonly Item[],
  isEqual: (left: unknown, right: unknown) => boolean = Object.is,
): readonly Item[] {
  const hasEqualItems =
    previous?.length === next.length && next.every((item, index) => isEqual(item, previous[index]));
  return hasEqualItems ? previous : next;
}
