import { createInput, createVisitTestStore } from '../../../test/helpers/createVisitTestStore';
import { anna, ben, createAttendee, createVisit } from '../../../test/helpers/recordFactories';
import { createRepeatDraft } from '../../domain/visits/visitDraft';
import { todayChanged } from '../runtimeSlice';
import type { RootState } from '../storeTypes';
import { selectOrphanedVisitCount, selectRepeatOptions, selectVisitFlags } from './visitSelectors';

const listConflicts = (state: RootState) =>
  selectRepeatOptions(state).map(({ visit, conflict }) => [visit.destinationId, conflict]);

describe('selectRepeatOptions', () => {
  test('lists distinct visits with their conflict, and a repeat keeps their order', async () => {
    const { store, addVisit, saveDraft } = await createVisitTestStore();
    const visit = await addVisit('kuehtai', { date: '2027-01-01' });
    for (const date of ['2027-01-02', '2027-01-03', '2027-01-04'])
      await addVisit('audioversum', { date });
    await addVisit('eislaufplatz-zirl', {
      date: '2027-01-05',
      attendees: [createInput(anna, { amountText: '4' })],
    });
    const blockedOptions = [
      ['eislaufplatz-zirl', 'missingFare'],
      ['audioversum', 'overLimit'],
    ];
    expect(listConflicts(store.getState())).toEqual([...blockedOptions, ['kuehtai', undefined]]);

    await saveDraft(createRepeatDraft('repeat', visit));
    expect(listConflicts(store.getState())).toEqual([...blockedOptions, ['kuehtai', 'duplicate']]);
  });

  test('a winter product needs the form in summer', async () => {
    const { store, addVisit } = await createVisitTestStore({ now: '2027-05-02T10:00:00+02:00' });
    await addVisit('kuehtai', { date: '2027-04-10' });
    expect(listConflicts(store.getState())).toEqual([['kuehtai', 'missingFare']]);
  });

  test('is empty when today is in no season', async () => {
    const { store, addVisit } = await createVisitTestStore();
    await addVisit('kuehtai');
    store.dispatch(todayChanged('2027-10-01'));
    expect(selectRepeatOptions(store.getState())).toEqual([]);
  });
});

test('selectVisitFlags marks synced visits without a season or a live profile', async () => {
  const { store, receiveRecords } = await createVisitTestStore();
  const earlyVisit = createVisit({ date: '2025-01-01' });
  const orphanedVisit = createVisit({ attendees: [createAttendee(ben, 100)] });
  await receiveRecords(earlyVisit, orphanedVisit, {
    kind: 'profile',
    id: ben.id,
    isDeleted: true,
    updatedAt: 2,
  });
  const state = store.getState();
  expect(selectVisitFlags(state, earlyVisit)).toMatchObject({
    isWithoutSeason: true,
    isOrphaned: false,
  });
  expect(selectVisitFlags(state, orphanedVisit)).toMatchObject({
    isWithoutSeason: false,
    isOrphaned: true,
  });
  expect(selectOrphanedVisitCount(state)).toBe(1);
});
