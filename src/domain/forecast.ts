import { z } from 'zod';

import type { IsoDate } from './isoDate';

/** Response of the `forecast` callable. A value that the provider lacks is null, never 0. */
export const forecastSchema = z.object({
  maxTemp: z.number().nullable(),
  precipProb: z.int().min(0).max(100).nullable(),
  weatherCode: z.int().nullable(),
});
export type Forecast = z.infer<typeof forecastSchema>;

export interface WeatherCacheEntry extends Forecast {
  destinationId: string;
  date: IsoDate;
  /** Device time, in milliseconds since the Unix epoch. */
  fetchedAt: number;
}
