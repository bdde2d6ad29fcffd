import fc from 'fast-check';

import { createFamilyPasses, createScenarioSeason } from '../../dev/scenarios/household';
import { catalog } from '../../src/data/catalog';
import { matchCatalogSeason } from '../../src/domain/catalog';
import { listCatalogFares } from '../../src/domain/fares';
import { groupByKey } from '../../src/domain/groupByKey';
import type { PartyContext } from '../../src/domain/insights/partyContext';
import { addCalendarDays, getIsoMonth } from '../../src/domain/isoDate';
import { buildDayLedger, buildLedger, buildMonthLedger } from '../../src/domain/ledger';
import { compareStrings } from '../../src/domain/ordering';
import { listProductOptions } from '../../src/domain/productOptions';
import type { Visit } from '../../src/domain/records';
import { anna, ben, clara, createAttendee, createVisit } from './recordFactories';

export const season2026 = createScenarioSeason('2026-10-01');

export function getCatalogDestination(destinationId: string) {
  const destination = catalog.destinations.find(({ id }) => id === destinationId);
  if (!destination) throw new Error(`destinationId "${destinationId}" is not in the catalog`);
  return destination;
}

export function createSingleVisit(
  date: string,
  destinationId: string,
  amountCents: number,
  profile = anna,
) {
  return createVisit({ date, destinationId, attendees: [createAttendee(profile, amountCents)] });
}

export function createLedger(visits: Visit[]) {
  const aliases = Object.fromEntries([anna, ben, clara].map(({ id }) => [id, id]));
  const days = Array.from(
    groupByKey(visits, (visit) => visit.date),
    ([date, dayVisits]) => buildDayLedger(date, dayVisits, aliases),
  ).sort((left, right) => compareStrings(left.date, right.date));
  const daysByMonth = groupByKey(days, (day) => getIsoMonth(day.date));
  return buildLedger(
    ...Array.from(daysByMonth, ([month, monthDays]) => buildMonthLedger(month, ...monthDays)),
  );
}

/** Anna (adult, €789) and Clara (child, €155) in 2026/27, with the bundled catalog. */
export function createPartyContext(visits: Visit[] = []): PartyContext {
  const catalogMatch = matchCatalogSeason(catalog, season2026);
  return {
    season: season2026,
    seasonPasses: createFamilyPasses(season2026),
    ledger: createLedger(visits),
    profiles: [anna, clara],
    destinations: catalog.destinations,
    getProductOptions: (id) =>
      listProductOptions(listCatalogFares(catalogMatch, season2026.id, id)),
  };
}

export function createDateArbitrary(startDate = season2026.startDate) {
  return fc.integer({ min: 0, max: 364 }).map((dayOffset) => addCalendarDays(startDate, dayOffset));
}

export function createVisitsArbitrary(startDate?: string) {
  const destinationIds = [
    'axamer-lizum',
    'stubaier-gletscher',
    'freibad-tivoli',
    'ski-arlberg',
    'audioversum',
  ];
  return fc.array(
    fc
      .tuple(
        createDateArbitrary(startDate),
        fc.constantFrom(...destinationIds),
        fc.nat(9_999_999),
        fc.constantFrom(anna, clara),
      )
      .map((parameters) => createSingleVisit(...parameters)),
    { maxLength: 60, size: 'max' },
  );
}
