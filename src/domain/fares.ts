import type { CatalogMatch } from './catalog';
import { TICKET_TYPES, type LocalizedText } from './enums';
import { compareStrings } from './ordering';
import { getFareSourceId, getSeasonScopedId } from './recordIds';
import { isTombstone, type FareRecord, type RecordTable } from './records';

/** A fare of one season, from whichever source applies. */
export interface Fare extends Omit<FareRecord, 'kind' | 'updatedAt' | 'copiedFromSeason'> {
  source: 'user' | 'catalog' | 'copy';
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

/**
 * Returns the fares of a destination in a season, in catalog order and then by id. Precedence: the
 * user's edit or deletion, that season's catalog, a copy from the previous season, the nearest catalog.
 */
export function resolveFares(
  catalogMatch: CatalogMatch,
  table: RecordTable<FareRecord>,
  seasonId: string,
  destinationId: string,
): Fare[] {
  const faresById = new Map(
    listCatalogFares(catalogMatch, seasonId, destinationId).map((fare) => [fare.id, fare]),
  );
  const records = Object.values(table)
    .filter((record) =>
      isTombstone(record)
        ? faresById.has(record.id)
        : record.seasonId === seasonId && record.destinationId === destinationId,
    )
    .sort((left, right) => compareStrings(left.id, right.id));

  for (const record of records) {
    if (isTombstone(record)) {
      faresById.delete(record.id);
      continue;
    }
    const { kind, updatedAt, copiedFromSeason, ...fields } = record;
    if (!copiedFromSeason) faresById.set(record.id, { ...fields, source: 'user' });
    else if (!catalogMatch.isExact || !faresById.has(record.id)) {
      faresById.set(record.id, { ...fields, source: 'copy', priceSeason: copiedFromSeason });
    }
  }
  return [...faresById.values()];
}
