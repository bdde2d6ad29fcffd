import type { Firestore } from 'firebase-admin/firestore';

import type { Forecast } from '../../../src/domain/forecast';
import { CallableError } from '../../../src/domain/server/CallableError';
import type { CallableRequest } from '../../../src/domain/server/protocol';
import type { ForecastQuery, ProviderResult } from './fetchDailyForecasts';
import { getUtcDate } from './getUtcDate';
import { loadCachedForecasts } from './loadCachedForecasts';

const ALPINE_BOUNDS = { south: 43.5, north: 48.5, west: 5, east: 16.5 };
/** Two decimals are about 1 km, the resolution of the provider's finest Alpine model. */
const COORDINATE_DECIMALS = 2;

export async function getForecast(
  firestore: Firestore,
  fetchForecasts: (query: ForecastQuery) => Promise<ProviderResult>,
  { lat, lng, date }: CallableRequest<'forecast'>,
): Promise<Forecast> {
  const { south, north, west, east } = ALPINE_BOUNDS;
  if (lat < south || lat > north || lng < west || lng > east)
    throw new CallableError(
      'locationOutOfRange',
      `lat must be in [${south}, ${north}] and lng in [${west}, ${east}], received ${lat}, ${lng}`,
    );

  // The app asks for 0 to 7 days after its local date, which is within one day of the UTC date.
  const [firstDate, lastDate] = [getUtcDate(-1), getUtcDate(8)];
  if (date < firstDate || date > lastDate)
    throw new CallableError(
      'dateOutOfRange',
      `date must be in [${firstDate}, ${lastDate}], received ${date}`,
    );

  const latitude = lat.toFixed(COORDINATE_DECIMALS);
  const longitude = lng.toFixed(COORDINATE_DECIMALS);
  const forecastsByDate = await loadCachedForecasts(firestore, `${latitude}_${longitude}`, () =>
    // The additional day keeps a cache entry complete after midnight.
    fetchForecasts({ latitude, longitude, startDate: firstDate, endDate: getUtcDate(9) }),
  );
  const forecast = forecastsByDate[date];
  if (!forecast)
    throw new CallableError('forecastUnavailable', `the provider returned no forecast for ${date}`);
  return forecast;
}
