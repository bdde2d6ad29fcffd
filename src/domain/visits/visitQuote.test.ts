import { createScenarioSeason } from '../../../dev/scenarios/household';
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
import { updateProState } from '../../store/pro/proState';
import { getSeasonScopedId } from '../recordIds';
import type { VisitQuote } from './visitQuote';
import { findMissingInput } from './visitRecords';

const SUMMER_NOW = '2027-07-10T10:00:00+02:00';
const listQuotedAmounts = (quote: VisitQuote) =>
  quote.attendees.map(({ amountCents }) => amountCents);
const listNames = (quote: VisitQuote) => quote.attendees.map(({ profile }) => profile.name);

describe('prefill', () => {
  test.each([
    ['kuehtai', '2027-01-07', [6300, 6300, 3450, 3450]],
    ['kuehtai', '2027-07-01', [2800, 2800, 1400, 1400]],
    ['audioversum', '2027-01-07', [1400, 1400, 900, 900]],
    ['freibad-tivoli', '2027-01-07', [null, null, null, null]],
  ])('the first visit to %s on %s prices every pass holder at %j', async (id, date, expected) => {
    const { getQuote } = await createVisitTestStore({ now: SUMMER_NOW });
    expect(listQuotedAmounts(getQuote(id, { date }))).toEqual(expected);
  });

  test('uses the previous visit in the same period, otherwise the attendees of the latest visit', async () => {
    const { addVisit, getQuote } = await createVisitTestStore({ now: SUMMER_NOW });
    await addVisit('kuehtai', {
      date: '2027-01-02',
      productKey: 'half_day.winter',
      attendees: [createInput(anna), createInput(clara)],
    });
    await addVisit('audioversum', { date: '2027-06-01', attendees: [createInput(ben)] });

    const winterQuote = getQuote('kuehtai', { date: '2027-02-01' });
    expect(listNames(winterQuote)).toEqual(['Anna', 'Clara']);
    expect(listQuotedAmounts(winterQuote)).toEqual([5350, 2950]);
    expect(listNames(getQuote('kuehtai'))).toEqual(['Ben']);
    expect(getQuote('kuehtai').productKey).toBe('round_trip.summer');
  });

  test('replaces a chosen summer product when the date is in winter', async () => {
    const { getQuote } = await createVisitTestStore();
    expect(getQuote('kuehtai', { productKey: 'ascent.summer' }).productKey).toBe(
      'day_ticket.winter',
    );
  });

  test('a senior without a senior fare gets the adult fare', async () => {
    const { getQuote } = await createVisitTestStore();
    const quote = getQuote('kuehtai', { attendees: [createInput(anna, { ticketType: 'senior' })] });
    expect(quote.attendees).toMatchObject([
      { ticketType: 'senior', amountCents: 6300, fare: { ticketType: 'adult' } },
    ]);
  });

  test('a profile without a pass is not preselected and saves 0', async () => {
    const { getQuote, receiveRecords } = await createVisitTestStore();
    const id = getSeasonScopedId('season-2026', ben.id);
    await receiveRecords({ kind: 'seasonPass', id, isDeleted: true, updatedAt: 2 });
    expect(listNames(getQuote('kuehtai'))).toEqual(['Anna', 'Clara', 'David']);
    expect(getQuote('kuehtai', { attendees: [createInput(ben)] }).attendees).toMatchObject([
      { amountCents: 0, exclusion: 'noPass' },
    ]);
  });

  test('without Pro, a new visit has the selectable profile and an edited one keeps all', async () => {
    const { store, addVisit, editVisit, getQuote } = await createVisitTestStore();
    const visit = await addVisit('kuehtai');
    await store.dispatch(updateProState({ isGrantedByStore: false }));
    expect(listNames(getQuote('kuehtai'))).toEqual(['Anna']);
    expect((await editVisit(visit, { companion: 'Oma' })).attendees).toEqual(visit.attendees);
  });
});

describe('typed amounts', () => {
  test('without a fare, an amount also applies to the following attendee of that ticket type', async () => {
    const { getQuote } = await createVisitTestStore();
    const attendees = [
      createInput(anna, { amountText: '4,5' }),
      createInput(ben),
      createInput(clara),
    ];
    const quote = getQuote('eislaufplatz-zirl', { attendees });
    expect(listQuotedAmounts(quote)).toEqual([450, 450, null]);
    expect(findMissingInput(quote)).toBe('amount');
    expect(listQuotedAmounts(getQuote('kuehtai', { attendees }))).toEqual([450, 6300, 3450]);
  });

  test.each([
    ['', 'empty'],
    ['abc', 'malformed'],
    ['-1', 'negative'],
    ['100000', 'tooLarge'],
  ])('%j yields the error %s instead of the fare', async (amountText, errorCode) => {
    const { getQuote } = await createVisitTestStore();
    const quote = getQuote('kuehtai', { attendees: [createInput(anna, { amountText })] });
    expect(quote.attendees).toMatchObject([{ amountCents: null, errorCode }]);
  });
});

describe('editing', () => {
  const visit = createVisit({
    destinationId: 'kuehtai',
    productKey: 'day_ticket.winter',
    attendees: [createAttendee(anna, 1111), createAttendee(clara, 222)],
  });

  test.each([
    ['the companion', { companion: 'Oma' }, [1111, 222]],
    ['the date within the period', { date: '2027-03-01' }, [1111, 222]],
    ['the attendees', { attendees: [createInput(anna), createInput(ben)] }, [1111, 6300]],
    [
      'one ticket type',
      { attendees: [createInput(anna), createInput(clara, { ticketType: 'youth' })] },
      [1111, 5050],
    ],
    ['the product', { productKey: 'half_day.winter' }, [5350, 2950]],
    ['the period', { date: '2027-07-01' }, [2800, 1400]],
    ['the season', { date: '2026-01-05' }, [6300, 3450]],
    ['the destination', { destinationId: 'muttereralm' }, [5700, 3800]],
  ])('changing %s reprices only what depends on it', async (_name, fields, expectedAmounts) => {
    const { receiveRecords, editVisit } = await createVisitTestStore({ now: SUMMER_NOW });
    await receiveRecords(visit, createScenarioSeason('2026-01-05'));
    const editedVisit = await editVisit(visit, fields);
    expect(listAmounts(editedVisit)).toEqual(expectedAmounts);
    expect(editedVisit.createdAt).toBe(visit.createdAt);
  });

  test('saving an imported visit without a product changes only updatedAt', async () => {
    const { receiveRecords, editVisit } = await createVisitTestStore();
    const importedVisit = createVisit({ attendees: [createAttendee(anna, 1234)] });
    await receiveRecords(importedVisit);
    expect(await editVisit(importedVisit, {})).toEqual({ ...importedVisit, updatedAt: Date.now() });
  });
});

test('a duplicate needs the same profile, date and destination or dailyLimitGroup', async () => {
  const { addVisit, getQuote } = await createVisitTestStore();
  const visit = await addVisit('hallenbad-amraser-strasse', { attendees: [createInput(anna)] });
  expect(getQuote(visit.destinationId).duplicates).toEqual([visit]);
  expect(getQuote('hallenbad-hoettinger-au').duplicates).toEqual([visit]);
  expect(getQuote('kuehtai').duplicates).toEqual([]);
  expect(getQuote(visit.destinationId, { date: '2027-01-06' }).duplicates).toEqual([]);
  expect(getQuote(visit.destinationId, { attendees: [createInput(ben)] }).duplicates).toEqual([]);
});
