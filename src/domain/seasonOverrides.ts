import { compareStrings } from './ordering';
import { isTombstone, type FareRecord, type PartnerBonusRecord, type RecordTable } from './records';

export type ItemSource = 'user' | 'catalog' | 'copy';

interface OverrideOptions<Value extends FareRecord | PartnerBonusRecord, Item> {
  catalogItems: readonly Item[];
  /** `CatalogMatch.isExact` of the catalog season that supplied `catalogItems`. */
  isExactCatalog: boolean;
  table: RecordTable<Value>;
  isInScope: (record: Value) => boolean;
  createItem: (record: Value, source: ItemSource, catalogItem: Item | undefined) => Item;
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
  isInScope,
  createItem,
}: OverrideOptions<Value, Item>): Item[] {
  const itemsById = new Map(catalogItems.map((item) => [item.id, item]));
  const records = Object.values(table)
    .filter((record) => (isTombstone(record) ? itemsById.has(record.id) : isInScope(record)))
    .sort((left, right) => compareStrings(left.id, right.id));

  for (const record of records) {
    const catalogItem = itemsById.get(record.id);
    if (isTombstone(record)) itemsById.delete(record.id);
    else if (!record.copiedFromSeason)
      itemsById.set(record.id, createItem(record, 'user', catalogItem));
    else if (!isExactCatalog || !catalogItem)
      itemsById.set(record.id, createItem(record, 'copy', catalogItem));
  }
  return [...itemsById.values()];
}
