import { z } from 'zod';

import {
  createOptionalTextFieldSchema,
  createTextFieldSchema,
  optionalAmountFieldSchema,
  optionalLimitFieldSchema,
} from '../formSchemas';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../inputLimits';

const optionalSelectionSchema = z.string().transform((value) => value || undefined);

export const bonusFormSchema = z
  .object({
    title: createTextFieldSchema(MAX_TITLE_LENGTH),
    description: createOptionalTextFieldSchema(MAX_NOTE_LENGTH).transform((text) => text ?? ''),
    town: createOptionalTextFieldSchema(MAX_TITLE_LENGTH),
    discountPercent: optionalLimitFieldSchema.pipe(z.number().max(100, 'limit').optional()),
    discountCents: optionalAmountFieldSchema,
    limitPerSeason: optionalLimitFieldSchema,
    validFrom: optionalSelectionSchema,
    validTo: optionalSelectionSchema,
    destinationId: optionalSelectionSchema,
  })
  .refine(({ validFrom, validTo }) => !validFrom || !validTo || validFrom <= validTo, {
    path: ['validTo'],
    error: 'dateOrder',
  });

export type BonusFormValues = z.input<typeof bonusFormSchema>;
export type BonusInput = z.output<typeof bonusFormSchema>;

export const bonusUseFormSchema = z.object({
  profileIds: z.array(z.string()).min(1, 'required'),
  date: z.string(),
  /** Per profile. */
  amountCents: optionalAmountFieldSchema,
});

export type BonusUseInput = z.output<typeof bonusUseFormSchema>;
