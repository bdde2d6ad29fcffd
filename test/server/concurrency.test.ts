import { randomUUID } from 'node:crypto';

import { createFakeReceiptVerifier } from '../../dev/fakes/createFakeReceiptVerifier';
import { createFirestoreAccountStore } from '../../functions/src/account/createFirestoreAccountStore';
import { uploadPhoto } from '../../functions/src/photos/photoTransfer';
import { verifyPurchase } from '../../functions/src/purchases/verifyPurchase';
import { syncRecords } from '../../functions/src/sync/syncRecords';
import { SCHEMA_VERSION } from '../../src/domain/records';
import { createVisit } from '../helpers/recordFactories';
import { firestore, listAccountPaths } from './support/adminFirestore';
import { createPhotoUpload, createReceipt, createVisits } from './support/requestFactories';

// The handlers run in this process, because the Functions emulator starts one per concurrent call.

const EMPTY_REQUEST = { schemaVersion: SCHEMA_VERSION, cursor: 0, records: [] };

function createStore(uid: string = randomUUID()) {
  return createFirestoreAccountStore(firestore, uid, async () => uid);
}

afterAll(() => firestore.terminate());

test('five devices that push concurrently each end with every record', async () => {
  const store = createStore();
  const devices = Array.from({ length: 5 }, () => ({ cursor: 0, ids: new Set<string>() }));

  async function syncDevice(device: (typeof devices)[number], visitCount: number) {
    const records = createVisits(visitCount);
    const response = await syncRecords(store, { ...EMPTY_REQUEST, cursor: device.cursor, records });
    for (const { id } of [...records, ...response.records]) device.ids.add(id);
    device.cursor = response.cursor;
  }

  for (const visitCount of [10, 10, 10, 0])
    await Promise.all(devices.map((device) => syncDevice(device, visitCount)));
  expect(devices.map(({ cursor, ids }) => [cursor, ids.size])).toEqual(Array(5).fill([150, 150]));
});

test('a photo uploaded during the push of its visit is neither missing nor expiring', async () => {
  const store = createStore();
  await Promise.all([
    syncRecords(store, { ...EMPTY_REQUEST, records: [createVisit({ photoId: 'photo' })] }),
    uploadPhoto(store, createPhotoUpload('photo')),
  ]);
  expect((await syncRecords(store, EMPTY_REQUEST)).missingPhotoIds).toEqual([]);
  expect(await store.readPhotoExpiries(['photo'])).toEqual([{ photoId: 'photo', expiresAt: null }]);
});

test('one of two accounts that submit a receipt concurrently gets Pro', async () => {
  const stores = [createStore(), createStore()];
  const receipt = createReceipt();
  await Promise.allSettled(
    stores.map((store) => verifyPurchase(store, createFakeReceiptVerifier(), receipt)),
  );
  const entitlements = await Promise.all(stores.map((store) => store.readEntitlement()));
  expect(entitlements.filter(({ proUnlocked }) => proUnlocked)).toHaveLength(1);
});

test('a push that overlaps deleteAccount writes nothing', async () => {
  const uid = randomUUID();
  const store = createStore(uid);
  const { commitChanges } = await store.readAccount();
  await firestore.doc(`users/${uid}`).set({ isDeleting: true });

  await expect(
    commitChanges({ records: [{ sequence: 1, record: createVisit() }] }),
  ).rejects.toMatchObject({ reason: 'contention' });
  await expect(syncRecords(store, EMPTY_REQUEST)).rejects.toMatchObject({
    reason: 'deletionInProgress',
  });
  expect(await listAccountPaths(uid)).toEqual([`users/${uid}`]);
});
