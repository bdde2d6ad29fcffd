import { MAX_ACCOUNT_RECORD_COUNT, MAX_RECORD_BYTES } from '../../src/domain/inputLimits';
import { SCHEMA_VERSION } from '../../src/domain/records';
import { callFunction } from '../../src/services/firebase/callFunction';
import { createVisit } from '../helpers/recordFactories';
import { firestore, listAccountPaths } from './support/adminFirestore';
import {
  createSignedInClient,
  pullRecords,
  pushRecords,
  type SignedInClient,
} from './support/clients';
import { createTombstone, createVisits } from './support/requestFactories';

let client: SignedInClient;

beforeEach(async () => {
  client = await createSignedInClient();
});
afterAll(() => firestore.terminate());

test.each<[string, string, object]>([
  ['proUnlocked', 'invalidRequest', { proUnlocked: true }],
  ['role', 'invalidRequest', { role: 'admin' }],
  ['uid', 'invalidRequest', { uid: 'other' }],
  ['a negative cursor', 'invalidRequest', { cursor: -1 }],
  ['pageSize 0', 'invalidRequest', { pageSize: 0 }],
  ['records of type string', 'invalidRequest', { records: 'visit' }],
  ['no schemaVersion', 'invalidRequest', { schemaVersion: undefined }],
  ['501 records', 'tooManyRecords', { records: createVisits(501) }],
  ['a cursor above the sequence number', 'invalidCursor', { cursor: 1 }],
  ['a newer schemaVersion', 'serverOutdated', { schemaVersion: SCHEMA_VERSION + 1 }],
])('a push with %s fails with %s and writes nothing', async (_name, reason, overrides) => {
  const request = {
    schemaVersion: SCHEMA_VERSION,
    cursor: 0,
    records: [createVisit()],
    ...overrides,
  };
  await expect(callFunction(client, 'syncPush', request)).rejects.toMatchObject({ reason });
  expect(await listAccountPaths(client.uid)).toEqual([]);
});

test('each invalid record is rejected alone', async () => {
  const visit = createVisit();
  const invalidRecords = [
    null,
    { ...createVisit(), proUnlocked: true },
    { ...createVisit(), role: 'admin' },
    { kind: 'entitlement', id: client.uid, updatedAt: 1, proUnlocked: true },
    createVisit({ id: '../../other/records/visit' }),
    createVisit({ date: '2027-02-30' }),
  ];
  const oversizedRecord = createVisit({ companion: 'ä'.repeat(MAX_RECORD_BYTES / 2) });

  const { rejections } = await pushRecords(client, [...invalidRecords, oversizedRecord, visit]);

  expect(rejections).toEqual([
    ...invalidRecords.map((_record, index) => ({ index, reason: 'invalidRecord' })),
    { index: invalidRecords.length, reason: 'recordTooLarge' },
  ]);
  expect(await pullRecords(client)).toMatchObject({
    records: [visit],
    entitlement: { proUnlocked: false },
  });
});

test('a full account rejects new records and accepts changes to stored ones', async () => {
  await firestore.doc(`users/${client.uid}`).set({ recordCount: MAX_ACCOUNT_RECORD_COUNT - 1 });
  const visit = createVisit();

  for (const record of [visit, createTombstone(visit)]) {
    const { rejections } = await pushRecords(client, [record, createVisit()]);
    expect(rejections).toEqual([{ index: 1, reason: 'recordLimitReached' }]);
    expect((await pullRecords(client)).records).toEqual([record]);
  }
});

test("an app older than the account's data can neither push nor pull", async () => {
  await firestore.doc(`users/${client.uid}`).set({ schemaVersion: SCHEMA_VERSION + 1 });
  await expect(pushRecords(client, [createVisit()])).rejects.toMatchObject({
    reason: 'appOutdated',
  });
  await expect(pullRecords(client)).rejects.toMatchObject({ reason: 'appOutdated' });
  expect(await listAccountPaths(client.uid)).toEqual([`users/${client.uid}`]);
});
