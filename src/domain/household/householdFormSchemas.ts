import { z } from 'zod';

import { createTextFieldSchema, optionalAmountFieldSchema } from '../formSchemas';
import { MAX_PROFILE_NAME_LENGTH, MAX_SEASON_LABEL_LENGTH } from '../inputLimits';
import { parseAmountCents } from '../money';
import { isoDateSchema, ticketTypeSchema } from '../recordSchemas';

const MAX_INCREASE_BASIS_POINTS = 10_000;

const passSchema = z
  .object({
    /** The season id in a profile form, and the profile id in a season form. */
    targetId: z.string(),
    hasPass: z.boolean(),
    ticketType: ticketTypeSchema,
    priceText: z.string(),
  })
  .transform(({ targetId, hasPass, ticketType, priceText }, context) => {
    if (!hasPass) return { targetId, terms: undefined };
    const result = parseAmountCents(priceText);
    if (result.success) return { targetId, terms: { ticketType, priceCents: result.amountCents } };
    context.addIssue({ code: 'custom', path: ['priceText'], message: result.errorCode });
    return z.NEVER;
  });

const profileNameSchema = createTextFieldSchema(MAX_PROFILE_NAME_LENGTH);

export const profileFormSchema = z.object({
  name: profileNameSchema,
  color: z.string(),
  /** Applies when `passes` contains no pass. */
  ticketType: ticketTypeSchema,
  /** Newest season first. */
  passes: z.array(passSchema),
});

export const seasonFormSchema = z
  .object({
    label: createTextFieldSchema(MAX_SEASON_LABEL_LENGTH),
    startDate: isoDateSchema,
    endDate: isoDateSchema,
    passes: z.array(passSchema),
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: 'dateOrder',
  });

export const seasonCreateFormSchema = seasonFormSchema.safeExtend({
  shouldCopyFares: z.boolean(),
  shouldCopyBonuses: z.boolean(),
  /** Entered as a percentage with up to two decimals; parsed to basis points. */
  fareIncrease: z
    .string()
    .transform((text) => text.replace(/%\s*$/, ''))
    .pipe(optionalAmountFieldSchema)
    .pipe(z.number().max(MAX_INCREASE_BASIS_POINTS, 'tooLarge').optional()),
});

export const onboardingFormSchema = seasonFormSchema.safeExtend({ name: profileNameSchema });

export type PassInput = z.input<typeof passSchema>;
export type ProfileFormInput = z.input<typeof profileFormSchema>;
export type ProfileFormValues = z.output<typeof profileFormSchema>;
export type SeasonFormInput = z.input<typeof seasonFormSchema>;
export type SeasonFormValues = z.output<typeof seasonFormSchema>;
export type SeasonCreateFormInput = z.input<typeof seasonCreateFormSchema>;
export type SeasonCreateFormValues = z.output<typeof seasonCreateFormSchema>;
export type OnboardingFormValues = z.output<typeof onboardingFormSchema>;
export type OnboardingFormInput = z.input<typeof onboardingFormSchema>;
