import {
  createInput,
  createVisitTestStore,
  listAmounts,
} from '../../../test/helpers/createVisitTestStore';
import {
  anna,
  ben,
  clara,
  createAttendee,
  createVisit,
} from '../../../test/helpers/recordFactories';
import type { Trip } from '../../domain/records';
import { createDraft } from '../../domain/visits/visitDraft';
import { commitChanges } from '../records/recordThunks';
import { createInitialDraft } from './initialDraft';
import { deleteVisit, mergeVisits, saveVisit } from './visitThunks';

const trip: Trip = {
  kind: 'trip',
  id: 'trip-1',
  destinationId: 'kuehtai',
  date: '2027-01-03',
  profileIds: [ben.id, clara.id],
  status: 'planned',
  reminder: false,
  updatedAt: 1,
};

describe('saveVisit', () => {
  test('refuses a date in no season', async () => {
    const { addVisit } = await createVisitTestStore();
    await expect(addVisit('kuehtai', { date: '2026-09-30' })).rejects.toMatchObject({
      code: 'dateInNoSeason',
    });
  });

  test.each([
    ['eislaufplatz-zirl', true, 450],
    ['eislaufplatz-zirl', false, null],
    ['skilift-kolsassberg', true, 450],
    ['kuehtai', true, 450],
    ['kuehtai', false, 6300],
  ])(
    'at %s with shouldKeepFares %s, the next prefill is %s',
    async (id, shouldKeepFares, expected) => {
      const { addVisit, getQuote } = await createVisitTestStore();
      await addVisit(id, {
        shouldKeepFares,
        attendees: [createInput(anna, { amountText: '4,50' })],
      });
      expect(getQuote(id).attendees).toMatchObject([{ amountCents: expected }]);
    },
  );

  test.each([
    ['the catalog fare', 'kuehtai', null, 6300],
    ['a fare kept earlier', 'kuehtai', '50', 5000],
    ['the absence of a fare', 'eislaufplatz-zirl', null, null],
  ])('undoing a kept fare restores %s', async (_title, id, earlierAmountText, expectedCents) => {
    const { store, addVisit, getQuote } = await createVisitTestStore();
    const createFields = (amountText: string) => ({
      shouldKeepFares: true,
      attendees: [createInput(anna, { amountText })],
    });
    if (earlierAmountText) await addVisit(id, createFields(earlierAmountText));
    const draft = { ...createDraft('a', id), ...createFields('4,50') };
    const undoChanges = await store.dispatch(saveVisit(draft, getQuote(id, draft)));
    await store.dispatch(commitChanges(undoChanges));
    expect(getQuote(id).attendees[0]?.amountCents).toBe(expectedCents);
  });

  test('a fare kept for a senior leaves the adult fallback and earlier visits unchanged', async () => {
    const { addVisit, getQuote, getVisit } = await createVisitTestStore();
    const senior = createInput(anna, { ticketType: 'senior' });
    const earlierVisit = await addVisit('kuehtai', { date: '2027-01-02', attendees: [senior] });
    await addVisit('kuehtai', {
      shouldKeepFares: true,
      attendees: [{ ...senior, amountText: '55' }],
    });
    expect(getQuote('kuehtai', { attendees: [senior, createInput(ben)] }).totalCents).toBe(
      5500 + 6300,
    );
    expect(listAmounts(getVisit(earlierVisit.id))).toEqual([6300]);
  });

  test.each([
    ['2027-01-03', '2027-01-03'],
    ['2027-01-20', '2027-01-07'],
  ])('completes a trip dated %s with a visit on %s', async (date, expectedDate) => {
    const { store, receiveRecords, saveDraft } = await createVisitTestStore();
    await receiveRecords({ ...trip, date });
    const visit = await saveDraft(createInitialDraft(store.getState(), { tripId: trip.id })!);
    expect(visit).toMatchObject({
      date: expectedDate,
      attendees: [createAttendee(ben, 6300), createAttendee(clara, 3450)],
    });
    expect(store.getState().records.tables.trip[trip.id]).toMatchObject({
      status: 'done',
      visitId: visit.id,
    });
  });
});

test('deleteVisit sets the trip of the visit back to planned', async () => {
  const { store, receiveRecords, getVisit } = await createVisitTestStore();
  await receiveRecords(createVisit({ id: 'a' }), { ...trip, status: 'done', visitId: 'a' });
  await store.dispatch(deleteVisit('a'));
  expect(getVisit('a')).toBeUndefined();
  expect(store.getState().records.tables.trip[trip.id]).toEqual({ ...trip, updatedAt: Date.now() });
});

describe('mergeVisits', () => {
  const first = createVisit({
    id: 'a',
    createdAt: 9,
    companion: 'Oma',
    attendees: [createAttendee(anna, 0), createAttendee(ben, 6700)],
  });
  const second = createVisit({
    id: 'b',
    createdAt: 5,
    companion: 'oma, Lisa',
    photoId: 'photo-b',
    attendees: [createAttendee(anna, 6700), createAttendee(clara, 4000)],
  });

  test.each([
    ['a', 'b'],
    ['b', 'a'],
  ])('of %s and %s keeps the lower id with every attendee, companion and photo', async (...ids) => {
    const { store, receiveRecords, getVisit } = await createVisitTestStore();
    await receiveRecords(first, second, { ...trip, status: 'done', visitId: 'b' });
    await store.dispatch(mergeVisits(...ids));

    expect(getVisit('a')).toMatchObject({
      createdAt: 5,
      companion: 'Oma, Lisa',
      photoId: 'photo-b',
      attendees: [
        createAttendee(anna, 6700),
        createAttendee(ben, 6700),
        createAttendee(clara, 4000),
      ],
    });
    expect(
      store.dispatch((_dispatch, _getState, { repository }) => repository.getRecord('visit:b')),
    ).toMatchObject({ isDeleted: true, mergedIntoId: 'a' });
    expect(store.getState().records.tables.trip[trip.id]).toMatchObject({ visitId: 'a' });
  });

  test('keeps the chosen photo, and its undo restores both visits', async () => {
    const { store, receiveRecords, getVisit } = await createVisitTestStore();
    await receiveRecords({ ...first, photoId: 'photo-a' }, second);
    const undoChanges = await store.dispatch(mergeVisits('a', 'b', 'photo-b'));
    expect(getVisit('a').photoId).toBe('photo-b');
    await store.dispatch(commitChanges(undoChanges));
    expect([getVisit('a').photoId, getVisit('b').photoId]).toEqual(['photo-a', 'photo-b']);
  });
});
