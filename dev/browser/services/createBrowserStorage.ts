import { createStore, delMany, keys, promisifyRequest, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '../../../src/services/storage/KeyValueStorage';

/** IndexedDB, because AsyncStorage's localStorage backend holds only about 5 MB. */
export function createBrowserStorage(): KeyValueStorage {
  const store = createStore('gipfelplus-storage', 'values');
  return {
    getAllKeys: () => keys<string>(store),
    // AsyncStorage reads a batch in one native call. A range query is the equivalent here.
    async multiGet(requestedKeys) {
      if (requestedKeys.length === 0) return [];
      const sortedKeys = requestedKeys.toSorted();
      const range = IDBKeyRange.bound(sortedKeys[0], sortedKeys.at(-1));
      const [storedKeys, values] = await store('readonly', (objectStore) =>
        Promise.all([
          promisifyRequest(objectStore.getAllKeys(range)),
          promisifyRequest(objectStore.getAll(range) as IDBRequest<string[]>),
        ]),
      );
      const valuesByKey = new Map(storedKeys.map((key, index) => [key, values[index]]));
      return requestedKeys.map((key) => [key, valuesByKey.get(key) ?? null]);
    },
    multiSet: (entries) => setMany(entries, store),
    multiRemove: (removedKeys) => delMany(removedKeys, store),
  };
}
