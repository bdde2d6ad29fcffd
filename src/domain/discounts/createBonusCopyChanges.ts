import { matchCatalogSeason, type Catalog } from '../catalog';
import { createDefaultChange, type RecordChange } from '../recordChanges';
import { getSeasonScopedId, getSourceId } from '../recordIds';
import { isLiveRecord, type PartnerBonusRecord, type RecordTable, type Season } from '../records';
import { createTombstoneCopyChanges } from '../seasonOverrides';
import { listCatalogBonuses, resolvePartnerBonuses } from './partnerBonuses';

/**
 * Carries the user's own, edited and deleted bonuses of `sourceSeason` over to `targetSeasonId`.
 * Unedited catalog bonuses need no record: every season resolves them from the bilingual catalog.
 */
export function createBonusCopyChanges(
  catalog: Catalog,
  table: RecordTable<PartnerBonusRecord>,
  sourceSeason: Season,
  targetSeasonId: string,
): RecordChange[] {
  const catalogMatch = matchCatalogSeason(catalog, sourceSeason);
  const copyChanges = resolvePartnerBonuses(catalogMatch, table, sourceSeason.id)
    .filter(({ source }) => source !== 'catalog')
    .map(({ id }) => table[id])
    .filter(isLiveRecord<PartnerBonusRecord>)
    .map((record) =>
      createDefaultChange({
        ...record,
        id: getSeasonScopedId(targetSeasonId, getSourceId(record.id)),
        seasonId: targetSeasonId,
        copiedFromSeason: record.copiedFromSeason ?? sourceSeason.label,
      }),
    );
  const catalogIds = listCatalogBonuses(catalogMatch, targetSeasonId).map(({ id }) => id);
  return [...copyChanges, ...createTombstoneCopyChanges(table, sourceSeason.id, catalogIds)];
}
