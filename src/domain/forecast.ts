import { z } from 'zod';

import { idSchema, isoDateSchema } from './recordSchemas';

/** Response of the `forecast` callable. A value that the provider lacks is null, never 0. */
export const forecastSchema = z.object({
  maxTemp: z.number().nullable(),
  precipProb: z.int().min(0).max(100).nullable(),
  weatherCode: z.int().nullable(),
});
export type Forecast = z.infer<typeof forecastSchema>;

export const weatherCacheEntrySchema = forecastSchema.extend({
  destinationId: idSchema,
  date: isoDateSchema,
  fetchedAt: z.int(),
});
export type WeatherCacheEntry = z.infer<typeof weatherCacheEntrySchema>;
