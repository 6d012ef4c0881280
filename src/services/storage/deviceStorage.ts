import { getOwnerPrefix } from './keys';
import { createRowStorage, type RowStorage, type StorageDriver } from './rowStorage';
import { createStore, type Store, type StoreDefinition } from './store';

export interface DeviceStorage {
  rows: RowStorage;
  /** Returns the single store of this key, and starts loading it. */
  getStore<Value>(definition: StoreDefinition<Value>, ownerId: string): Store<Value>;
  /** Reloads the store of `key`, if one is open. */
  reloadStore(key: string): void;
  wipeScope(scope: 'cache' | 'durable', ownerId: string): Promise<void>;
}

export function getStoreKey<Value>(
  { scope, name }: StoreDefinition<Value>,
  ownerId: string,
): string {
  return getOwnerPrefix(scope, ownerId) + name;
}

export function createDeviceStorage(driver: StorageDriver): DeviceStorage {
  const rows = createRowStorage(driver);
  const stores = new Map<string, Pick<Store<unknown>, 'reload' | 'dispose'>>();

  return {
    rows,
    getStore<Value>(definition: StoreDefinition<Value>, ownerId: string): Store<Value> {
      const key = getStoreKey(definition, ownerId);
      const existingStore = stores.get(key);
      if (existingStore) return existingStore as Store<Value>;
      const store = createStore(rows, key, definition);
      stores.set(key, store);
      void store.load();
      return store;
    },
    reloadStore(key) {
      void stores.get(key)?.reload();
    },
    wipeScope(scope, ownerId) {
      const prefix = getOwnerPrefix(scope, ownerId);
      for (const [key, store] of stores) {
        if (!key.startsWith(prefix)) continue;
        store.dispose();
        stores.delete(key);
      }
      return rows.removePrefix(prefix);
    },
  };
}
