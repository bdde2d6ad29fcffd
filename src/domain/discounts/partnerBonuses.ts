import type { CatalogMatch } from '../catalog';
import type { LocalizedText } from '../enums';
import { createSaveChange, type RecordChange } from '../recordChanges';
import { getSeasonScopedId } from '../recordIds';
import { listLiveRecords, type PartnerBonusRecord, type RecordTable } from '../records';
import { applySeasonOverrides, type ItemSource } from '../seasonOverrides';

/** A partner bonus of one season, from whichever source applies. */
export interface PartnerBonus extends Omit<
  PartnerBonusRecord,
  'kind' | 'updatedAt' | 'description' | 'copiedFromSeason'
> {
  description: LocalizedText;
  source: ItemSource;
  /** Label of the season that the terms date from, when that is another season. */
  termsSeason?: string;
  /** Present when the catalog lists the bonus, also after an edit. */
  sourceUrl?: string;
}

export function listCatalogBonuses(
  { catalogSeason, isExact }: CatalogMatch,
  seasonId: string,
): PartnerBonus[] {
  return catalogSeason.partnerBonuses.map(({ sourceId, ...fields }) => ({
    ...fields,
    id: getSeasonScopedId(seasonId, sourceId),
    seasonId,
    source: 'catalog',
    termsSeason: isExact ? undefined : catalogSeason.label,
    sourceUrl: catalogSeason.partnerBonusSourceUrl,
  }));
}

/** An edit that leaves the catalog's description unchanged keeps both of its languages. */
function localizeDescription(text: string, catalogText: LocalizedText | undefined): LocalizedText {
  return catalogText && Object.values(catalogText).includes(text)
    ? catalogText
    : { de: text, en: text };
}

/** Returns the bonuses of a season; see `applySeasonOverrides` for the precedence. */
export function resolvePartnerBonuses(
  catalogMatch: CatalogMatch,
  table: RecordTable<PartnerBonusRecord>,
  seasonId: string,
): PartnerBonus[] {
  return applySeasonOverrides<PartnerBonusRecord, PartnerBonus>({
    catalogItems: listCatalogBonuses(catalogMatch, seasonId),
    isExactCatalog: catalogMatch.isExact,
    table,
    records: listLiveRecords(table).filter((record) => record.seasonId === seasonId),
    createItem: ({ kind, updatedAt, copiedFromSeason, ...fields }, source, catalogBonus) => ({
      ...fields,
      description: localizeDescription(fields.description, catalogBonus?.description),
      source,
      termsSeason: copiedFromSeason,
      sourceUrl: catalogBonus?.sourceUrl,
    }),
  });
}

/** Replaces the user's edit or tombstone with a copy of `catalogBonus`, which the catalog outranks. */
export function createBonusResetChange(
  catalogBonus: PartnerBonus,
  catalogSeasonLabel: string,
): RecordChange {
  const { source, termsSeason, sourceUrl, description, ...fields } = catalogBonus;
  return createSaveChange({
    ...fields,
    kind: 'partnerBonus',
    description: description.de,
    copiedFromSeason: catalogSeasonLabel,
  });
}
