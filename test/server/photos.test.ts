import { millisecondsInDay } from 'date-fns/constants';

import { uploadPhoto } from '../../functions/src/photos/photoTransfer';
import { MAX_ACCOUNT_PHOTO_COUNT, MAX_PHOTO_BYTES } from '../../src/domain/inputLimits';
import { callFunction } from '../../src/services/firebase/callFunction';
import { createVisit } from '../helpers/recordFactories';
import { firestore, listAccountPaths } from './support/adminFirestore';
import {
  createSignedInClient,
  pullRecords,
  pushRecords,
  type SignedInClient,
} from './support/clients';
import { createMemoryAccountStore } from './support/createMemoryAccountStore';
import { createPhotoUpload, createTombstone } from './support/requestFactories';

const photoId = 'photo';
const visit = createVisit({ photoId });
const upload = createPhotoUpload(photoId);
let client: SignedInClient;

function getPhotoReference() {
  return firestore.doc(`users/${client.uid}/photos/${photoId}`);
}

async function readDaysUntilExpiry(): Promise<number | null> {
  const expiresAt = (await getPhotoReference().get()).get('expiresAt');
  return expiresAt && Math.round((expiresAt.toMillis() - Date.now()) / millisecondsInDay);
}

beforeEach(async () => {
  client = await createSignedInClient();
});
afterAll(() => firestore.terminate());

test('a photo of the maximum size is missing until uploaded, and downloads unchanged', async () => {
  const largeUpload = createPhotoUpload(photoId, MAX_PHOTO_BYTES);
  expect((await pushRecords(client, [visit])).missingPhotoIds).toEqual([photoId]);
  expect((await pullRecords(client, 1)).missingPhotoIds).toEqual([photoId]);

  await callFunction(client, 'uploadPhoto', largeUpload);

  expect((await pullRecords(client, 1)).missingPhotoIds).toEqual([]);
  expect(await callFunction(client, 'downloadPhoto', { photoId })).toEqual({
    jpegBase64: largeUpload.jpegBase64,
  });
});

test('a photo is no longer missing once its visit is deleted', async () => {
  await pushRecords(client, [visit]);
  expect((await pushRecords(client, [createTombstone(visit)])).missingPhotoIds).toEqual([]);
});

test('a photo expires 30 days after its last reference, unless a record references it again', async () => {
  const otherVisit = createVisit({ photoId });
  await pushRecords(client, [visit, otherVisit]);
  await callFunction(client, 'uploadPhoto', upload);

  await pushRecords(client, [createTombstone(visit)]);
  expect(await readDaysUntilExpiry()).toBeNull();
  await pushRecords(client, [{ ...otherVisit, photoId: 'replacement', updatedAt: 2 }]);
  expect(await readDaysUntilExpiry()).toBe(30);
  await pushRecords(client, [{ ...visit, updatedAt: 3 }]);
  expect(await readDaysUntilExpiry()).toBeNull();
});

test('a photo that no record references expires 30 days after its upload', async () => {
  await callFunction(client, 'uploadPhoto', upload);
  expect(await readDaysUntilExpiry()).toBe(30);
});

test('a failed download reports a lost photo as missing only if it is referenced', async () => {
  await pushRecords(client, [visit]);
  await callFunction(client, 'uploadPhoto', upload);
  await getPhotoReference().delete();

  for (const id of [photoId, 'unreferenced'])
    await expect(callFunction(client, 'downloadPhoto', { photoId: id })).rejects.toMatchObject({
      reason: 'photoNotFound',
    });
  expect((await pullRecords(client, 1)).missingPhotoIds).toEqual([photoId]);
});

test.each([
  ['an oversized photo', 'photoTooLarge', createPhotoUpload(photoId, MAX_PHOTO_BYTES + 1)],
  ['a GIF', 'invalidPhoto', { photoId, jpegBase64: btoa('GIF89a') }],
  ['invalid base64', 'invalidPhoto', { photoId, jpegBase64: '/9j/ !' }],
  ['a photoId with a slash', 'invalidRequest', createPhotoUpload('a/b/c')],
])('uploading %s fails with %s and writes nothing', async (_name, reason, request) => {
  await expect(callFunction(client, 'uploadPhoto', request)).rejects.toMatchObject({ reason });
  expect(await listAccountPaths(client.uid)).toEqual([]);
});

test('a full account refuses a new photo and accepts a repeated upload', async () => {
  const store = createMemoryAccountStore();
  for (let index = 0; index < MAX_ACCOUNT_PHOTO_COUNT; index++)
    await uploadPhoto(store, createPhotoUpload(`photo-${index}`));

  await expect(uploadPhoto(store, upload)).rejects.toMatchObject({ reason: 'photoLimitReached' });
  await expect(uploadPhoto(store, createPhotoUpload('photo-0'))).resolves.toBeNull();
});
