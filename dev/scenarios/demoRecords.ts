import { catalog } from '../../src/data/catalog';
import { getPeriod } from '../../src/domain/destinations';
import { addCalendarDays, getYear, parseIsoDate, type IsoDate } from '../../src/domain/isoDate';
import { getSeasonScopedId } from '../../src/domain/recordIds';
import type { BonusUse, LiveRecord, Season, Trip, Visit } from '../../src/domain/records';
import { createSequentialId } from './createRandom';
import { createCatalogVisit } from './generateRecords';
import { createFamilyPasses, createScenarioSeason, FAMILY_PROFILES } from './household';

const DESTINATION_IDS = {
  winter: [
    'muttereralm',
    'hallenbad-amraser-strasse',
    'axamer-lizum',
    'olympiaworld',
    'kuehtai',
    'patscherkofelbahn',
    'audioversum',
    'axamer-lizum',
    'schlick-2000',
  ],
  summer: [
    'nordkette',
    'freibad-tivoli',
    'swarovski-kristallwelten',
    'serlesbahnen',
    'baggersee-rossau',
    'muttereralm',
    'natterer-see',
    'freibad-tivoli',
    'glockenmuseum-grassmayr',
    'elferbahnen',
    'schwimmbad-hall',
  ],
};
const VISIT_INTERVAL_DAYS = 7;

/** One visit per week, on the weekday of `anchorDate`, up to `lastDate`. Every second one has a photo. */
function createWeeklyVisits(season: Season, anchorDate: IsoDate, lastDate: IsoDate): Visit[] {
  return Array.from({ length: 105 }, (_, index) => {
    const date = addCalendarDays(anchorDate, (index - 52) * VISIT_INTERVAL_DAYS);
    const destinationIds = DESTINATION_IDS[getPeriod(date)];
    const destination = catalog.destinations.find(
      ({ id }) => id === destinationIds[index % destinationIds.length],
    );
    if (!destination || date < season.startDate || date > lastDate) return [];

    const profiles = FAMILY_PROFILES.filter(
      (_profile, profileIndex) => index % 5 !== 0 || profileIndex % 2 === 0,
    );
    const visit = createCatalogVisit(
      createSequentialId(getYear(season.startDate), index),
      season,
      destination,
      date,
      profiles,
    );
    return visit
      ? [
          {
            ...visit,
            ...(index % 2 === 0 && { photoId: visit.id }),
            ...(index % 6 === 0 && { companion: 'Oma' }),
          },
        ]
      : [];
  }).flat();
}

function createTrips(today: IsoDate, lastVisit: Visit | undefined): Trip[] {
  const trips: Pick<Trip, 'destinationId' | 'date' | 'status' | 'note' | 'visitId'>[] = [
    {
      destinationId: 'kuehtai',
      date: addCalendarDays(today, 3),
      status: 'planned',
      note: 'Bus 8:10',
    },
    {
      destinationId: 'swarovski-kristallwelten',
      date: addCalendarDays(today, 10),
      status: 'planned',
    },
    { destinationId: 'ski-arlberg', date: addCalendarDays(today, 23), status: 'planned' },
    { destinationId: 'nordkette', date: addCalendarDays(today, -12), status: 'cancelled' },
  ];
  if (lastVisit)
    trips.push({
      destinationId: lastVisit.destinationId,
      date: lastVisit.date,
      status: 'done',
      visitId: lastVisit.id,
    });
  const profileIds = FAMILY_PROFILES.map((profile) => profile.id);
  return trips.map((trip, index) => ({
    kind: 'trip',
    id: createSequentialId(4, index),
    profileIds,
    reminder: true,
    updatedAt: 1,
    ...trip,
  }));
}

function createBonusUses(season: Season, date: IsoDate): BonusUse[] {
  return FAMILY_PROFILES.slice(0, 3).map((profile, index) => ({
    kind: 'bonusUse',
    id: createSequentialId(5, index),
    bonusId: getSeasonScopedId(season.id, index === 1 ? 'wsg-tirol' : 'metropol-kino'),
    profileId: profile.id,
    date,
    amountCents: index === 1 ? 2_200 : 260,
    createdAt: index + 1,
    updatedAt: 1,
  }));
}

/** The history that `demo` adds to `family`. */
export function createDemoRecords(season: Season, today: IsoDate): LiveRecord[] {
  const closedSeason: Season = {
    ...createScenarioSeason(addCalendarDays(season.startDate, -1)),
    status: 'closed',
    closedAt: parseIsoDate(season.startDate).getTime(),
  };
  const visits = createWeeklyVisits(season, addCalendarDays(today, -2), today);
  return [
    closedSeason,
    ...createFamilyPasses(closedSeason),
    ...createWeeklyVisits(closedSeason, addCalendarDays(today, -365), closedSeason.endDate),
    ...visits,
    ...createTrips(today, visits.at(-1)),
    ...createBonusUses(season, visits.at(-1)?.date ?? today),
  ];
}
