import { addDays } from 'date-fns/addDays';

import { TEST_NOW } from '../../../test/helpers/clock';
import {
  createSyncedDevice,
  createTestDevice,
  type TestDevice,
} from '../../../test/helpers/sync/createTestDevice';
import { createMemoryAccount } from '../../../test/helpers/sync/memoryAccount';
import { createFailingCaller } from '../../../test/helpers/sync/networkFaults';
import { selectUnsyncedCount } from '../account/accountState';
import { removeExpiredPhotos } from './removeExpiredPhotos';

async function listPhotosAfterCleanup(device: TestDevice, dayCount: number) {
  jest.setSystemTime(addDays(TEST_NOW, dayCount));
  await device.store.dispatch(removeExpiredPhotos());
  return device.photoStorage.listPhotoIds();
}

test('a failed upload counts as unsynced after a restart, and the photo arrives later', async () => {
  const account = createMemoryAccount();
  const deviceA = await createSyncedDevice(account, { scenario: 'single' });
  await deviceA.saveVisit({ photoId: 'photo' });
  await deviceA.runSync((name, request) =>
    name === 'uploadPhoto' ? createFailingCaller('timeout')() : account.callServer(name, request),
  );
  await deviceA.restartProcess();
  expect(selectUnsyncedCount(deviceA.getState())).toBe(1);

  const deviceB = await createSyncedDevice(account);
  expect(deviceB.getState().sync.unavailablePhotoIds).toEqual(['photo']);
  for (const device of [deviceA, deviceB]) await device.runSync();
  expect(await deviceB.photoStorage.listPhotoIds()).toEqual(['photo']);
  expect(deviceB.getState().sync.unavailablePhotoIds).toEqual([]);
});

test('a rejected photo is reported and blocks no other photo', async () => {
  const account = createMemoryAccount();
  const device = await createSyncedDevice(account, { scenario: 'single' });
  for (const photoId of ['corrupt', 'valid']) await device.saveVisit({ photoId });
  await device.photoStorage.writePhoto('corrupt', new Uint8Array(8));
  expect(await device.runSync()).toBe(true);
  expect(device.getState().sync.photoRejections).toEqual({ corrupt: 'invalidPhoto' });
  expect(await (await createSyncedDevice(account)).photoStorage.listPhotoIds()).toEqual(['valid']);
});

test('a photo is removed after 30 days without a reference, counted anew after each reference', async () => {
  const device = await createTestDevice({ scenario: 'single' });
  for (const id of ['kept', 'restored', 'deleted']) await device.saveVisit({ id, photoId: id });
  for (const id of ['restored', 'deleted']) await device.deleteVisit(id);
  await listPhotosAfterCleanup(device, 0);
  await device.restartProcess();
  await device.saveVisit({ id: 'restored', photoId: 'restored' });
  expect(await listPhotosAfterCleanup(device, 29)).toHaveLength(3);
  await device.deleteVisit('restored');
  expect(await listPhotosAfterCleanup(device, 30)).toEqual(['kept', 'restored']);
  expect(await listPhotosAfterCleanup(device, 60)).toEqual(['kept']);
});

test('no photo is removed while a page is unreadable', async () => {
  const device = await createTestDevice({ scenario: 'single' });
  await device.saveVisit({ photoId: 'photo' });
  device.storedValues.set('gipfelplus/page/0/0', '{');
  await device.restartProcess();
  for (const dayCount of [0, 31])
    expect(await listPhotosAfterCleanup(device, dayCount)).toEqual(['photo']);
});
