import { matchCatalogSeason, type Catalog } from '../catalog';
import { listCatalogFares, resolveFares } from '../fares';
import { MAX_AMOUNT_CENTS } from '../inputLimits';
import { createDefaultChange, type RecordChange } from '../recordChanges';
import { getSeasonScopedId, getSourceId } from '../recordIds';
import type { FareRecord, RecordTable, Season, Unstamped } from '../records';
import { createTombstoneCopyChanges } from '../seasonOverrides';

interface FareCopyRequest {
  catalog: Catalog;
  table: RecordTable<FareRecord>;
  destinationIds: readonly string[];
  sourceSeason: Season;
  targetSeason: Unstamped<Season>;
  increaseBasisPoints: number;
}

function increaseAmount(amountCents: number, basisPoints: number): number {
  return Math.min(MAX_AMOUNT_CENTS, amountCents + Math.round((amountCents * basisPoints) / 10_000));
}

/**
 * Copies the fares and fare deletions of `sourceSeason` to `targetSeason`. A fare needs no record
 * when the catalog has it for `targetSeason`, or substitutes the same amount.
 */
export function createFareCopyChanges({
  catalog,
  table,
  destinationIds,
  sourceSeason,
  targetSeason,
  increaseBasisPoints,
}: FareCopyRequest): RecordChange[] {
  const sourceMatch = matchCatalogSeason(catalog, sourceSeason);
  const targetMatch = matchCatalogSeason(catalog, targetSeason);
  const catalogAmountsById = new Map(
    destinationIds
      .flatMap((destinationId) => listCatalogFares(targetMatch, targetSeason.id, destinationId))
      .map(({ id, amountCents }) => [id, amountCents]),
  );

  const copyChanges = destinationIds
    .flatMap((destinationId) => resolveFares(sourceMatch, table, sourceSeason.id, destinationId))
    .flatMap(
      ({ id, destinationId, ticketType, product, period, label, amountCents, priceSeason }) => {
        const copy: Unstamped<FareRecord> = {
          kind: 'fare',
          id: getSeasonScopedId(targetSeason.id, getSourceId(id)),
          seasonId: targetSeason.id,
          destinationId,
          ticketType,
          product,
          period,
          label,
          amountCents: increaseAmount(amountCents, increaseBasisPoints),
          copiedFromSeason: priceSeason ?? sourceSeason.label,
        };
        const isCoveredByCatalog = targetMatch.isExact
          ? catalogAmountsById.has(copy.id)
          : catalogAmountsById.get(copy.id) === copy.amountCents;
        return isCoveredByCatalog ? [] : [createDefaultChange(copy)];
      },
    );

  return [
    ...copyChanges,
    ...createTombstoneCopyChanges(table, sourceSeason.id, [...catalogAmountsById.keys()]),
  ];
}
