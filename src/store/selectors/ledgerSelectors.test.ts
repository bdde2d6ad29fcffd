import fc from 'fast-check';

import {
  createScenarioPass,
  createScenarioSeason,
  FAMILY_PROFILES,
} from '../../../dev/scenarios/household';
import { createTestStore } from '../../../test/helpers/createTestStore';
import {
  anna,
  ben,
  clara,
  createAttendee,
  createVisit,
} from '../../../test/helpers/recordFactories';
import { writeEntries } from '../records/recordThunks';
import { selectLedger, selectOverLimitEntries, selectSavings } from './ledgerSelectors';

const season = createScenarioSeason('2027-01-07');
const writeRecords = (records) =>
  writeEntries(() => records.map((record) => ({ record, isPending: false })));
const createTombstone = ({ kind, id }, mergedIntoId?) => ({
  kind,
  id,
  updatedAt: 2,
  isDeleted: true,
  mergedIntoId,
});

/** The specification's formulas, without ledgers or memoisation. */
function calculateExpectedSavings(visits, priceCents, profileId?) {
  const entries = visits
    .filter(({ date }) => date >= '2026-10-01' && date <= '2027-09-30')
    .flatMap((visit) => visit.attendees.map((attendee) => ({ ...attendee, visit })))
    .filter((entry) => !profileId || entry.profileId === profileId);
  const sumUntil = (date) =>
    entries.reduce(
      (sum, entry) => sum + (entry.visit.date <= date ? entry.savedAmountCents : 0),
      0,
    );
  const savedAmountCents = sumUntil('9999');
  return {
    savedAmountCents,
    visitCount: new Set(entries.map((entry) => entry.visit)).size,
    roiPercent:
      priceCents === 0 ? null : expect.closeTo((savedAmountCents / priceCents - 1) * 100, 6),
    breakEvenDate:
      entries
        .map((entry) => entry.visit.date)
        .sort()
        .find((date) => sumUntil(date) >= priceCents) ?? null,
  };
}

const editArbitrary = fc.record({
  id: fc.nat(25).map((index) => `visit-${index}`),
  date: fc
    .integer({ min: -20, max: 385 })
    .map((day) => new Date(Date.UTC(2026, 9, day)).toISOString().slice(0, 10)),
  destinationId: fc.constantFrom('kuehtai', 'ischgl', 'telfer-bad'),
  attendees: fc.uniqueArray(
    fc
      .tuple(fc.constantFrom(...FAMILY_PROFILES), fc.nat(9_000))
      .map(([profile, cents]) => createAttendee(profile, cents)),
    { selector: (attendee) => attendee.profileId, maxLength: 4 },
  ),
});

test('savings, ROI and break-even equal an independent calculation after every edit', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(editArbitrary, { minLength: 10, maxLength: 40 }),
      fc.array(fc.oneof(fc.constant(0), fc.nat(40_000), fc.nat(40_000)), {
        minLength: 4,
        maxLength: 4,
      }),
      async (edits, pricesCents) => {
        const { store } = await createTestStore({ scenario: 'family' });
        await store.dispatch(
          writeRecords(
            FAMILY_PROFILES.map((profile, index) =>
              createScenarioPass(season, profile, pricesCents[index]),
            ),
          ),
        );
        const visitsById = new Map();
        for (const edit of edits) {
          const visit = createVisit(edit);
          visitsById.set(visit.id, visit);
          await store.dispatch(
            writeRecords([visit.attendees.length > 0 ? visit : createTombstone(visit)]),
          );

          const subjects = [
            [undefined, pricesCents.reduce((sum, cents) => sum + cents)],
            ...FAMILY_PROFILES.map(({ id }, index) => [id, pricesCents[index]]),
          ];
          for (const [profileId, priceCents] of subjects) {
            expect(selectSavings(store.getState(), season.id, profileId)).toMatchObject(
              calculateExpectedSavings([...visitsById.values()], priceCents, profileId),
            );
          }
        }
      },
    ),
    { numRuns: 40 },
  ));

async function createSyncedState(records) {
  const { store } = await createTestStore({ scenario: 'family' });
  await store.dispatch(writeRecords(records));
  return store.getState();
}

test('a visit in two overlapping seasons counts only in the earlier one', async () => {
  const otherSeason = { ...season, id: 'overlap', startDate: '2026-12-01' };
  const state = await createSyncedState([otherSeason, createVisit({ seasonId: otherSeason.id })]);
  expect([season.id, otherSeason.id].map((id) => selectLedger(state, id).savedAmountCents)).toEqual(
    [6700, 0],
  );
});

test('a visit outside every season is selected by an undefined seasonId', async () => {
  const state = await createSyncedState([createVisit({ date: '2026-09-30' })]);
  expect([season.id, undefined].map((id) => selectLedger(state, id).visitCount)).toEqual([0, 1]);
});

test('attendees of a merged profile count once for the surviving profile', async () => {
  const state = await createSyncedState([
    createTombstone(clara, ben.id),
    createTombstone(ben, anna.id),
    createVisit({ attendees: [createAttendee(clara, 500)] }),
    createVisit({ attendees: [createAttendee(ben, 30), createAttendee(anna, 70)] }),
  ]);
  expect(selectSavings(state, season.id, anna.id)).toMatchObject({
    savedAmountCents: 570,
    visitCount: 2,
    passPriceCents: 78_900,
  });
});

test('a visit whose only profile was deleted is orphaned and not counted', async () => {
  const visit = createVisit();
  const state = await createSyncedState([createTombstone(anna), visit]);
  expect(selectLedger(state, season.id)).toMatchObject({
    savedAmountCents: 0,
    days: [{ orphanedVisits: [visit] }],
  });
});

test('entry limits count per profile in creation order', async () => {
  const state = await createSyncedState([
    ...[1, 2, 3].map((day) =>
      createVisit({ destinationId: 'ischgl', date: `2027-01-0${day}`, createdAt: day }),
    ),
    createVisit({
      id: 'backdated',
      destinationId: 'ischgl',
      date: '2026-12-01',
      createdAt: 4,
      attendees: [createAttendee(anna, 0), createAttendee(ben, 100)],
    }),
  ]);
  expect([...selectOverLimitEntries(state, season.id, 'ischgl')]).toEqual([
    ['backdated', [anna.id]],
  ]);
});
