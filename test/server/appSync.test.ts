import fc from 'fast-check';

import { createDeviceBillingService } from '../../src/services/billing/createDeviceBillingService';
import { createUserCaller } from '../../src/services/firebase/createUserCaller';
import { selectIsSignedIn } from '../../src/store/account/accountState';
import { signIn } from '../../src/store/account/accountThunks';
import { endSession } from '../../src/store/account/sessionThunks';
import { selectProUnlocked } from '../../src/store/pro/proState';
import { purchasePro, restorePro } from '../../src/store/pro/proThunks';
import { createConvergenceProperty } from '../helpers/sync/convergenceProperty';
import { createSyncedDevice } from '../helpers/sync/createTestDevice';
import { listServerRecords } from '../helpers/sync/memoryAccount';
import { createSignedInClient, createSignedOutClient } from './support/clients';

async function createEmulatorAccount() {
  const client = await createSignedInClient();
  return { ...client, callServer: createUserCaller(() => client, client.uid) };
}

test('three devices converge on the emulators', () =>
  fc.assert(createConvergenceProperty(createEmulatorAccount), { numRuns: 4, endOnFailure: true }));

test('a purchase follows the account through sync and the production restore, until sign-out', async () => {
  const account = await createEmulatorAccount();
  const connectFirebase = () => account;
  const billing = createDeviceBillingService(connectFirebase);
  const newDevice = await createSyncedDevice(account, { services: { connectFirebase, billing } });
  expect(await newDevice.store.dispatch(restorePro())).toBe(false);

  const purchasingDevice = await createSyncedDevice(account);
  await purchasingDevice.store.dispatch(purchasePro());
  await purchasingDevice.runSync();
  expect(await newDevice.store.dispatch(restorePro())).toBe(true);
  expect(selectProUnlocked((await createSyncedDevice(account)).getState())).toBe(true);

  await newDevice.store.dispatch(endSession());
  expect(selectProUnlocked(newDevice.getState())).toBe(false);
  await expect(billing.restore()).rejects.toMatchObject({ code: 'storeUnavailable' });

  const otherAccount = await createEmulatorAccount();
  await purchasingDevice.store.dispatch(endSession());
  await purchasingDevice.signIn(otherAccount);
  expect(await purchasingDevice.runSync()).toBe(true);
  expect(selectProUnlocked(purchasingDevice.getState())).toBe(true);
  expect(selectProUnlocked((await createSyncedDevice(otherAccount)).getState())).toBe(false);
});

test.each([
  ['keep', 3],
  ['remove', 0],
  [null, 0],
] as const)(
  'fault case 16: choice %s transfers %i records to the next account',
  async (choice, expectedCount) => {
    const connection = createSignedOutClient();
    const connectFirebase = () => connection;
    const [accountA, accountB] = [await createEmulatorAccount(), await createEmulatorAccount()];
    const device = await createSyncedDevice(accountA, {
      scenario: 'single',
      services: { connectFirebase },
    });
    await device.store.dispatch(endSession());

    await device.store.dispatch(
      signIn(connection, {
        mode: 'signIn',
        credentials: accountB,
        requestDataChoice: async () => choice,
      }),
    );
    expect(selectIsSignedIn(device.getState())).toBe(choice !== null);
    expect(connection.auth.currentUser?.uid).toBe(choice ? accountB.uid : undefined);
    if (choice) await device.runSync(createUserCaller(connectFirebase, accountB.uid));
    expect(await listServerRecords(accountB)).toHaveLength(expectedCount);
    await expect(
      createUserCaller(connectFirebase, accountA.uid)('getEntitlement', {}),
    ).rejects.toMatchObject({ reason: 'tokenRevoked' });
  },
);
