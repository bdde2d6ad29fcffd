import { createTestStore } from '../../../test/helpers/createTestStore';
import { updateAccountState } from '../account/accountState';
import { todayChanged } from '../runtimeSlice';
import { selectBackupStatus, selectIsBackupHintDue, updateBackupStatus } from './backupStatus';
import { exportBackup } from './exportThunks';

test.each([
  [19, false],
  [20, true],
])('with %i visits and no backup, the hint is due: %s', async (visitCount, isDue) => {
  const { store } = await createTestStore({ scenario: 'single', visitCount });
  expect(selectIsBackupHintDue(store.getState())).toBe(isDue);
});

test('a backup suppresses the hint for 60 days', async () => {
  const { store } = await createTestStore({
    scenario: 'single',
    visitCount: 20,
    now: '2027-01-07T12:00:00',
  });
  await store.dispatch(exportBackup());
  store.dispatch(todayChanged('2027-03-08'));
  expect(selectIsBackupHintDue(store.getState())).toBe(false);
  store.dispatch(todayChanged('2027-03-09'));
  expect(selectIsBackupHintDue(store.getState())).toBe(true);
});

test.each([
  ['dismissing', updateBackupStatus({ isHintDismissed: true })],
  ['signing in', updateAccountState({ user: { uid: 'uid', email: 'anna@example.at' } })],
])('%s suppresses the hint', async (_description, thunk) => {
  const { store } = await createTestStore({ scenario: 'single', visitCount: 20 });
  await store.dispatch(thunk);
  expect(selectIsBackupHintDue(store.getState())).toBe(false);
});

test('a failed export does not count as a backup', async () => {
  const fileSharing = { shareFile: () => Promise.reject(new Error('disk full')) };
  const { store } = await createTestStore({ scenario: 'single', services: { fileSharing } });
  await expect(store.dispatch(exportBackup())).rejects.toThrow('disk full');
  expect(selectBackupStatus(store.getState()).lastBackupDate).toBeNull();
});
