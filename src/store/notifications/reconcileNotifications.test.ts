import { createFakeNotificationService } from '../../../dev/fakes/createFakeNotificationService';
import type { Permission } from '../../../dev/fakes/permissions';
import { createTestStore } from '../../../test/helpers/createTestStore';
import { createTrip } from '../../../test/helpers/createTrip';
import { deleteLocalData } from '../account/sessionThunks';
import { selectSettings, updateSettings } from '../device/settings';
import { updateProState } from '../pro/proState';
import { writeEntries } from '../records/recordThunks';
import { updateTrip } from '../trips/tripThunks';
import { reconcileNotifications } from './reconcileNotifications';

const reconciliation = reconcileNotifications({
  channelNames: { reminders: 'Reminders', tips: 'Tips' },
  getReminderText: () => ({ title: 'Reminder', body: 'Body' }),
  getTipText: (date) => ({ title: 'Tip', body: date }),
});

async function createStoreWithReminder() {
  const deniedPermissions = new Set<Permission>();
  const notifications = createFakeNotificationService(deniedPermissions);
  const { store } = await createTestStore({ scenario: 'family', services: { notifications } });
  await store.dispatch(updateSettings({ notifications: true, isDailyTipEnabled: false }));
  await store.dispatch(writeEntries(() => [{ record: createTrip(), isPending: false }]));
  await store.dispatch(reconciliation);
  expect([...notifications.scheduledById.keys()]).toEqual(['trip-trip-1']);
  return { store, notifications, deniedPermissions };
}

test.each([
  ['the setting is off', updateSettings({ notifications: false })],
  ['Pro is lost', updateProState({ isGrantedByStore: false })],
  ['the trip is cancelled', updateTrip('trip-1', { status: 'cancelled' })],
])('nothing stays scheduled once %s', async (_condition, thunk) => {
  const { store, notifications } = await createStoreWithReminder();
  await store.dispatch<Promise<unknown>>(thunk);
  await store.dispatch(reconciliation);
  expect(notifications.scheduledById.size).toBe(0);
});

test.each([true, false])(
  'deleting all data cancels every notification and retains isDailyTipEnabled: %s',
  async (isDailyTipEnabled) => {
    const { store, notifications } = await createStoreWithReminder();
    await store.dispatch(updateSettings({ isDailyTipEnabled }));
    await store.dispatch(reconciliation);
    await store.dispatch(deleteLocalData());
    await store.dispatch(reconciliation);
    expect(notifications.scheduledById.size).toBe(0);
    expect(selectSettings(store.getState())).toMatchObject({ isDailyTipEnabled });
  },
);

test('nothing stays scheduled once permission is revoked', async () => {
  const { store, notifications, deniedPermissions } = await createStoreWithReminder();
  deniedPermissions.add('notifications');
  await store.dispatch(reconciliation);
  expect(notifications.scheduledById.size).toBe(0);
});

test('concurrent runs schedule each missing notification once and leave the rest', async () => {
  const { store, notifications } = await createStoreWithReminder();
  const scheduleSpy = jest.spyOn(notifications, 'scheduleNotification');
  await store.dispatch(updateSettings({ isDailyTipEnabled: true }));
  await Promise.all([store.dispatch(reconciliation), store.dispatch(reconciliation)]);
  expect(scheduleSpy).toHaveBeenCalledTimes(30);
  expect(notifications.scheduledById.size).toBe(31);
});
