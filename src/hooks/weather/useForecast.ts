import { skipToken, useQuery } from '@tanstack/react-query';

import type { WeatherCacheEntry } from '../../domain/forecast';
import {
  getCacheFreshness,
  isInForecastRange,
  type ForecastTarget,
} from '../../domain/weather/forecastRules';
import { callFunction } from '../../services/firebase/callFunction';
import { selectToday } from '../../store/runtimeSlice';
import {
  cacheForecast,
  getWeatherCacheKey,
  selectWeatherCacheEntry,
} from '../../store/weather/weatherCache';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useClockValue } from '../useClockValue';
import { useForegroundEffect } from '../useForegroundEffect';
import { useServices } from '../useServices';

interface ForecastResult {
  /** `unconfigured` is a build without a server; `unreachable` is an offline or failed request. */
  status: 'available' | 'loading' | 'noCoordinates' | 'unconfigured' | 'outOfRange' | 'unreachable';
  /** Defined exactly when `status` is `available`. */
  forecast: WeatherCacheEntry | undefined;
  refetchForecast: () => void;
}

/** Returns the cached forecast of `target`, and requests it while it is missing or stale. */
export function useForecast(target: ForecastTarget): ForecastResult {
  const { coordinates, date } = target;
  const dispatch = useAppDispatch();
  const { connectFirebase } = useServices();
  const isInRange = isInForecastRange(date, useAppSelector(selectToday));
  const entry = useAppSelector((state) => selectWeatherCacheEntry(state, target));
  const freshness = useClockValue((nowMs) => getCacheFreshness(entry, nowMs));

  const { isEnabled, isFetching, refetch } = useQuery({
    queryKey: ['forecast', getWeatherCacheKey(target)],
    queryFn:
      connectFirebase && coordinates
        ? async () => {
            const request = { lat: coordinates.lat, lng: coordinates.lng, date };
            const forecast = await callFunction(connectFirebase(), 'forecast', request);
            await dispatch(cacheForecast(target, forecast));
            return forecast;
          }
        : skipToken,
    enabled: isInRange && freshness !== 'fresh',
    // The reported connection state can be wrong, so the request is attempted regardless.
    networkMode: 'offlineFirst',
    retry: false,
    // The store holds the cache.
    gcTime: 0,
  });

  function refetchForecast(): void {
    if (isEnabled) void refetch({ cancelRefetch: false });
  }
  useForegroundEffect(refetchForecast);

  function getStatus(): ForecastResult['status'] {
    if (!coordinates) return 'noCoordinates';
    if (!isInRange) return 'outOfRange';
    if (freshness !== 'expired') return 'available';
    if (!connectFirebase) return 'unconfigured';
    return isFetching ? 'loading' : 'unreachable';
  }

  const status = getStatus();
  return { status, forecast: status === 'available' ? entry : undefined, refetchForecast };
}
