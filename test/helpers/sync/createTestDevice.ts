import { createFakePhotoStorage } from '../../../dev/fakes/createFakePhotoStorage';
import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import { createDeleteChange, createSaveChange } from '../../../src/domain/recordChanges';
import { getRecordKey, type StoredRecord, type Visit } from '../../../src/domain/records';
import type { CallServer } from '../../../src/domain/server/protocol';
import { selectUser } from '../../../src/store/account/accountState';
import { finishPendingCleanup, startSession } from '../../../src/store/account/sessionThunks';
import { commitChanges } from '../../../src/store/records/recordThunks';
import { submitReceipt } from '../../../src/store/sync/entitlement';
import { exchangeRecords } from '../../../src/store/sync/exchangeRecords';
import { runSyncTask } from '../../../src/store/sync/runSyncTask';
import { transferPhotos } from '../../../src/store/sync/transferPhotos';
import { createTestStore, type TestStoreOptions } from '../createTestStore';
import { createVisit } from '../recordFactories';
import type { TestAccount } from './memoryAccount';

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

export function createJpegBytes(photoId: string) {
  return new Uint8Array([0xff, 0xd8, 0xff, ...Buffer.from(photoId)]);
}

export function indexRecords(records: StoredRecord[]) {
  return Object.fromEntries(records.map((record) => [getRecordKey(record), record]));
}

/** The real store and sync code on storage that survives `restartProcess`. */
export async function createTestDevice(options: TestStoreOptions = {}) {
  const storedValues = new Map<string, string>();
  const photoStorage = createFakePhotoStorage();

  async function startProcess(storeOptions: TestStoreOptions) {
    const limit = { remainingWriteCount: Infinity };
    async function runWrite(write: () => unknown) {
      if (limit.remainingWriteCount-- <= 0) throw new Error('the process has been killed');
      await write();
    }
    const services: TestStoreOptions['services'] = {
      storage: {
        ...createFakeStorage(storedValues),
        async multiSet(entries) {
          for (const [key, value] of entries) await runWrite(() => storedValues.set(key, value));
        },
        async multiRemove(keys) {
          for (const key of keys) await runWrite(() => storedValues.delete(key));
        },
      },
      photoStorage: {
        ...photoStorage,
        writePhoto: (photoId, bytes) => runWrite(() => photoStorage.writePhoto(photoId, bytes)),
        removePhoto: (photoId) => runWrite(() => photoStorage.removePhoto(photoId)),
      },
      ...options.services,
    };
    return { limit, ...(await createTestStore({ ...storeOptions, services })) };
  }

  let appProcess = await startProcess(options);
  let currentAccount: TestAccount;

  return {
    storedValues,
    photoStorage,
    get store() {
      return appProcess.store;
    },
    getState: () => appProcess.store.getState(),
    getRecords: () =>
      indexRecords(
        appProcess.store.dispatch((_dispatch, _getState, { repository }) =>
          repository.listRecords(),
        ),
      ),
    listVisits: () => Object.values(appProcess.store.getState().records.visitsByDate).flat(),
    /** Every write of the current process after the next `writeCount` fails. */
    killAfterWrites(writeCount: number) {
      appProcess.limit.remainingWriteCount = writeCount;
    },
    /** Resolves with whether the previous process lost a write. */
    async restartProcess() {
      const wasInterrupted = appProcess.limit.remainingWriteCount < 0;
      appProcess.limit.remainingWriteCount = 0;
      appProcess = await startProcess({});
      await appProcess.store.dispatch(finishPendingCleanup());
      return wasInterrupted;
    },
    async signIn(account: TestAccount) {
      currentAccount = account;
      await appProcess.store.dispatch(
        startSession({ uid: account.uid, email: 'anna@example.com' }),
      );
    },
    /** Resolves with whether every task succeeded. */
    async runSync(callServer: CallServer = currentAccount.callServer) {
      const { dispatch, getState } = appProcess.store;
      const session = { sessionId: selectUser(getState())!.sessionId, callServer };
      return (
        (await dispatch(runSyncTask(session, 'records', exchangeRecords(session)))) &&
        (await dispatch(runSyncTask(session, 'photos', transferPhotos(session)))) &&
        dispatch(runSyncTask(session, 'receipt', submitReceipt(session)))
      );
    },
    async saveVisit(overrides?: Partial<Visit>) {
      const visit = createVisit(overrides);
      if (visit.photoId)
        await photoStorage.writePhoto(visit.photoId, createJpegBytes(visit.photoId));
      await appProcess.store.dispatch(commitChanges([createSaveChange(visit)]));
      return visit;
    },
    deleteVisit: (id: string) =>
      appProcess.store.dispatch(commitChanges([createDeleteChange({ kind: 'visit', id })])),
  };
}

export async function createSyncedDevice(account: TestAccount, options?: TestStoreOptions) {
  const device = await createTestDevice(options);
  await device.signIn(account);
  expect(await device.runSync()).toBe(true);
  return device;
}
