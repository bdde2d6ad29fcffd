import type { z } from 'zod';

import { createOptionalTextFieldSchema } from '../formSchemas';
import { MAX_NOTE_LENGTH } from '../inputLimits';
import { tripSchema } from '../recordSchemas';

export const tripFormSchema = tripSchema
  .pick({ destinationId: true, date: true, profileIds: true, reminder: true })
  .extend({ note: createOptionalTextFieldSchema(MAX_NOTE_LENGTH) });

export type TripFormInput = z.input<typeof tripFormSchema>;
export type TripFormOutput = z.output<typeof tripFormSchema>;
