import fc from 'fast-check';

import { listReferencedPhotoIds, type StoredRecord } from '../../../src/domain/records';
import type { CallServer } from '../../../src/domain/server/protocol';
import { selectUnsyncedCount } from '../../../src/store/account/accountState';
import { endSession } from '../../../src/store/account/sessionThunks';
import { TEST_NOW } from '../clock';
import {
  createJpegBytes,
  createSyncedDevice,
  indexRecords,
  type TestDevice,
} from './createTestDevice';
import { listServerRecords, type TestAccount } from './memoryAccount';
import { createFailingCaller, startDelayedSync } from './networkFaults';

const DEVICE_COUNT = 3;
const HOUR_MS = 3_600_000;

const stepArbitrary = fc.record({
  action: fc.oneof(
    fc.constantFrom('saveVisit', 'savePhoto', 'deleteVisit'),
    fc.constantFrom(
      'runSync',
      'dropResponse',
      'repeatRequest',
      'delayRequest',
      'delayResponse',
      'deliverRequest',
      'killDuringSync',
      'restartProcess',
      'renewSession',
    ),
  ),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  visitIndex: fc.nat(4),
  writeCount: fc.nat(5),
  clockOffsetMs: fc.constantFrom(-HOUR_MS, 0, 1, HOUR_MS, 30_000 * HOUR_MS),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Resolves with every version whose save was confirmed, after all delayed messages have arrived. */
async function runSteps(account: TestAccount, devices: TestDevice[], steps: Step[]) {
  const confirmedVersions: StoredRecord[] = [];
  const delayedRequests: (() => Promise<unknown>)[] = [];
  const delayedResponses = new Map<TestDevice, () => Promise<unknown>>();
  const rejectWithTimeout = createFailingCaller('timeout');
  const faultyCallers: Record<string, CallServer> = {
    dropResponse: (name, request) => account.callServer(name, request).then(rejectWithTimeout),
    repeatRequest(name, request) {
      delayedRequests.push(() => account.callServer(name, request));
      return account.callServer(name, request);
    },
    delayRequest(name, request) {
      delayedRequests.push(() => account.callServer(name, request));
      return rejectWithTimeout();
    },
  };

  for (const [stepIndex, { action, ...step }] of steps.entries()) {
    const device = devices[step.deviceIndex]!;
    if (action === 'saveVisit' || action === 'savePhoto' || action === 'deleteVisit') {
      const id = `visit-${step.visitIndex}`;
      const previousUpdatedAt = device.getRecords()[`visit:${id}`]?.updatedAt ?? 0;
      const photoId = action === 'savePhoto' ? `photo-${stepIndex}` : undefined;
      jest.setSystemTime(Date.parse(TEST_NOW) + step.clockOffsetMs);
      if (action === 'deleteVisit') await device.deleteVisit(id);
      else await device.saveVisit({ id, photoId, companion: `step ${stepIndex}` });
      const version = device.getRecords()[`visit:${id}`]!;
      expect(version.updatedAt).toBeGreaterThan(previousUpdatedAt);
      confirmedVersions.push(version);
      continue;
    }

    if (action === 'restartProcess') await device.restartProcess();
    if (action === 'renewSession') {
      await device.store.dispatch(endSession());
      await device.signIn(account);
    }
    await delayedResponses.get(device)?.();
    if (action === 'deliverRequest') await delayedRequests.shift()?.();
    if (action === 'delayResponse')
      delayedResponses.set(device, await startDelayedSync(device, account.callServer));
    if (action === 'runSync' || action in faultyCallers)
      await device.runSync(faultyCallers[action]);
    if (action === 'killDuringSync') {
      device.killAfterWrites(step.writeCount);
      await device.runSync();
      await device.restartProcess();
    }
  }
  for (const deliverMessage of [...delayedResponses.values(), ...delayedRequests])
    await deliverMessage();
  return confirmedVersions;
}

/** Three devices end with the server's records and photos, and each record is its newest edit. */
export function createConvergenceProperty(createAccount: () => TestAccount | Promise<TestAccount>) {
  return fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
    async (steps) => {
      const account = await createAccount();
      const devices = [await createSyncedDevice(account, { scenario: 'single' })];
      while (devices.length < DEVICE_COUNT) devices.push(await createSyncedDevice(account));

      const confirmedVersions = await runSteps(account, devices, steps);
      for (const device of [...devices, ...devices]) expect(await device.runSync()).toBe(true);

      const serverRecords = indexRecords(await listServerRecords(account));
      for (const device of devices) {
        await device.restartProcess();
        expect(device.getRecords()).toEqual(serverRecords);
        expect(selectUnsyncedCount(device.getState())).toBe(0);
        for (const photoId of Object.values(serverRecords).flatMap(listReferencedPhotoIds))
          expect(await device.photoStorage.readPhoto(photoId)).toEqual(createJpegBytes(photoId));
      }
      for (const { id, updatedAt } of confirmedVersions) {
        const finalVersion = serverRecords[`visit:${id}`];
        expect(finalVersion?.updatedAt).toBeGreaterThanOrEqual(updatedAt);
        expect(confirmedVersions).toContainEqual(finalVersion);
      }
    },
  );
}
