import {
  createSyncedDevice,
  createTestDevice,
  indexRecords,
  type TestDevice,
} from '../../../test/helpers/sync/createTestDevice';
import { createMemoryAccount, listServerRecords } from '../../../test/helpers/sync/memoryAccount';
import { createFailingCaller, startDelayedSync } from '../../../test/helpers/sync/networkFaults';
import { createDefaultChange, createDeleteChange } from '../../domain/recordChanges';
import { createSeason, getPassYearRange } from '../../domain/seasons';
import { defineDeviceValue } from '../device/defineDeviceValue';
import { selectSettings, updateSettings } from '../device/settings';
import { selectProUnlocked } from '../pro/proState';
import { commitChanges } from '../records/recordThunks';
import { selectAccountState, selectIsSignedIn } from './accountState';
import { deleteAccount } from './accountThunks';
import { deleteLocalData, endSession, hasForeignRecords } from './sessionThunks';

const draft = defineDeviceValue('draft', { note: '' });

/** `device` has received two pages of records, a photo and Pro from `account`. */
async function createHousehold() {
  const account = createMemoryAccount();
  const purchasingDevice = await createSyncedDevice(account, {
    scenario: 'family',
    visitCount: 10,
  });
  await purchasingDevice.saveVisit({ photoId: 'photo', companion: 'private' });
  await purchasingDevice.runSync();
  const device = await createSyncedDevice(account);
  await device.store.dispatch(draft.updateValue({ note: 'private' }));
  return { account, purchasingDevice, device };
}

/** Kills `operation` at each of its writes in turn, restarts, and calls `verifyState`. */
async function interruptEachWrite(
  operation: (device: TestDevice) => Promise<unknown>,
  verifyState: (household: Awaited<ReturnType<typeof createHousehold>>) => Promise<void>,
) {
  let writeCount = 0;
  for (let wasInterrupted = true; wasInterrupted; writeCount++) {
    const household = await createHousehold();
    household.device.killAfterWrites(writeCount);
    await Promise.allSettled([operation(household.device)]);
    wasInterrupted = await household.device.restartProcess();
    await verifyState(household);
  }
  expect(writeCount).toBeGreaterThan(3);
}

test('deleteLocalData, killed at any write, removes all or nothing and loses no cloud data', () =>
  interruptEachWrite(
    (device) => device.store.dispatch(deleteLocalData()),
    async ({ account, device, purchasingDevice }) => {
      const hasRecords = device.listVisits().length > 0;
      expect(await device.photoStorage.listPhotoIds()).toEqual(hasRecords ? ['photo'] : []);
      expect(draft.selectValue(device.getState()).note).toBe(hasRecords ? 'private' : '');
      expect([...device.storedValues.values()].join().includes('private')).toBe(hasRecords);
      expect(selectProUnlocked(device.getState())).toBe(selectIsSignedIn(device.getState()));

      await device.signIn(account);
      await device.runSync();
      expect(device.getRecords()).toEqual(purchasingDevice.getRecords());
      expect(await device.photoStorage.listPhotoIds()).toEqual(['photo']);
    },
  ));

test('an account switch, killed at any write, transfers all records or asks again', async () => {
  const uid = 'other-uid';
  await interruptEachWrite(
    async (device) => {
      await device.store.dispatch(endSession());
      await device.signIn({ ...createMemoryAccount(), uid });
    },
    async ({ device, purchasingDevice }) => {
      const otherAccount = { ...createMemoryAccount(), uid };
      const isSignedIn = selectIsSignedIn(device.getState());
      if (selectAccountState(device.getState()).user?.uid !== uid) {
        if (isSignedIn) await device.store.dispatch(endSession());
        expect(device.store.dispatch(hasForeignRecords(uid))).toBe(true);
        await device.signIn(otherAccount);
      }
      await device.runSync(otherAccount.callServer);
      const newDevice = await createSyncedDevice(otherAccount);
      expect(newDevice.getRecords()).toEqual(purchasingDevice.getRecords());
      expect(await newDevice.photoStorage.listPhotoIds()).toEqual(['photo']);
      expect(selectProUnlocked(device.getState())).toBe(false);
    },
  );
});

test('fault case 16: a late response and the queue of one account do not reach the next', async () => {
  const { account, device, purchasingDevice } = await createHousehold();
  await purchasingDevice.saveVisit();
  await purchasingDevice.runSync();
  const deliverResponse = await startDelayedSync(device, account.callServer);
  await device.saveVisit();
  await device.store.dispatch(endSession());

  const otherAccount = createMemoryAccount();
  expect(device.store.dispatch(hasForeignRecords(account.uid))).toBe(false);
  expect(device.store.dispatch(hasForeignRecords(otherAccount.uid))).toBe(true);
  await device.store.dispatch(deleteLocalData());
  await device.signIn(otherAccount);
  expect(await deliverResponse()).toBe(false);
  expect(selectAccountState(device.getState()).cursor).toBe(0);
  expect(selectProUnlocked(device.getState())).toBe(false);
  await device.runSync();
  expect(device.getRecords()).toEqual({});
  expect(await listServerRecords(otherAccount)).toEqual([]);
});

test.each(['another account', 'no account'])(
  'tombstones from %s delete no record of the account, and reach it for unused ids',
  async (origin) => {
    const season = createSeason(getPassYearRange('2027-01-07'), []);
    const account = createMemoryAccount();
    const accountDevice = await createSyncedDevice(account);
    await accountDevice.store.dispatch(commitChanges([createDefaultChange(season)]));
    await accountDevice.runSync();
    const expectedRecords = {
      ...accountDevice.getRecords(),
      'trip:deleted': expect.objectContaining({ isDeleted: true }),
    };

    const device = await createTestDevice();
    await device.store.dispatch(
      commitChanges([
        createDeleteChange(season),
        createDeleteChange({ kind: 'trip', id: 'deleted' }),
      ]),
    );
    if (origin === 'another account') {
      await device.signIn(createMemoryAccount());
      await device.runSync();
      await device.store.dispatch(endSession());
    }
    await device.signIn(account);
    for (const syncingDevice of [device, accountDevice]) {
      await syncingDevice.runSync();
      expect(syncingDevice.getRecords()).toEqual(expectedRecords);
    }
  },
);

test('edits made while signed out reach the same account at the next sign-in', async () => {
  const { account, device } = await createHousehold();
  await device.store.dispatch(endSession());
  await device.deleteVisit(device.listVisits()[0]!.id);
  await device.saveVisit();
  const expectedRecords = device.getRecords();
  await device.signIn(account);
  expect(device.getState().records.pendingCount).toBe(2);
  await device.runSync();
  expect(indexRecords(await listServerRecords(account))).toEqual(expectedRecords);
});

test('synced records count as foreign when the account value is unreadable', async () => {
  const { device } = await createHousehold();
  device.storedValues.set('gipfelplus/device/account', '{');
  await device.restartProcess();
  expect(device.store.dispatch(hasForeignRecords('other-uid'))).toBe(true);
  expect(selectProUnlocked(device.getState())).toBe(false);
});

test('deleteLocalData keeps settings and the store purchase, and does not load Firebase', async () => {
  const connectFirebase = jest.fn();
  const device = await createTestDevice({ scenario: 'family', services: { connectFirebase } });
  await device.store.dispatch(updateSettings({ language: 'en' }));
  await device.store.dispatch(deleteLocalData());
  await device.restartProcess();
  expect(device.getRecords()).toEqual({});
  expect(selectSettings(device.getState()).language).toBe('en');
  expect(selectProUnlocked(device.getState())).toBe(true);
  expect(connectFirebase).not.toHaveBeenCalled();
});

test.each(['accountDeleted', 'tokenRevoked'] as const)(
  '%s signs out and keeps the records',
  async (reason) => {
    const { device, purchasingDevice } = await createHousehold();
    await device.runSync(createFailingCaller(reason));
    expect(selectAccountState(device.getState())).toMatchObject({
      user: null,
      signOutReason: reason,
    });
    expect(device.getRecords()).toEqual(purchasingDevice.getRecords());
  },
);

test('deleteAccount treats accountDeleted after a timeout as success, and unreachable as failure', async () => {
  const { store } = await createTestDevice();
  const callServer = jest
    .fn(createFailingCaller('unreachable'))
    .mockImplementationOnce(createFailingCaller('timeout'))
    .mockImplementationOnce(createFailingCaller('accountDeleted'));
  const requestDeletion = () => store.dispatch(deleteAccount({ sessionId: 'session', callServer }));
  await expect(requestDeletion()).resolves.toBeUndefined();
  await expect(requestDeletion()).rejects.toMatchObject({ reason: 'unreachable' });
});
