import { catalog } from '../../src/data/catalog';
import { matchCatalogSeason } from '../../src/domain/catalog';
import type { Destination } from '../../src/domain/destinations';
import { CATEGORIES } from '../../src/domain/enums';
import { listCatalogFares } from '../../src/domain/fares';
import {
  addCalendarDays,
  countDaysBetween,
  parseIsoDate,
  type IsoDate,
} from '../../src/domain/isoDate';
import { findDefaultProduct, findFare, listProductOptions } from '../../src/domain/productOptions';
import type { DestinationRecord, Profile, Season, Trip, Visit } from '../../src/domain/records';
import { createSequentialId } from './createRandom';

export interface GeneratorContext {
  season: Season;
  profiles: readonly Profile[];
  today: IsoDate;
  getRandom: () => number;
}

function pickItem<Item>(items: readonly Item[], getRandom: () => number): Item {
  const item = items[Math.floor(getRandom() * items.length)];
  if (item === undefined) throw new Error('items must not be empty');
  return item;
}

/** Returns a visit at the default fares, or undefined when an attendee has no fare on `date`. */
export function createCatalogVisit(
  id: string,
  season: Season,
  destination: Destination,
  date: IsoDate,
  profiles: readonly Profile[],
): Visit | undefined {
  const options = listProductOptions(
    listCatalogFares(matchCatalogSeason(catalog, season), season.id, destination.id),
  );
  const option = findDefaultProduct(options, destination, date);
  const attendees = profiles.flatMap(({ id: profileId, ticketType }) => {
    const fare = findFare(option, ticketType);
    return fare
      ? [{ profileId, ticketType, fareId: fare.id, savedAmountCents: fare.amountCents }]
      : [];
  });
  if (!option || attendees.length < profiles.length) return undefined;
  const createdAt = parseIsoDate(date).getTime();
  return {
    kind: 'visit',
    id,
    seasonId: season.id,
    destinationId: destination.id,
    date,
    productKey: option.key,
    attendees,
    createdAt,
    updatedAt: createdAt,
  };
}

/** Visits of all profiles to destinations without an entry limit, from the season's start to yesterday. */
export function generateVisits(
  visitCount: number,
  { season, profiles, today, getRandom }: GeneratorContext,
): Visit[] {
  const destinations = catalog.destinations.filter(
    (destination) => destination.entryLimitPerSeason === undefined,
  );
  const dayCount = Math.max(1, countDaysBetween(season.startDate, today));
  const dates = Array.from({ length: dayCount }, (_, dayIndex) =>
    addCalendarDays(season.startDate, dayIndex),
  );
  const visits: Visit[] = [];
  while (visits.length < visitCount) {
    const visit = createCatalogVisit(
      createSequentialId(1, visits.length),
      season,
      pickItem(destinations, getRandom),
      pickItem(dates, getRandom),
      profiles,
    );
    if (visit) visits.push(visit);
  }
  return visits;
}

export function generateDestinations(
  destinationCount: number,
  { getRandom }: GeneratorContext,
): DestinationRecord[] {
  return Array.from({ length: destinationCount }, (_, index) => {
    const { town } = pickItem(catalog.destinations, getRandom);
    return {
      kind: 'destination',
      id: createSequentialId(2, index),
      name: `${pickItem(['Alm', 'Bad', 'Hütte', 'Park', 'Stube'], getRandom)} ${town} ${index + 1}`,
      town,
      category: pickItem(CATEGORIES, getRandom),
      lat: 46.9 + getRandom() * 0.7,
      lng: 10.3 + getRandom() * 2,
      custom: true,
      updatedAt: 1,
    };
  });
}

/** Trips within 90 days before and after today. */
export function generateTrips(
  tripCount: number,
  { profiles, today, getRandom }: GeneratorContext,
): Trip[] {
  return Array.from({ length: tripCount }, (_, index) => {
    const date = addCalendarDays(today, Math.floor(getRandom() * 181) - 90);
    return {
      kind: 'trip',
      id: createSequentialId(3, index),
      destinationId: pickItem(catalog.destinations, getRandom).id,
      date,
      profileIds: profiles.map((profile) => profile.id),
      status: date < today ? 'done' : 'planned',
      reminder: true,
      updatedAt: 1,
    };
  });
}
