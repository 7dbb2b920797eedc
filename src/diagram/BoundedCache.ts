/**
 * Keeps at least the `capacity` most recently used values, and at most twice
 * as many. Two generations make a hit one lookup, with no reordering.
 */
export class BoundedCache<Value> {
  private recentValues = new Map<string, Value>();
  private olderValues = new Map<string, Value>();

  constructor(
    private readonly capacity: number,
    private readonly disposeValue?: (value: Value) => void,
  ) {}

  /** A later call may dispose of the result, so callers must not keep it. */
  getOrCreate(key: string, createValue: () => Value): Value {
    const recentValue = this.recentValues.get(key);
    if (recentValue !== undefined) {
      return recentValue;
    }
    const value = this.olderValues.get(key) ?? createValue();
    this.olderValues.delete(key);
    if (this.recentValues.size >= this.capacity) {
      this.olderValues.forEach(olderValue => this.disposeValue?.(olderValue));
      this.olderValues = this.recentValues;
      this.recentValues = new Map();
    }
    this.recentValues.set(key, value);
    return value;
  }
}
