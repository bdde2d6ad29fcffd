import { signInWithEmailAndPassword } from 'firebase/auth';

import { verifyPurchase } from '../../functions/src/purchases/verifyPurchase';
import { SCHEMA_VERSION } from '../../src/domain/records';
import type { CallableName, CallableRequest } from '../../src/domain/server/protocol';
import { callFunction } from '../../src/services/firebase/callFunction';
import { createVisit } from '../helpers/recordFactories';
import { firestore, listAccountPaths } from './support/adminFirestore';
import {
  createSignedInClient,
  createSignedOutClient,
  pullRecords,
  pushRecords,
} from './support/clients';
import { createMemoryAccountStore } from './support/createMemoryAccountStore';
import { createPhotoUpload, createReceipt, createTombstone } from './support/requestFactories';

const photoId = 'photo';
const visit = createVisit({ photoId });
const upload = createPhotoUpload(photoId);
const ACCOUNT_REQUESTS: [CallableName, CallableRequest<CallableName>][] = [
  ['syncPush', { schemaVersion: SCHEMA_VERSION, cursor: 0, records: [visit] }],
  ['syncPull', { schemaVersion: SCHEMA_VERSION, cursor: 0 }],
  ['uploadPhoto', upload],
  ['downloadPhoto', { photoId }],
  ['verifyPurchase', { receipt: createReceipt() }],
  ['getEntitlement', {}],
  ['deleteAccount', {}],
];

async function createProAccount() {
  const client = await createSignedInClient();
  const receipt = createReceipt();
  await pushRecords(client, [visit]);
  await callFunction(client, 'uploadPhoto', upload);
  await callFunction(client, 'verifyPurchase', { receipt });
  return { client, receipt };
}

afterAll(() => firestore.terminate());

test.each(ACCOUNT_REQUESTS)('%s refuses a signed-out client', async (name, request) => {
  await expect(callFunction(createSignedOutClient(), name, request)).rejects.toMatchObject({
    reason: 'unauthenticated',
  });
});

test.each(ACCOUNT_REQUESTS)(
  '%s refuses uid, role and proUnlocked in the request, and writes nothing',
  async (name, request) => {
    const client = await createSignedInClient();
    for (const field of [{ uid: 'other' }, { role: 'admin' }, { proUnlocked: true }] as object[])
      await expect(callFunction(client, name, { ...request, ...field })).rejects.toMatchObject({
        reason: 'invalidRequest',
      });
    for (const uid of [client.uid, 'other']) expect(await listAccountPaths(uid)).toEqual([]);
  },
);

test("a user neither reads nor changes another user's documents with the same ids", async () => {
  const { client: owner } = await createProAccount();
  const otherClient = await createSignedInClient();

  expect(await pullRecords(otherClient)).toMatchObject({
    records: [],
    entitlement: { proUnlocked: false },
  });
  await expect(callFunction(otherClient, 'downloadPhoto', { photoId })).rejects.toMatchObject({
    reason: 'photoNotFound',
  });
  await pushRecords(otherClient, [createTombstone(visit)]);
  await callFunction(otherClient, 'uploadPhoto', createPhotoUpload(photoId));
  await callFunction(otherClient, 'deleteAccount', {});

  expect(await pullRecords(owner)).toMatchObject({
    records: [visit],
    entitlement: { proUnlocked: true },
  });
  expect(await callFunction(owner, 'downloadPhoto', { photoId })).toEqual({
    jpegBase64: upload.jpegBase64,
  });
});

test('verifyPurchase is idempotent for the account that owns the receipt', async () => {
  const { client, receipt } = await createProAccount();
  expect(await callFunction(client, 'verifyPurchase', { receipt })).toEqual({ proUnlocked: true });
  expect(await callFunction(client, 'getEntitlement', {})).toEqual({ proUnlocked: true });
});

test('a forged receipt grants nothing', async () => {
  const client = await createSignedInClient();
  await expect(callFunction(client, 'verifyPurchase', { receipt: 'forged' })).rejects.toMatchObject(
    { reason: 'invalidReceipt' },
  );
  expect(await listAccountPaths(client.uid)).toEqual([]);
});

test('a server without a ReceiptVerifier refuses a receipt of the fake billing', async () => {
  await expect(
    verifyPurchase(createMemoryAccountStore(), null, createReceipt()),
  ).rejects.toMatchObject({ reason: 'invalidReceipt' });
});

test('a receipt grants nothing to a second account until the first is deleted', async () => {
  const { client: owner, receipt } = await createProAccount();
  const otherClient = await createSignedInClient();

  await expect(callFunction(otherClient, 'verifyPurchase', { receipt })).rejects.toMatchObject({
    reason: 'receiptBoundToOtherAccount',
  });
  expect(await listAccountPaths(otherClient.uid)).toEqual([]);

  await callFunction(owner, 'deleteAccount', {});
  expect(await callFunction(otherClient, 'verifyPurchase', { receipt })).toEqual({
    proUnlocked: true,
  });
});

test('deleteAccount removes every document and the user, whose token is then refused', async () => {
  const { client } = await createProAccount();
  expect(await listAccountPaths(client.uid)).toHaveLength(5);

  await callFunction(client, 'deleteAccount', {});

  for (const [name, request] of ACCOUNT_REQUESTS)
    await expect(callFunction(client, name, request)).rejects.toMatchObject({
      reason: 'accountDeleted',
    });
  expect(await listAccountPaths(client.uid)).toEqual([]);
  await expect(
    signInWithEmailAndPassword(client.auth, client.email, client.password),
  ).rejects.toMatchObject({ code: 'auth/user-not-found' });
});
