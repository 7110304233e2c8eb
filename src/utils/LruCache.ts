interface Entry<Value> {
  value: Value;
  cost: number;
}

/**
 * A least-recently-used cache of native resources. It evicts only in
 * `trimToCost`, so a resource is never disposed in the middle of a frame.
 */
export class LruCache<Key, Value> {
  private readonly entries = new Map<Key, Entry<Value>>();
  private totalCost = 0;

  constructor(private readonly disposeValue: (value: Value) => void) {}

  get(key: Key): Value | undefined {
    const entry = this.entries.get(key);
    if (entry) {
      this.entries.delete(key);
      this.entries.set(key, entry);
    }
    return entry?.value;
  }

  /** `key` must not be in the cache. */
  add(key: Key, value: Value, cost = 1): void {
    this.entries.set(key, {value, cost});
    this.totalCost += cost;
  }

  trimToCost(maxCost: number): void {
    for (const [key, entry] of this.entries) {
      if (this.totalCost <= maxCost) {
        return;
      }
      this.entries.delete(key);
      this.totalCost -= entry.cost;
      this.disposeValue(entry.value);
    }
  }
}
