import {
  createFakeBillingService,
  type FakeBillingState,
} from '../../../dev/fakes/createFakeBillingService';
import { createTestStore } from '../../../test/helpers/createTestStore';
import { endSession, startSession } from '../account/sessionThunks';
import { selectProState, selectProUnlocked, updateProState } from './proState';
import { purchasePro, restorePro } from './proThunks';

async function createBillingStore(scenario: 'single' | 'family') {
  const billingState: FakeBillingState = { outcome: 'success', receipt: null };
  const services = { billing: createFakeBillingService(billingState) };
  return { billingState, ...(await createTestStore({ scenario, services })) };
}

test('purchasePro stores the grant and its receipt across a restart', async () => {
  const { store, services, billingState } = await createBillingStore('single');
  await store.dispatch(purchasePro());
  const { store: restartedStore } = await createTestStore({ services });
  expect(selectProState(restartedStore.getState())).toMatchObject({
    isGrantedByStore: true,
    receipt: billingState.receipt,
  });
});

test.each(['failed', 'cancelled', 'storeUnavailable'] as const)(
  'a restore with outcome %s keeps Pro',
  async (outcome) => {
    const { store, billingState } = await createBillingStore('family');
    Object.assign(billingState, { outcome, receipt: null });
    await expect(store.dispatch(restorePro())).rejects.toMatchObject({ code: outcome });
    expect(selectProUnlocked(store.getState())).toBe(true);
  },
);

test('a restore that finds no purchase removes Pro and no record', async () => {
  const { store, billingState } = await createBillingStore('family');
  const expectedRecords = store.getState().records;
  billingState.receipt = null;
  expect(await store.dispatch(restorePro())).toBe(false);
  expect(selectProState(store.getState()).receipt).toBeNull();
  expect(store.getState().records).toBe(expectedRecords);
});

test('a restore that finds no purchase in the store keeps the grant of the account', async () => {
  const { store } = await createBillingStore('single');
  await store.dispatch(updateProState({ isGrantedByAccount: true }));
  expect(await store.dispatch(restorePro())).toBe(true);
});

test('a restore from the account records the account as the source', async () => {
  const { store, services } = await createBillingStore('single');
  services.billing.restore = async () => ({ proUnlocked: true, price: null, source: 'account' });
  await store.dispatch(restorePro());
  expect(selectProState(store.getState())).toMatchObject({
    isGrantedByStore: false,
    isGrantedByAccount: true,
  });
});

test('a restore from the account that is answered after sign-out grants nothing', async () => {
  const { store, services } = await createBillingStore('single');
  await store.dispatch(startSession({ uid: 'anna', email: 'anna@example.com' }));
  services.billing.restore = async () => {
    await store.dispatch(endSession());
    return { proUnlocked: true, price: null, source: 'account' };
  };
  await expect(store.dispatch(restorePro())).rejects.toMatchObject({ code: 'failed' });
  expect(selectProUnlocked(store.getState())).toBe(false);
});
