/** Union-find over the indices from 0 to `size` − 1. */
export class DisjointSets {
  private readonly parents: number[] = [];

  constructor(size: number) {
    for (let index = 0; index < size; index++) this.parents.push(index);
  }

  findRoot(index: number): number {
    const { parents } = this;
    let root = index;
    while (parents[root] !== root) root = parents[root] = parents[parents[root]!]!;
    return root;
  }

  merge(first: number, second: number): void {
    this.parents[this.findRoot(first)] = this.findRoot(second);
  }

  /** Groups `items`, which has one item for each index. */
  partition<Item>(items: readonly Item[]): Item[][] {
    const groups = new Map<number, Item[]>();
    items.forEach((item, index) => {
      const root = this.findRoot(index);
      const group = groups.get(root);
      if (group) group.push(item);
      else groups.set(root, [item]);
    });
    return [...groups.values()];
  }
}
