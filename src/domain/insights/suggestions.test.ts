import fc from 'fast-check';

import {
  createDateArbitrary,
  createPartyContext,
  createSingleVisit,
  createVisitsArbitrary,
  getCatalogDestination,
} from '../../../test/helpers/insightFactories';
import { anna, clara } from '../../../test/helpers/recordFactories';
import { catalog } from '../../data/catalog';
import type { Visit } from '../records';
import { getWeekendDate, suggestDestinations, type SuggestionInput } from './suggestions';

type Overrides = Partial<SuggestionInput> & { visits?: Visit[] };

function rankDestinations(destinationIds: string[], { visits, ...overrides }: Overrides = {}) {
  return suggestDestinations({
    ...createPartyContext(visits),
    destinations: destinationIds.map(getCatalogDestination),
    date: '2027-01-09',
    origin: catalog.regionCenter,
    isWet: undefined,
    ...overrides,
  });
}

function createVisits(destinationId: string, visitCount: number, date = '2027-01-02') {
  return Array.from({ length: visitCount }, () =>
    createSingleVisit(date, destinationId, 100, clara),
  );
}

describe('suggestDestinations', () => {
  it('states the saving of the party: €67 for an adult and €40 for a child', () => {
    expect(rankDestinations(['axamer-lizum'])).toMatchObject([{ savingCents: 10_700 }]);
  });

  it.each<[string, string, string, Overrides]>([
    ['a higher saving', 'axamer-lizum', 'eislaufplatz-igls', {}],
    ['a shorter distance', 'axamer-lizum', 'kappl', {}],
    [
      'a shorter distance from the user',
      'kappl',
      'axamer-lizum',
      { origin: { lat: 47.06, lng: 10.38 } },
    ],
    ['an indoor venue when wet', 'muenze-hall', 'axamer-lizum', { isWet: true }],
    ['unused entries', 'ischgl', 'galtuer-silvapark', {}],
    ['novelty', 'glungezerbahn', 'axamer-lizum', { visits: createVisits('axamer-lizum', 1) }],
    ['the glacier in November', 'stubaier-gletscher', 'axamer-lizum', { date: '2026-11-07' }],
  ])('prefers %s: %s before %s', (_factor, firstId, secondId, overrides) => {
    const suggestions = rankDestinations([secondId, firstId], overrides);
    expect(suggestions.map(({ destination }) => destination.id)).toEqual([firstId, secondId]);
  });

  it.each<[string, string, Overrides]>([
    ['indoor', 'zeughaus', { isWet: true }],
    ['unusedEntries', 'zeughaus', {}],
    ['novelty', 'kuehtai', { isWet: false }],
    ['dry', 'kuehtai', { isWet: false, visits: createVisits('kuehtai', 1) }],
    ['revisit', 'kuehtai', { visits: createVisits('kuehtai', 1) }],
  ])('gives the reason %s for %s', (reason, destinationId, overrides) => {
    expect(rankDestinations([destinationId], overrides)).toMatchObject([{ reason }]);
  });

  it.each<[string, string, Overrides]>([
    ['one member of the party is at the limit', 'ischgl', { visits: createVisits('ischgl', 3) }],
    [
      'the destination was visited that day',
      'kuehtai',
      { visits: createVisits('kuehtai', 1, '2027-01-09') },
    ],
    ['the destination is out of season', 'freibad-tivoli', {}],
    ['the date is after the season', 'kuehtai', { date: '2027-10-02' }],
    ['the party is empty', 'kuehtai', { profiles: [] }],
  ])('suggests nothing when %s', (_condition, destinationId, overrides) => {
    expect(rankDestinations([destinationId], overrides)).toEqual([]);
  });

  it('returns three distinct destinations that break no constraint, for any history and weather', () => {
    const hiddenArbitrary = fc.subarray(catalog.destinations, { maxLength: 40 });
    const weatherArbitrary = fc.constantFrom(true, false, undefined);
    fc.assert(
      fc.property(
        createVisitsArbitrary(),
        createDateArbitrary(),
        hiddenArbitrary,
        weatherArbitrary,
        (visits, date, hiddenDestinations, isWet) => {
          const destinations = catalog.destinations.map((entry) => ({
            ...entry,
            isHidden: hiddenDestinations.includes(entry),
          }));
          const suggestions = rankDestinations([], { visits, date, destinations, isWet });
          expect(new Set(suggestions.map(({ destination }) => destination.id)).size).toBe(3);
          const inactivePeriod = date >= '2026-11-01' && date <= '2027-04-30' ? 'summer' : 'winter';
          for (const { destination, score } of suggestions) {
            const entryCounts = [anna, clara].map(
              ({ id }) =>
                visits.filter(
                  (visit) =>
                    visit.destinationId === destination.id && visit.attendees[0].profileId === id,
                ).length,
            );
            expect(Number.isFinite(score)).toBe(true);
            expect(destination.isHidden).toBe(false);
            expect(destination.catalog?.operatingPeriod).not.toBe(inactivePeriod);
            expect(Math.max(...entryCounts)).toBeLessThan(
              destination.entryLimitPerSeason ?? Infinity,
            );
          }
        },
      ),
    );
  });
});

it.each([
  ['2027-01-07', '2027-01-09'],
  ['2027-01-09', '2027-01-10'],
  ['2027-01-10', '2027-01-16'],
])('getWeekendDate on %s returns %s', (today, expectedDate) => {
  expect(getWeekendDate(today)).toBe(expectedDate);
});
