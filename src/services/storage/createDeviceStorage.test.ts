import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceStorage } from './createDeviceStorage';

test('empty batches never reach AsyncStorage', async () => {
  const storage = createDeviceStorage();
  await Promise.all([storage.multiGet([]), storage.multiSet([]), storage.multiRemove([])]);
  for (const method of ['multiGet', 'multiSet', 'multiRemove'])
    expect(AsyncStorage[method]).not.toHaveBeenCalled();
});

test('values round-trip through AsyncStorage', async () => {
  const storage = createDeviceStorage();
  await storage.multiSet([
    ['first', '1'],
    ['second', '2'],
  ]);
  await storage.multiRemove(['first']);
  expect(await storage.getAllKeys()).toEqual(['second']);
  expect(await storage.multiGet(['first', 'second'])).toEqual([
    ['first', null],
    ['second', '2'],
  ]);
});
