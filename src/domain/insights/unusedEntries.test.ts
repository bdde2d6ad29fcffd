import fc from 'fast-check';

import {
  createDateArbitrary,
  createPartyContext,
  createSingleVisit,
  createVisitsArbitrary,
  season2026,
} from '../../../test/helpers/insightFactories';
import { clara } from '../../../test/helpers/recordFactories';
import { calculateDestinationCoverage } from './destinationCoverage';
import { findEntryDeadline, listExpiringEntries, listUnusedEntries } from './unusedEntries';

function createArlbergVisits(visitCount: number) {
  return Array.from({ length: visitCount }, () =>
    createSingleVisit('2026-12-20', 'ski-arlberg', 5_100, clara),
  );
}

function findEntries(destinationId: string, today: string, context = createPartyContext()) {
  return listUnusedEntries(context, today).find(
    ({ destination }) => destination.id === destinationId,
  );
}

describe('listUnusedEntries', () => {
  it('values three Arlberg days at €255 for an adult and two at €102 for a child', () => {
    expect(
      findEntries('ski-arlberg', '2027-01-07', createPartyContext(createArlbergVisits(1))),
    ).toMatchObject({
      entryCount: 5,
      valueCents: 35_700,
      lastDate: '2027-04-30',
      holders: [
        { profileName: 'Anna', entryCount: 3, valueCents: 25_500 },
        { profileName: 'Clara', entryCount: 2, valueCents: 10_200 },
      ],
    });
  });

  it('omits a profile that is over the limit', () => {
    const entries = findEntries(
      'ski-arlberg',
      '2027-01-07',
      createPartyContext(createArlbergVisits(4)),
    );
    expect(entries?.holders.map(({ profileName }) => profileName)).toEqual(['Anna']);
  });

  it('applies the winter fare in October but not in May', () => {
    expect(findEntries('ski-arlberg', '2026-10-10')?.valueCents).toBe(40_800);
    expect(findEntries('ski-arlberg', '2027-05-01')?.valueCents).toBeLessThan(25_500);
  });

  it('omits a summer destination when the season ends with the winter', () => {
    const context = { ...createPartyContext(), season: { ...season2026, endDate: '2027-04-30' } };
    expect(findEntries('natterer-see', '2027-01-07')?.valueCents).toBe(4_500);
    expect(findEntries('natterer-see', '2027-01-07', context)).toBeUndefined();
  });

  it('returns nothing after the season', () => {
    expect(listUnusedEntries(createPartyContext(), '2027-10-01')).toEqual([]);
  });

  it('keeps every count within its limit and every value finite for any history', () => {
    fc.assert(
      fc.property(createVisitsArbitrary(), createDateArbitrary(), (visits, today) => {
        const invalidHolders = listUnusedEntries(createPartyContext(visits), today).flatMap(
          ({ destination, holders }) =>
            holders.filter(
              ({ entryCount, valueCents }) =>
                entryCount < 1 ||
                entryCount > destination.entryLimitPerSeason! ||
                !Number.isSafeInteger(valueCents),
            ),
        );
        expect(invalidHolders).toEqual([]);
      }),
    );
  });
});

it.each([
  ['2026-12-15', undefined],
  ['2027-02-28', undefined],
  ['2027-03-01', { kind: 'winter', date: '2027-04-30' }],
  ['2027-04-30', { kind: 'winter', date: '2027-04-30' }],
  ['2027-05-01', undefined],
  ['2027-08-01', { kind: 'season', date: '2027-09-30' }],
  ['2027-10-01', undefined],
])('findEntryDeadline on %s returns %j', (today, expectedDeadline) => {
  expect(findEntryDeadline(season2026, today)).toEqual(expectedDeadline);
});

it('listExpiringEntries names only the entries that lose value with the winter', () => {
  const entries = listExpiringEntries(createPartyContext(), '2027-03-15', {
    kind: 'winter',
    date: '2027-04-30',
  });
  expect(entries.map(({ destination }) => destination.id)).toEqual(['ski-arlberg', 'ischgl', ,]);
});

it('calculateDestinationCoverage counts a destination once, per profile and category', () => {
  const { ledger, destinations } = createPartyContext([
    ...createArlbergVisits(2),
    createSingleVisit('2027-01-02', 'zeughaus', 900),
  ]);
  expect(calculateDestinationCoverage(ledger, destinations)).toMatchObject({
    visitedCount: 2,
    totalCount: 74,
  });
  expect(calculateDestinationCoverage(ledger, destinations, clara.id).categories).toEqual([
    { category: 'lift', visitedCount: 1, totalCount: 32 },
    { category: 'pool', visitedCount: 0, totalCount: 18 },
    { category: 'ice_rink', visitedCount: 0, totalCount: 12 },
    { category: 'museum', visitedCount: 0, totalCount: 11 },
    { category: 'other', visitedCount: 0, totalCount: 1 },
  ]);
});
