import { millisecondsInHour, millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';
import { FieldValue, type Firestore, Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { Forecast } from '../../../src/domain/forecast';
import { CallableError } from '../../../src/domain/server/CallableError';
import { commitIfUnchanged } from '../commitIfUnchanged';
import { ConflictError, retryOnConflict } from '../retryOnConflict';
import type { ProviderResult } from './fetchDailyForecasts';
import { getUtcDate } from './getUtcDate';

export const MAX_DAILY_PROVIDER_CALL_COUNT = 5_000;
/** Longer than the provider timeout. */
const LEASE_DURATION_MS = 7_000;

interface CacheEntry {
  /** Null while one request holds the lease to call the provider; empty after a failed call. */
  forecastsByDate: Record<string, Forecast> | null;
  expiresAt: Timestamp;
}

function createExpiry(durationMs: number): Timestamp {
  return Timestamp.fromMillis(Date.now() + durationMs);
}

/** Counts one provider call. Reading after the increment keeps concurrent requests within the limit. */
async function reserveProviderCall(firestore: Firestore): Promise<boolean> {
  const usage = firestore.collection('forecastUsage').doc(getUtcDate(0));
  await usage.set(
    { callCount: FieldValue.increment(1), expiresAt: createExpiry(millisecondsInWeek) },
    { merge: true },
  );
  return ((await usage.get()).get('callCount') as number) <= MAX_DAILY_PROVIDER_CALL_COUNT;
}

/** Returns the forecasts of `locationKey`. On a miss, one request calls the provider and the others wait. */
export function loadCachedForecasts(
  firestore: Firestore,
  locationKey: string,
  fetchForecasts: () => Promise<ProviderResult>,
): Promise<Record<string, Forecast>> {
  const reference = firestore.collection('forecastCache').doc(locationKey);

  async function storeForecasts(forecastsByDate: Record<string, Forecast>, durationMs: number) {
    await reference.set({
      forecastsByDate,
      expiresAt: createExpiry(durationMs),
    } satisfies CacheEntry);
    return forecastsByDate;
  }

  return retryOnConflict(async () => {
    const snapshot = await reference.get();
    const entry = snapshot.data() as CacheEntry | undefined;
    if (entry && entry.expiresAt.toMillis() > Date.now()) {
      if (entry.forecastsByDate === null) throw new ConflictError();
      return entry.forecastsByDate;
    }

    const lease: CacheEntry = { forecastsByDate: null, expiresAt: createExpiry(LEASE_DURATION_MS) };
    await commitIfUnchanged(firestore.batch(), snapshot, lease);
    if (!(await reserveProviderCall(firestore))) {
      await reference.delete();
      throw new CallableError(
        'forecastLimitReached',
        `the limit of ${MAX_DAILY_PROVIDER_CALL_COUNT} provider calls per day is reached`,
      );
    }

    const result = await fetchForecasts();
    if ('forecastsByDate' in result)
      return storeForecasts(result.forecastsByDate, millisecondsInHour);
    logger.warn('Weather provider request failed', result);
    // Status 400 would recur for the same request.
    return storeForecasts({}, result.failure === 400 ? millisecondsInHour : millisecondsInMinute);
  });
}
