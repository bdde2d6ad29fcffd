import type { KeyValueStorage } from './KeyValueStorage';
import { StorageWriteError } from './storageErrors';
import { DEVICE_VALUE_PREFIX } from './storageKeys';

/** Device-local values by name. They are never synced or exported. */
export type DeviceValues = Record<string, object>;

export async function readDeviceValues(
  storage: KeyValueStorage,
  allKeys: readonly string[],
): Promise<{ values: DeviceValues; unreadableKeys: string[] }> {
  const values: DeviceValues = {};
  const unreadableKeys: string[] = [];
  for (const [key, text] of await storage.multiGet(
    allKeys.filter((key) => key.startsWith(DEVICE_VALUE_PREFIX)),
  )) {
    try {
      values[key.slice(DEVICE_VALUE_PREFIX.length)] = JSON.parse(text ?? '') as object;
    } catch {
      unreadableKeys.push(key);
    }
  }
  return { values, unreadableKeys };
}

export async function writeDeviceValue(
  storage: KeyValueStorage,
  name: string,
  value: object,
): Promise<void> {
  try {
    await storage.multiSet([[DEVICE_VALUE_PREFIX + name, JSON.stringify(value)]]);
  } catch (error) {
    throw new StorageWriteError(error);
  }
}

/** Removes every device value, unreadable ones included, except those in `retainedNames`. */
export async function removeDeviceValues(
  storage: KeyValueStorage,
  retainedNames: readonly string[],
): Promise<void> {
  const retainedKeys = retainedNames.map((name) => DEVICE_VALUE_PREFIX + name);
  const allKeys = await storage.getAllKeys();
  await storage.multiRemove(
    allKeys.filter((key) => key.startsWith(DEVICE_VALUE_PREFIX) && !retainedKeys.includes(key)),
  );
}
