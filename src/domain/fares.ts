import type { CatalogMatch } from './catalog';
import { TICKET_TYPES, type LocalizedText } from './enums';
import { groupByKey } from './groupByKey';
import { getFareSourceId, getSeasonScopedId } from './recordIds';
import { listLiveRecords, type FareRecord, type RecordTable } from './records';
import { applySeasonOverrides, type ItemSource } from './seasonOverrides';

/** A fare of one season, from whichever source applies. */
export interface Fare extends Omit<FareRecord, 'kind' | 'updatedAt' | 'copiedFromSeason'> {
  source: ItemSource;
  /** Label of the season that the amount dates from, when that is another season. */
  priceSeason?: string;
  isApproximate?: boolean;
  note?: LocalizedText;
  sourceUrl?: string;
}

export function listCatalogFares(
  { catalogSeason, isExact }: CatalogMatch,
  seasonId: string,
  destinationId: string,
): Fare[] {
  const fareGroups = catalogSeason.fareGroupsByDestinationId[destinationId] ?? [];
  return fareGroups.flatMap(({ amountsCents, noteKey, ...group }) =>
    TICKET_TYPES.flatMap((ticketType): Fare[] => {
      const amountCents = amountsCents[ticketType];
      if (amountCents === undefined) return [];
      const fields = { ...group, seasonId, destinationId, ticketType, amountCents };
      return [
        {
          ...fields,
          id: getSeasonScopedId(seasonId, getFareSourceId(fields)),
          source: 'catalog',
          priceSeason: group.priceSeason ?? (isExact ? undefined : catalogSeason.label),
          note: noteKey ? catalogSeason.fareNotes[noteKey] : undefined,
        },
      ];
    }),
  );
}

/** A copy keeps the provenance of the catalog fare; the user's own amount keeps only its link. */
function createOverridingFare(
  { kind, updatedAt, copiedFromSeason, ...fields }: FareRecord,
  source: ItemSource,
  catalogFare: Fare | undefined,
): Fare {
  if (source === 'user') return { ...fields, source, sourceUrl: catalogFare?.sourceUrl };
  const catalogPriceSeason =
    catalogFare?.amountCents === fields.amountCents ? catalogFare.priceSeason : undefined;
  return { ...catalogFare, ...fields, source, priceSeason: catalogPriceSeason ?? copiedFromSeason };
}

const indexesByTable = new WeakMap<RecordTable<FareRecord>, Map<string, FareRecord[]>>();

/** Groups the live records by season and destination, once per version of the immutable `table`. */
function getFareIndex(table: RecordTable<FareRecord>): Map<string, FareRecord[]> {
  const index =
    indexesByTable.get(table) ??
    groupByKey(listLiveRecords(table), (fare) =>
      getSeasonScopedId(fare.seasonId, fare.destinationId),
    );
  indexesByTable.set(table, index);
  return index;
}

/** Returns the fares of a destination in a season; see `applySeasonOverrides` for the precedence. */
export function resolveFares(
  catalogMatch: CatalogMatch,
  table: RecordTable<FareRecord>,
  seasonId: string,
  destinationId: string,
): Fare[] {
  return applySeasonOverrides<FareRecord, Fare>({
    catalogItems: listCatalogFares(catalogMatch, seasonId, destinationId),
    isExactCatalog: catalogMatch.isExact,
    table,
    records: getFareIndex(table).get(getSeasonScopedId(seasonId, destinationId)) ?? [],
    createItem: createOverridingFare,
  });
}
