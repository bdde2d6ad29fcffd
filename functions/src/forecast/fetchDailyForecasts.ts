import { z } from 'zod';

import { type Forecast, forecastSchema } from '../../../src/domain/forecast';
import { isoDateSchema } from '../../../src/domain/recordSchemas';

const DEFAULT_TIMEOUT_MS = 5_000;
const DAILY_VARIABLES = {
  temperature_2m_max: z.array(forecastSchema.shape.maxTemp),
  precipitation_probability_max: z.array(forecastSchema.shape.precipProb),
  weather_code: z.array(forecastSchema.shape.weatherCode),
};
const responseSchema = z.object({
  daily: z.object({ time: z.array(isoDateSchema), ...DAILY_VARIABLES }),
});

export interface WeatherConfig {
  baseUrl: string;
  apiKey?: string;
  timeoutMs?: number;
}

export interface ForecastQuery {
  latitude: string;
  longitude: string;
  startDate: string;
  endDate: string;
}

export type ProviderResult =
  | { forecastsByDate: Record<string, Forecast> }
  /** The HTTP status or the error's name. An error's message could contain the API key. */
  | { failure: number | string };

function createRequestUrl({ baseUrl, apiKey }: WeatherConfig, query: ForecastQuery): URL {
  const parameters = new URLSearchParams({
    latitude: query.latitude,
    longitude: query.longitude,
    daily: Object.keys(DAILY_VARIABLES).join(','),
    timezone: 'Europe/Vienna',
    start_date: query.startDate,
    end_date: query.endDate,
    ...(apiKey && { apikey: apiKey }),
  });
  return new URL(`/v1/forecast?${parameters.toString()}`, baseUrl);
}

/** Sends one request to Open-Meteo, without retry. */
export async function fetchDailyForecasts(
  config: WeatherConfig,
  query: ForecastQuery,
): Promise<ProviderResult> {
  const url = createRequestUrl(config, query);
  try {
    const response = await fetch(url, {
      signal: AbortSignal.timeout(config.timeoutMs ?? DEFAULT_TIMEOUT_MS),
    });
    const body = await response.text();
    if (!response.ok) return { failure: response.status };

    const { daily } = responseSchema.parse(JSON.parse(body));
    const forecastsByDate: Record<string, Forecast> = {};
    for (const [index, date] of daily.time.entries())
      forecastsByDate[date] = {
        maxTemp: daily.temperature_2m_max[index] ?? null,
        precipProb: daily.precipitation_probability_max[index] ?? null,
        weatherCode: daily.weather_code[index] ?? null,
      };
    return { forecastsByDate };
  } catch (error) {
    return { failure: (error as Error).name };
  }
}
