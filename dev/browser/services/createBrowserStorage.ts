import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '../../../src/services/storage/KeyValueStorage';

/** IndexedDB, because AsyncStorage's localStorage backend holds only about 5 MB. */
export function createBrowserStorage(): KeyValueStorage {
  const store = createStore('gipfelplus-storage', 'values');
  return {
    getAllKeys: () => keys<string>(store),
    async multiGet(requestedKeys) {
      const values = await getMany<string | undefined>(requestedKeys, store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (entries) => setMany(entries, store),
    multiRemove: (removedKeys) => delMany(removedKeys, store),
  };
}
