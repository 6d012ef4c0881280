import type { StorageDriver } from '../../src/services/storage/rowStorage';

/** An AsyncStorage stand-in. Drivers that share `items` stand for restarts or browser tabs. */
export function createMemoryStorageDriver(items = new Map<string, string>()): StorageDriver {
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}
