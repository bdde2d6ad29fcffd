import { z } from 'zod';

import { PERIODS, PRODUCTS, TICKET_TYPES } from '../enums';
import { createOptionalTextFieldSchema, optionalAmountFieldSchema } from '../formSchemas';
import { MAX_TITLE_LENGTH } from '../inputLimits';

export const fareFormSchema = z
  .object({
    product: z.enum(PRODUCTS),
    period: z.enum(PERIODS),
    label: createOptionalTextFieldSchema(MAX_TITLE_LENGTH),
    /** Text in the form, cents after parsing. */
    amounts: z.record(z.enum(TICKET_TYPES), optionalAmountFieldSchema),
  })
  .refine(({ product, label }) => product !== 'custom' || label !== undefined, {
    path: ['label'],
    error: 'required',
  })
  .refine(
    ({ amounts }) => Object.values(amounts).some((amountCents) => amountCents !== undefined),
    {
      path: ['amounts', 'adult'],
      error: 'empty',
    },
  )
  .transform((input) => ({
    ...input,
    label: input.product === 'custom' ? input.label : undefined,
  }));

export type FareFormValues = z.input<typeof fareFormSchema>;
export type FareInput = z.output<typeof fareFormSchema>;
