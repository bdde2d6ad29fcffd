import type { Forecast, WeatherCacheEntry } from '../../domain/forecast';
import { getCacheFreshness, type ForecastTarget } from '../../domain/weather/forecastRules';
import { defineDeviceValue } from '../device/defineDeviceValue';
import type { AppThunk, RootState } from '../storeTypes';

const { selectValue: selectWeatherCache, updateValue: updateWeatherCache } = defineDeviceValue<{
  entries: Record<string, WeatherCacheEntry>;
}>('weatherCache', { entries: {} });

/** Includes the coordinates, so that moving a destination invalidates its entries. */
export function getWeatherCacheKey({ destinationId, coordinates, date }: ForecastTarget): string {
  return [destinationId, coordinates?.lat, coordinates?.lng, date].join('|');
}

/** The entry can be expired; see `getCacheFreshness`. */
export function selectWeatherCacheEntry(
  state: RootState,
  target: ForecastTarget,
): WeatherCacheEntry | undefined {
  return selectWeatherCache(state).entries[getWeatherCacheKey(target)];
}

/** Stores `forecast` and evicts the expired entries. */
export function cacheForecast(target: ForecastTarget, forecast: Forecast): AppThunk {
  const { destinationId, date } = target;
  const fetchedAt = Date.now();
  return updateWeatherCache(({ entries }) => ({
    entries: {
      ...Object.fromEntries(
        Object.entries(entries).filter(
          ([, entry]) => getCacheFreshness(entry, fetchedAt) !== 'expired',
        ),
      ),
      [getWeatherCacheKey(target)]: { ...forecast, destinationId, date, fetchedAt },
    },
  }));
}
