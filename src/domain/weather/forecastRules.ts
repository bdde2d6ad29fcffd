import type { Coordinates } from '../destinations';
import type { WeatherCacheEntry } from '../forecast';
import { addCalendarDays, type IsoDate } from '../isoDate';

export interface ForecastTarget {
  /** Only a cache key; it need not be the id of a destination. */
  destinationId: string;
  coordinates: Coordinates | undefined;
  date: IsoDate;
}

const FORECAST_RANGE_DAYS = 7;
const REFRESH_AGE_MS = 30 * 60_000;
const MAX_AGE_MS = 6 * 60 * 60_000;

/** Returns the first day on which a forecast for `date` exists. */
export function getFirstForecastDate(date: IsoDate): IsoDate {
  return addCalendarDays(date, -FORECAST_RANGE_DAYS);
}

export function isInForecastRange(date: IsoDate, today: IsoDate): boolean {
  return getFirstForecastDate(date) <= today && today <= date;
}

/** A `stale` entry is shown while it is refetched; an `expired` or missing one is not shown. */
export function getCacheFreshness(
  entry: Pick<WeatherCacheEntry, 'fetchedAt'> | undefined,
  nowMs: number,
): 'fresh' | 'stale' | 'expired' {
  // The absolute value also expires an entry after the device clock was set back.
  const ageMs = entry ? Math.abs(nowMs - entry.fetchedAt) : Infinity;
  if (ageMs > MAX_AGE_MS) return 'expired';
  return ageMs > REFRESH_AGE_MS ? 'stale' : 'fresh';
}
