import { compareStrings } from './ordering';
import type { RecordChange } from './recordChanges';
import { getSeasonScopedId, getSourceId } from './recordIds';
import { isTombstone, type FareRecord, type PartnerBonusRecord, type RecordTable } from './records';

export type ItemSource = 'user' | 'catalog' | 'copy';

interface OverrideOptions<Value extends FareRecord | PartnerBonusRecord, Item> {
  catalogItems: readonly Item[];
  /** `CatalogMatch.isExact` of the catalog season that supplied `catalogItems`. */
  isExactCatalog: boolean;
  /** Supplies the tombstones of `catalogItems`. */
  table: RecordTable<Value>;
  /** The live records of `table` that have the scope of `catalogItems`. */
  records: readonly Value[];
  createItem: (record: Value, source: ItemSource, catalogItem: Item | undefined) => Item;
}

function hasTombstone(table: RecordTable<FareRecord | PartnerBonusRecord>, id: string): boolean {
  const record = table[id];
  return record !== undefined && isTombstone(record);
}

/** Deletes each catalog item of `targetIds` whose counterpart in `sourceSeasonId` the user deleted. */
export function createTombstoneCopyChanges(
  table: RecordTable<FareRecord | PartnerBonusRecord>,
  sourceSeasonId: string,
  targetIds: readonly string[],
): RecordChange[] {
  return targetIds.flatMap((id) => {
    const record = table[getSeasonScopedId(sourceSeasonId, getSourceId(id))];
    return record && isTombstone(record) ? [{ record: { ...record, id }, isDefault: true }] : [];
  });
}

/**
 * Returns the fares or bonuses of one season, in catalog order and then by id. Precedence: the user's
 * edit or deletion, that season's catalog, a copy from the previous season, the nearest catalog.
 */
export function applySeasonOverrides<
  Value extends FareRecord | PartnerBonusRecord,
  Item extends { id: string },
>({
  catalogItems,
  isExactCatalog,
  table,
  records,
  createItem,
}: OverrideOptions<Value, Item>): Item[] {
  const itemsById = new Map(
    catalogItems.filter(({ id }) => !hasTombstone(table, id)).map((item) => [item.id, item]),
  );
  for (const record of [...records].sort((left, right) => compareStrings(left.id, right.id))) {
    const catalogItem = itemsById.get(record.id);
    if (!record.copiedFromSeason) itemsById.set(record.id, createItem(record, 'user', catalogItem));
    else if (!isExactCatalog || !catalogItem)
      itemsById.set(record.id, createItem(record, 'copy', catalogItem));
  }
  return [...itemsById.values()];
}
