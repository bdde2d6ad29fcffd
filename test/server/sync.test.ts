import { syncRecords } from '../../functions/src/sync/syncRecords';
import { SCHEMA_VERSION } from '../../src/domain/records';
import type { SyncResponse } from '../../src/domain/server/protocol';
import { callFunction } from '../../src/services/firebase/callFunction';
import { createVisit } from '../helpers/recordFactories';
import {
  createAdditionalClient,
  createSignedInClient,
  pullRecords,
  pushRecords,
} from './support/clients';
import { createMemoryAccountStore } from './support/createMemoryAccountStore';
import { createTombstone, createVisits } from './support/requestFactories';

type SendRecords = (records: unknown[], cursor: number) => Promise<SyncResponse>;

async function openEmulatorAccount(): Promise<SendRecords> {
  const client = await createSignedInClient();
  return (records, cursor) =>
    records.length > 0 ? pushRecords(client, records, cursor) : pullRecords(client, cursor);
}

async function openMemoryAccount(): Promise<SendRecords> {
  const store = createMemoryAccountStore();
  return (records, cursor) =>
    syncRecords(store, { schemaVersion: SCHEMA_VERSION, cursor, records });
}

describe.each([
  ['emulator', openEmulatorAccount],
  ['memory store', openMemoryAccount],
])('%s', (_name, openAccount) => {
  const visit = createVisit({ updatedAt: 10 });
  let sendRecords: SendRecords;

  beforeEach(async () => {
    sendRecords = await openAccount();
  });

  test('a push returns the changes of other devices, without its own records', async () => {
    await sendRecords([visit], 0);
    expect(await sendRecords([createVisit()], 0)).toEqual({
      records: [visit],
      cursor: 2,
      hasMore: false,
      rejections: [],
      missingPhotoIds: [],
      entitlement: { proUnlocked: false },
    });
  });

  test('a repeated push does not advance the sequence number', async () => {
    await sendRecords([visit], 0);
    expect(await sendRecords([visit], 0)).toMatchObject({ records: [visit], cursor: 1 });
  });

  test.each([0, 1])(
    'a losing push with cursor %i receives the winning version once',
    async (cursor) => {
      await sendRecords([visit], 0);
      const response = await sendRecords([{ ...visit, updatedAt: 9, companion: 'Oma' }], cursor);
      expect(response).toMatchObject({ records: [visit], cursor: 1, rejections: [] });
    },
  );

  test('a stale copy does not revive a deleted record', async () => {
    await sendRecords([createTombstone(visit)], 0);
    await sendRecords([visit], 0);
    expect((await sendRecords([], 0)).records).toEqual([createTombstone(visit)]);
  });

  test('a record dated in the future does not hide later changes', async () => {
    const { cursor } = await sendRecords([createVisit({ updatedAt: Date.UTC(2099, 0) })], 0);
    await sendRecords([visit], 0);
    expect((await sendRecords([], cursor)).records).toEqual([visit]);
  });

  test('undefined fields and a lone surrogate survive the round trip', async () => {
    const record = createVisit({ photoId: undefined, companion: 'Jürgen \ud83c' });
    await sendRecords([record], 0);
    expect((await sendRecords([], 0)).records).toEqual([record]);
  });

  test('pagination delivers every record when a push precedes the last page', async () => {
    const visits = createVisits(501);
    await sendRecords(visits.slice(0, 500), 0);
    expect(await sendRecords([], 0)).toMatchObject({ cursor: 500, hasMore: false });
    await sendRecords(visits.slice(500), 500);

    const firstPage = await sendRecords([visit], 0);
    const lastPage = await sendRecords([], firstPage.cursor);
    expect(firstPage).toMatchObject({ cursor: 500, hasMore: true });
    expect(lastPage).toMatchObject({ cursor: 502, hasMore: false });
    expect([...firstPage.records, ...lastPage.records]).toEqual([...visits, visit]);
  });
});

test('pageSize lowers the size of a pull page and cannot raise it above 500', async () => {
  const client = await createSignedInClient();
  const visits = createVisits(501);
  await pushRecords(client, visits.slice(0, 500));
  await pushRecords(client, visits.slice(500), 500);
  const pullPage = (pageSize: number) =>
    callFunction(client, 'syncPull', { schemaVersion: SCHEMA_VERSION, cursor: 0, pageSize });
  expect(await pullPage(2)).toMatchObject({
    records: visits.slice(0, 2),
    cursor: 2,
    hasMore: true,
  });
  expect(await pullPage(501)).toMatchObject({ cursor: 500, hasMore: true });
});

test('a second device of the account receives the records of the first', async () => {
  const client = await createSignedInClient();
  const visits = createVisits(2);
  await pushRecords(client, visits);
  expect((await pullRecords(await createAdditionalClient(client))).records).toEqual(visits);
});
