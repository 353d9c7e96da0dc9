const MIN_FRACTION = 0.75;

export function isTrueForMost<Item>(items: Item[], predicate: (item: Item) => boolean): boolean {
  return items.filter(predicate).length > items.length * MIN_FRACTION;
}
