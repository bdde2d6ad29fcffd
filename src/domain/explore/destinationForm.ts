import { z } from 'zod';

import { getCoordinates, type Destination } from '../destinations';
import { CATEGORIES } from '../enums';
import {
  createOptionalTextFieldSchema,
  createTextFieldSchema,
  optionalLimitFieldSchema,
} from '../formSchemas';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH, MAX_URL_LENGTH } from '../inputLimits';

const HTTP_SCHEME = /^https?:\/\//i;
/** An http(s) URL whose host has a dot and no credentials. */
const WEBSITE_URL = /^https?:\/\/[^\s/\\?#@:.]+(\.[^\s/\\?#@:.]+)+(:\d+)?([/?#]\S*)?$/i;

const websiteFieldSchema = z
  .string()
  .trim()
  .transform((text) => (text === '' || HTTP_SCHEME.test(text) ? text : `https://${text}`))
  .pipe(createOptionalTextFieldSchema(MAX_URL_LENGTH))
  .refine((url) => url === undefined || WEBSITE_URL.test(url), 'url');

export const destinationFormSchema = z.object({
  name: createTextFieldSchema(MAX_TITLE_LENGTH),
  category: z.enum(CATEGORIES),
  town: createOptionalTextFieldSchema(MAX_TITLE_LENGTH),
  position: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  website: websiteFieldSchema,
  entryLimitPerSeason: optionalLimitFieldSchema,
  notes: createOptionalTextFieldSchema(MAX_NOTE_LENGTH),
});

export type DestinationFormValues = z.input<typeof destinationFormSchema>;
export type DestinationInput = z.output<typeof destinationFormSchema>;

export function createDestinationFormValues(destination?: Destination): DestinationFormValues {
  return {
    name: destination?.name ?? '',
    category: destination?.category ?? 'other',
    town: destination?.town ?? '',
    position: (destination && getCoordinates(destination)) ?? null,
    website: destination?.website ?? '',
    entryLimitPerSeason: String(destination?.entryLimitPerSeason ?? ''),
    notes: destination?.notes ?? '',
  };
}
