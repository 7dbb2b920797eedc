export function hasSameItems(
  first: readonly unknown[],
  second: readonly unknown[],
): boolean {
  return (
    first.length === second.length &&
    first.every((item, index) => item === second[index])
  );
}

/**
 * Remembers the latest result for each key object, for as long as that object
 * lives. The result is computed again when one of the other arguments differs.
 */
export function memoizeByKey<
  Key extends object,
  Arguments extends unknown[],
  Result,
>(
  compute: (key: Key, ...args: Arguments) => Result,
): (key: Key, ...args: Arguments) => Result {
  const entries = new WeakMap<Key, { args: Arguments; result: Result }>();
  return (key, ...args) => {
    const entry = entries.get(key);
    if (entry && hasSameItems(entry.args, args)) {
      return entry.result;
    }
    const result = compute(key, ...args);
    entries.set(key, { args, result });
    return result;
  };
}
