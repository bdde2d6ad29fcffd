import { v4 as createUuid } from 'uuid';

import type { FareRecord } from './records';

const SCOPE_SEPARATOR = '~';

export function createRandomId(): string {
  return createUuid();
}

export function getDefaultSeasonId(startYear: number): string {
  return `season-${startYear}`;
}

/**
 * Returns the id of a pass (`sourceId` is the profile id), fare or bonus within one season. The id
 * is deterministic, so two devices that start the same season share one set of records.
 */
export function getSeasonScopedId(seasonId: string, sourceId: string): string {
  return `${seasonId}${SCOPE_SEPARATOR}${sourceId}`;
}

/** Inverse of `getSeasonScopedId`: the part of the id that is constant across seasons. */
export function getSourceId(seasonScopedId: string): string {
  return seasonScopedId.slice(seasonScopedId.indexOf(SCOPE_SEPARATOR) + 1);
}

/** A fare with the product `custom` takes a random source id instead. */
export function getFareSourceId(
  fare: Pick<FareRecord, 'destinationId' | 'product' | 'period' | 'ticketType'>,
): string {
  return `${fare.destinationId}.${fare.product}.${fare.period}.${fare.ticketType}`;
}
