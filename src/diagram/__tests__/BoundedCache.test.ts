/** @jest-environment node */
import { BoundedCache } from '../BoundedCache';

function listDisposedValues(keys) {
  const disposedValues = [];
  const cache = new BoundedCache(2, value => disposedValues.push(value));
  keys.forEach(key => cache.getOrCreate(key, () => key));
  return disposedValues;
}

test('a cached value is not created again', () => {
  const cache = new BoundedCache(2);
  cache.getOrCreate('a', () => 0);
  expect(cache.getOrCreate('a', () => 1)).toBe(0);
});

test('the oldest values are disposed of beyond twice the capacity', () => {
  expect(listDisposedValues([...'abcde'])).toEqual(['a', 'b']);
});

test('a value in use is not disposed of', () => {
  expect(listDisposedValues([...'abcadaeaf'])).not.toContain('a');
});
