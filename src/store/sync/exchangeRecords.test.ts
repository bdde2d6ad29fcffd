import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import { createTestStore } from '../../../test/helpers/createTestStore';
import { anna, createAttendee, createVisit } from '../../../test/helpers/recordFactories';
import {
  createSyncedDevice,
  createTestDevice,
  indexRecords,
} from '../../../test/helpers/sync/createTestDevice';
import { createMemoryAccount, listServerRecords } from '../../../test/helpers/sync/memoryAccount';
import { createFailingCaller, startDelayedSync } from '../../../test/helpers/sync/networkFaults';
import { createDefaultChange, createSaveChange } from '../../domain/recordChanges';
import { createSeason, getPassYearRange } from '../../domain/seasons';
import type { CallServer } from '../../domain/server/protocol';
import { selectAccountState, selectUser } from '../account/accountState';
import { selectMergeOffer } from '../profiles/profileNotices';
import { commitChanges, writeEntries } from '../records/recordThunks';
import { selectSeasons } from '../selectors/seasonSelectors';
import { getRetryDelayMs } from './runSyncTask';
import { writeSyncResult } from './syncQueue';

async function createDevicePair() {
  const account = createMemoryAccount();
  const deviceA = await createSyncedDevice(account, { scenario: 'single' });
  const visit = await deviceA.saveVisit();
  await deviceA.runSync();
  return { account, visit, deviceA, deviceB: await createSyncedDevice(account) };
}

const createCallSpy = (callServer: CallServer) => jest.fn(callServer) as jest.Mock;

test('fault case 10: a device with a stale copy does not revive a deleted visit', async () => {
  const { account, visit, deviceA, deviceB } = await createDevicePair();
  await deviceA.deleteVisit(visit.id);
  for (const device of [deviceA, deviceB, deviceA]) await device.runSync();
  for (const device of [deviceA, deviceB, await createSyncedDevice(account)])
    expect(device.listVisits()).toEqual([]);
});

test('fault case 11: a tombstone survives a restart and a pull that precedes its push', async () => {
  const { account, visit, deviceA, deviceB } = await createDevicePair();
  await deviceA.deleteVisit(visit.id);
  await deviceA.restartProcess();
  const session = { ...selectUser(deviceA.getState())!, callServer: account.callServer };
  await deviceA.store.dispatch(writeSyncResult(session, [], await listServerRecords(account)));
  for (const device of [deviceA, deviceB]) {
    await device.runSync();
    expect(device.listVisits()).toEqual([]);
  }
});

test('fault case 12: the later edit wins although its clock is one hour slow', async () => {
  const { visit, deviceA, deviceB } = await createDevicePair();
  await deviceA.saveVisit({ ...visit, companion: 'A' });
  for (const device of [deviceA, deviceB]) await device.runSync();
  jest.setSystemTime(Date.now() - 3_600_000);
  await deviceB.saveVisit({ ...visit, companion: 'B' });
  for (const device of [deviceB, deviceA]) {
    await device.runSync();
    expect(device.listVisits()).toMatchObject([{ companion: 'B' }]);
  }
});

test('fault case 13: a record stamped in 2030 blocks no later change', async () => {
  const { visit, deviceA, deviceB } = await createDevicePair();
  const nowMs = Date.now();
  jest.setSystemTime(Date.parse('2030-01-01'));
  await deviceA.saveVisit({ ...visit, companion: 'A' });
  jest.setSystemTime(nowMs);
  for (const device of [deviceA, deviceB]) await device.runSync();
  await deviceB.saveVisit({ ...visit, companion: 'edited' });
  await deviceB.saveVisit({ companion: 'added', createdAt: 2 });
  for (const device of [deviceB, deviceA]) await device.runSync();
  expect(deviceA.listVisits()).toMatchObject([{ companion: 'edited' }, { companion: 'added' }]);
});

test('fault case 14: two onboarded devices share one season and are offered a profile merge', async () => {
  const account = createMemoryAccount();
  const devices = [await createTestDevice(), await createTestDevice()];
  for (const [index, device] of devices.entries()) {
    const profile = { ...anna, id: `anna-${index}` };
    const season = createSeason(getPassYearRange('2027-01-07'), []);
    await device.store.dispatch(
      commitChanges([createSaveChange(profile), createDefaultChange(season)]),
    );
    await device.saveVisit({ attendees: [createAttendee(profile, 1000)] });
    await device.signIn(account);
    await device.runSync();
  }
  for (const device of devices) {
    await device.runSync();
    expect(selectSeasons(device.getState())).toHaveLength(1);
    expect(device.getState().records.tables.destination).toEqual({});
    expect(device.listVisits()).toHaveLength(2);
    expect(selectMergeOffer(device.getState())).toBeDefined();
  }
});

test('fault case 15: a failed read opens no store, and the retry pushes nothing', async () => {
  const account = createMemoryAccount();
  const device = await createSyncedDevice(account, { scenario: 'single', visitCount: 40 });
  const expectedValues = new Map(device.storedValues);
  const multiGet = () => Promise.reject(new Error('read failed'));
  const storage = { ...createFakeStorage(device.storedValues), multiGet };
  await expect(createTestStore({ services: { storage } })).rejects.toThrow('read failed');
  expect(device.storedValues).toEqual(expectedValues);

  await device.restartProcess();
  const callServer = createCallSpy(account.callServer);
  await device.runSync(callServer);
  expect(callServer.mock.calls).toEqual([['syncPull', expect.anything()]]);
  expect(device.listVisits()).toHaveLength(40);
});

test('an unreadable page causes one pull from cursor 0, which restores its records', async () => {
  const account = createMemoryAccount();
  const device = await createSyncedDevice(account, { scenario: 'single', visitCount: 40 });
  const expectedRecords = device.getRecords();
  device.storedValues.set(
    [...device.storedValues.keys()].find((key) => key.includes('/page/1/'))!,
    '{',
  );
  const callServer = createCallSpy(account.callServer);
  for (let runIndex = 0; runIndex < 2; runIndex++) {
    await device.restartProcess();
    await device.runSync(callServer);
  }
  expect(callServer.mock.calls.map(([, { cursor }]) => cursor)).toEqual([0, 43]);
  expect(device.getRecords()).toEqual(expectedRecords);
});

test('an edit during a push stays queued and is pushed by the same run', async () => {
  const { account, visit, deviceA } = await createDevicePair();
  await deviceA.saveVisit({ ...visit, companion: 'first' });
  const deliverResponse = await startDelayedSync(deviceA, account.callServer);
  await deviceA.saveVisit({ ...visit, companion: 'second' });
  await deliverResponse();
  expect(await listServerRecords(account)).toContainEqual(
    expect.objectContaining({ companion: 'second' }),
  );
});

test('1,200 records take three pushes and three pulls', async () => {
  const { uid, callServer: callMemoryServer } = createMemoryAccount();
  const callServer = createCallSpy(callMemoryServer);
  const deviceA = await createSyncedDevice(
    { uid, callServer },
    { scenario: 'single', visitCount: 1197 },
  );
  const deviceB = await createSyncedDevice({ uid, callServer });
  expect(callServer).toHaveBeenCalledTimes(6);
  expect(deviceB.getRecords()).toEqual(deviceA.getRecords());
});

test('a rejected record is reported, stays queued and blocks no other record', async () => {
  const { deviceA, deviceB } = await createDevicePair();
  const record = createVisit({ companion: 'x'.repeat(3000) });
  await deviceA.store.dispatch(writeEntries(() => [{ record, isPending: true }]));
  await deviceA.saveVisit();
  expect(await deviceA.runSync()).toBe(true);
  expect(deviceA.getState().sync.recordRejections).toEqual(['invalidRecord']);
  expect(deviceA.getState().records.pendingCount).toBe(1);
  await deviceB.runSync();
  expect(deviceB.listVisits()).toHaveLength(2);
});

test('invalidCursor pushes every record again', async () => {
  const { deviceA } = await createDevicePair();
  const emptyAccount = createMemoryAccount();
  expect(await deviceA.runSync(emptyAccount.callServer)).toBe(true);
  expect(indexRecords(await listServerRecords(emptyAccount))).toEqual(deviceA.getRecords());
});

test.each([
  ['timeout', 'timeout'],
  ['unauthenticated', 'unreachable'],
  ['appOutdated', 'appOutdated'],
  ['contention', 'serverError'],
] as const)('reason %s keeps user, queue and cursor, and reports %s', async (reason, failure) => {
  const { deviceA } = await createDevicePair();
  await deviceA.saveVisit();
  const expectedAccountState = selectAccountState(deviceA.getState());
  await deviceA.runSync(createFailingCaller(reason));
  expect(selectAccountState(deviceA.getState())).toEqual(expectedAccountState);
  expect(deviceA.getState().records.pendingCount).toBe(1);
  expect(deviceA.getState().sync.tasks.records).toMatchObject({ failure, failureCount: 1 });
});

test('getRetryDelayMs doubles from 2 s and stays at 5 min', () => {
  expect([1, 2, 3, 9, 5000].map(getRetryDelayMs)).toEqual([2000, 4000, 8000, 300_000, 300_000]);
});
