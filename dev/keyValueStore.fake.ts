import type { KeyValueStore } from '../src/services/KeyValueStore';

type ItemStorage = Pick<Storage, 'getItem' | 'setItem'>;

function createMemoryStorage(): ItemStorage {
  const items = new Map<string, string>();
  return {
    getItem: key => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
  };
}

export function createFakeKeyValueStore(
  storage: ItemStorage = createMemoryStorage(),
): KeyValueStore {
  return {
    getItem: async key => storage.getItem(key),
    setItem: async (key, value) => storage.setItem(key, value),
  };
}
