import type { LocalizedText, Period, Product } from './enums';
import { getMonthNumber, type IsoDate } from './isoDate';
import { isTombstone, type DestinationRecord, type RecordTable, type Unstamped } from './records';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** Attributes that only the catalog supplies; a user's edit of the destination retains them. */
interface CatalogAttributes {
  venueType: 'outdoor' | 'indoor' | 'mixed';
  operatingPeriod: Period;
  /** Destinations in one group share one entry per day. */
  dailyLimitGroup?: string;
  /** The duration that the pass covers. */
  coveredProduct?: Product;
  isGlacier?: boolean;
  isInclusionUnverified?: boolean;
  /** The coordinates are those of the town. */
  isPositionApproximate?: boolean;
  note?: LocalizedText;
  sourceUrl: string;
}

/** A catalog entry with the user's edits applied, or a custom destination. */
export interface Destination extends Omit<
  DestinationRecord,
  'kind' | 'updatedAt' | 'followsCatalog'
> {
  catalog?: CatalogAttributes;
}

const EDITABLE_FIELDS = [
  'name',
  'category',
  'town',
  'lat',
  'lng',
  'website',
  'notes',
  'entryLimitPerSeason',
] as const;

function applyRecord(
  { followsCatalog, ...record }: DestinationRecord,
  catalogDestination: Destination | undefined,
): Destination {
  if (!catalogDestination) return record;
  return {
    ...(followsCatalog ? catalogDestination : record),
    isHidden: record.isHidden ?? catalogDestination.isHidden,
    catalog: catalogDestination.catalog,
  };
}

/** A deleted catalog entry resolves as hidden, because visits from another device may refer to it. */
export function resolveDestinations(
  catalogDestinations: readonly Destination[],
  table: RecordTable<DestinationRecord>,
): ReadonlyMap<string, Destination> {
  const destinationsById = new Map(
    catalogDestinations.map((destination) => [destination.id, destination]),
  );
  for (const record of Object.values(table)) {
    const catalogDestination = destinationsById.get(record.id);
    if (!isTombstone(record))
      destinationsById.set(record.id, applyRecord(record, catalogDestination));
    else if (catalogDestination)
      destinationsById.set(record.id, { ...catalogDestination, isHidden: true });
  }
  return destinationsById;
}

export function createDestinationRecord({
  catalog,
  ...fields
}: Destination): Unstamped<DestinationRecord> {
  return { ...fields, kind: 'destination' };
}

/** The details and the visibility each keep following catalog updates while they equal `original`. */
export function createOverrideRecord(
  destination: Destination,
  original: Destination,
): Unstamped<DestinationRecord> {
  const { isHidden = false } = destination;
  return {
    ...createDestinationRecord(destination),
    isHidden: isHidden === Boolean(original.isHidden) ? undefined : isHidden,
    followsCatalog: EDITABLE_FIELDS.every((field) => destination[field] === original[field]),
  };
}

export function getCoordinates({ lat, lng }: Destination): Coordinates | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

/** Winter is 1 November to 30 April; on the glacier, 1 October to 31 May. */
export function getPeriod(date: IsoDate, destination?: Destination): Exclude<Period, 'all_year'> {
  const [firstMonth, lastMonth] = destination?.catalog?.isGlacier ? [10, 5] : [11, 4];
  const month = getMonthNumber(date);
  return month >= firstMonth || month <= lastMonth ? 'winter' : 'summer';
}

export function isPeriodActive(period: Period, date: IsoDate, destination?: Destination): boolean {
  return period === 'all_year' || period === getPeriod(date, destination);
}

/** A custom destination operates all year. */
export function isInOperatingPeriod(destination: Destination, date: IsoDate): boolean {
  return isPeriodActive(destination.catalog?.operatingPeriod ?? 'all_year', date, destination);
}
