import { z } from 'zod';

import { MAX_LIMIT_PER_SEASON } from './inputLimits';
import { parseAmountCents, type AmountErrorCode } from './money';

/** The `message` of a form issue is one of these codes, optionally followed by `:` and a maximum. */
export type FieldErrorCode =
  AmountErrorCode | 'required' | 'tooLong' | 'limit' | 'url' | 'dateOrder';

export const optionalAmountFieldSchema = z
  .string()
  .trim()
  .transform((text, context) => {
    if (text === '') return undefined;
    const result = parseAmountCents(text);
    if (result.success) return result.amountCents;
    context.addIssue({ code: 'custom', message: result.errorCode });
    return z.NEVER;
  });

export const optionalLimitFieldSchema = z
  .string()
  .trim()
  .regex(/^\d*$/, 'limit')
  .transform((text) => (text === '' ? undefined : Number(text)))
  .pipe(z.int('limit').min(1, 'limit').max(MAX_LIMIT_PER_SEASON, 'limit').optional());

export function createTextFieldSchema(maximumLength: number) {
  return z.string().trim().min(1, 'required').max(maximumLength, `tooLong:${maximumLength}`);
}

export function createOptionalTextFieldSchema(maximumLength: number) {
  return z
    .string()
    .trim()
    .max(maximumLength, `tooLong:${maximumLength}`)
    .transform((text) => text || undefined);
}
