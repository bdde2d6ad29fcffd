import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from './KeyValueStorage';

/** The native module rejects empty batches, so the adapter does not send them. */
export function createDeviceStorage(): KeyValueStorage {
  return {
    getAllKeys: () => AsyncStorage.getAllKeys(),
    multiGet: async (keys) => (keys.length > 0 ? AsyncStorage.multiGet(keys) : []),
    async multiSet(entries) {
      if (entries.length > 0) await AsyncStorage.multiSet(entries);
    },
    async multiRemove(keys) {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  };
}
