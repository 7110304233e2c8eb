interface Entry<Value> {
  value: Value;
  cost: number;
  /** The number of trims before its last use. */
  usedAt: number;
}

/**
 * A least-recently-used cache of native resources. It evicts only in
 * `trimToCost`, so a resource is never disposed in the middle of a frame.
 */
export class LruCache<Key, Value> {
  private readonly entries = new Map<Key, Entry<Value>>();
  private totalCost = 0;
  private trimCount = 0;

  constructor(private readonly disposeValue: (value: Value) => void) {}

  get(key: Key): Value | undefined {
    const entry = this.entries.get(key);
    if (entry) {
      this.entries.delete(key);
      this.entries.set(key, entry);
      entry.usedAt = this.trimCount;
    }
    return entry?.value;
  }

  /** `key` must not be in the cache. */
  add(key: Key, value: Value, cost = 1): void {
    this.entries.set(key, {value, cost, usedAt: this.trimCount});
    this.totalCost += cost;
  }

  /** The cost of what has been used since the last trim. */
  getUsedCost(): number {
    let usedCost = 0;
    this.entries.forEach(
      ({cost, usedAt}) => (usedCost += usedAt === this.trimCount ? cost : 0),
    );
    return usedCost;
  }

  /** Also evicts what has gone unused for more than `maxIdleTrimCount` earlier trims. */
  trimToCost(maxCost: number, maxIdleTrimCount = Infinity): void {
    const oldestUse = this.trimCount++ - maxIdleTrimCount;
    for (const [key, entry] of this.entries) {
      if (this.totalCost <= maxCost && entry.usedAt >= oldestUse) {
        return;
      }
      this.entries.delete(key);
      this.totalCost -= entry.cost;
      this.disposeValue(entry.value);
    }
  }
}
