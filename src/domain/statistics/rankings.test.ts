import {
  createLedger,
  createSingleVisit,
  getCatalogDestination,
} from '../../../test/helpers/insightFactories';
import {
  anna,
  ben,
  clara,
  createAttendee,
  createVisit,
} from '../../../test/helpers/recordFactories';
import { findBestMonth, listCategoryTotals, listTopDestinations } from './rankings';

const ledger = createLedger([
  createVisit({
    date: '2026-12-20',
    attendees: [createAttendee(anna, 6_700), createAttendee(clara, 4_000)],
  }),
  createSingleVisit('2027-01-03', 'ski-arlberg', 8_500),
  createSingleVisit('2027-01-04', 'zeughaus', 900),
  createSingleVisit('2027-02-04', 'zeughaus', 900),
]);

it('findBestMonth ranks by the saved amount of the household or of one profile', () => {
  expect(findBestMonth(ledger)).toEqual({
    month: '2026-12',
    savedAmountCents: 10_700,
    visitCount: 1,
  });
  expect(findBestMonth(ledger, anna.id)).toEqual({
    month: '2027-01',
    savedAmountCents: 9_400,
    visitCount: 2,
  });
  expect(findBestMonth(ledger, ben.id)).toBeUndefined();
});

it('listTopDestinations returns at most count destinations that the profile visited', () => {
  const listIds = (profileId?: string) =>
    listTopDestinations(ledger, 2, profileId).map(({ destinationId }) => destinationId);
  expect(listIds()).toEqual(['axamer-lizum', 'ski-arlberg']);
  expect(listIds(anna.id)).toEqual(['ski-arlberg', 'axamer-lizum']);
  expect(listIds(clara.id)).toEqual(['axamer-lizum']);
});

it('listCategoryTotals sums the destinations of each visited category', () => {
  expect(listCategoryTotals(ledger, getCatalogDestination)).toEqual([
    { category: 'lift', savedAmountCents: 19_200, visitCount: 2 },
    { category: 'museum', savedAmountCents: 1_800, visitCount: 2 },
  ]);
});
