import { TICKET_TYPES } from '../enums';
import type { Fare } from '../fares';
import { getProductKey, listProductOptions } from '../productOptions';
import { createDeleteChange, createSaveChange, type RecordChange } from '../recordChanges';
import { createRandomId, getFareSourceId, getSeasonScopedId } from '../recordIds';
import type { FareRecord } from '../records';
import type { FareInput } from './fareForm';

export interface FareScope {
  seasonId: string;
  destinationId: string;
}

/** The id of a standard product's fare is deterministic, so it overrides the catalog fare. */
export function createFareId(fields: Omit<FareRecord, 'kind' | 'id' | 'updatedAt'>): string {
  const sourceId = fields.product === 'custom' ? createRandomId() : getFareSourceId(fields);
  return getSeasonScopedId(fields.seasonId, sourceId);
}

function createFareDeleteChange({ id }: Fare): RecordChange {
  return createDeleteChange({ kind: 'fare', id });
}

/**
 * Saves one product. An unchanged amount gets no record, so it keeps following the catalog. A blank
 * amount removes a fare of `editedProductKey` only, never one of another existing product.
 */
export function createProductSaveChanges(
  { seasonId, destinationId }: FareScope,
  fares: readonly Fare[],
  { amounts, ...identity }: FareInput,
  editedProductKey?: string,
): RecordChange[] {
  const options = listProductOptions(fares);
  const editedOption = options.find(({ key }) => key === editedProductKey);
  const targetOption = options.find(({ key }) => key === getProductKey(identity));
  return TICKET_TYPES.flatMap((ticketType) => {
    const amountCents = amounts[ticketType];
    const editedFare = editedOption?.faresByTicketType[ticketType];
    const targetFare = targetOption?.faresByTicketType[ticketType];
    const changes: RecordChange[] = [];
    if (editedFare && (amountCents === undefined || editedFare !== targetFare))
      changes.push(createFareDeleteChange(editedFare));
    if (amountCents !== undefined && amountCents !== targetFare?.amountCents) {
      const fields = { seasonId, destinationId, ...identity, ticketType, amountCents };
      const id = targetFare?.id ?? createFareId(fields);
      changes.push(createSaveChange({ kind: 'fare', id, ...fields }));
    }
    return changes;
  });
}

export function createProductDeleteChanges(
  fares: readonly Fare[],
  productKey: string,
): RecordChange[] {
  return fares.filter((fare) => getProductKey(fare) === productKey).map(createFareDeleteChange);
}

/** Returns the catalog fares that the user corrected or removed. */
export function listOverriddenFares(catalogFares: readonly Fare[], fares: readonly Fare[]): Fare[] {
  return catalogFares.filter(
    ({ id }) => !fares.some((fare) => fare.id === id && fare.source !== 'user'),
  );
}

/**
 * A tombstone would remove the fare, so a reset replaces the user's record with a copy of the
 * catalog fare. The catalog outranks a copy, so its later corrections apply again.
 */
export function createFareResetChange(catalogFare: Fare, catalogSeasonLabel: string): RecordChange {
  const { source, priceSeason, isApproximate, note, sourceUrl, ...fields } = catalogFare;
  return createSaveChange({ ...fields, kind: 'fare', copiedFromSeason: catalogSeasonLabel });
}
