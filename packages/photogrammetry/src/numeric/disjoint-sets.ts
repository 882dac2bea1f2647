/** Union-find over the integers from 0 up to a count, with path halving. */
export class DisjointSets {
  private readonly parents: Int32Array;

  constructor(count: number) {
    this.parents = new Int32Array(count).map((_, index) => index);
  }

  findRoot(element: number): number {
    const { parents } = this;
    let current = element;
    while (parents[current] !== current) {
      parents[current] = parents[parents[current]];
      current = parents[current];
    }
    return current;
  }

  areJoined(first: number, second: number): boolean {
    return this.findRoot(first) === this.findRoot(second);
  }

  /** The root of `first` becomes the root of both. */
  joinSets(first: number, second: number): void {
    this.parents[this.findRoot(second)] = this.findRoot(first);
  }

  listSets(): number[][] {
    return [...Map.groupBy(this.parents.keys(), (element) => this.findRoot(element)).values()];
  }
}
