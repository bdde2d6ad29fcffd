import { pinClock } from '../../../test/helpers/clock';
import { createTestStore } from '../../../test/helpers/createTestStore';
import {
  createInput,
  createVisitTestStore,
  listAmounts,
} from '../../../test/helpers/createVisitTestStore';
import { anna, ben, createAttendee, createVisit } from '../../../test/helpers/recordFactories';
import {
  confirmOverLimitAmounts,
  listFareRestorations,
  resetOverLimitAmounts,
  selectOverLimitAmounts,
} from './overLimitEntries';
import { selectVisitFlags } from './visitSelectors';
import { deleteVisit } from './visitThunks';

const sharedAttendees = [createInput(anna), createInput(ben)];
const syncedVisit = createVisit({
  destinationId: 'audioversum',
  createdAt: Date.parse('2027-01-08'),
  attendees: [createAttendee(anna, 1400), createAttendee(ben, 1400)],
});

/** Anna has used her three entries at the Audioversum. */
async function createStoreAtLimit() {
  const context = await createVisitTestStore();
  const visits = [];
  for (const date of ['2027-01-01', '2027-01-02', '2027-01-03'])
    visits.push(await context.addVisit('audioversum', { date, attendees: [createInput(anna)] }));
  return { ...context, visits };
}

test('the limit counts per profile and in creation order, even with a slow clock', async () => {
  const { store, addVisit, editVisit, visits } = await createStoreAtLimit();
  pinClock('2027-01-07T09:00:00+01:00');
  const visit = await addVisit('audioversum', { date: '2026-12-01', attendees: sharedAttendees });

  expect(listAmounts(visit)).toEqual([0, 1400]);
  expect(selectVisitFlags(store.getState(), visit).isOverLimit).toBe(true);
  expect(selectVisitFlags(store.getState(), visit, ben.id).isOverLimit).toBe(false);
  const attendees = [createInput(anna, { ticketType: 'child' })];
  expect(listAmounts(await editVisit(visits[2]!, { attendees }))).toEqual([900]);
});

test('an over-limit amount typed in the form is not reported', async () => {
  const { store, addVisit } = await createStoreAtLimit();
  const visit = await addVisit('audioversum', {
    attendees: [createInput(anna, { amountText: '5' })],
  });
  expect(listAmounts(visit)).toEqual([500]);
  expect(selectOverLimitAmounts(store.getState())).toEqual([]);
});

test('resetOverLimitAmounts sets only the over-limit attendee of a synced visit to 0', async () => {
  const { store, receiveRecords, getVisit } = await createStoreAtLimit();
  await receiveRecords(syncedVisit);
  expect(selectOverLimitAmounts(store.getState())).toEqual([
    { visit: syncedVisit, attendees: [createAttendee(anna, 1400)] },
  ]);
  await store.dispatch(resetOverLimitAmounts());
  expect(listAmounts(getVisit(syncedVisit.id))).toEqual([0, 1400]);
  expect(selectOverLimitAmounts(store.getState())).toEqual([]);
});

test('a confirmed over-limit amount is not reported after a restart', async () => {
  const { store, services, receiveRecords } = await createStoreAtLimit();
  await receiveRecords(syncedVisit);
  await store.dispatch(confirmOverLimitAmounts([{ visitId: syncedVisit.id, profileId: anna.id }]));
  const { store: restartedStore } = await createTestStore({ services });
  expect(selectOverLimitAmounts(restartedStore.getState())).toEqual([]);
});

test('a deletion frees the fare of the first over-limit entry only', async () => {
  const { store, addVisit, visits } = await createStoreAtLimit();
  const fourthVisit = await addVisit('audioversum', {
    date: '2027-01-04',
    attendees: sharedAttendees,
  });
  await addVisit('audioversum', { date: '2027-01-05' });
  const previousState = store.getState();
  await store.dispatch(deleteVisit(visits[0]!.id));
  expect(listFareRestorations(previousState, store.getState(), visits[0]!)).toMatchObject([
    { addedCents: 1400, visit: { id: fourthVisit.id, attendees: syncedVisit.attendees } },
  ]);
});
