import { MAX_AMOUNT_CENTS } from './inputLimits';

export type AmountErrorCode = 'empty' | 'malformed' | 'ambiguous' | 'negative' | 'tooLarge';
export type AmountParseResult =
  { success: true; amountCents: number } | { success: false; errorCode: AmountErrorCode };

const CURRENCY_AFFIX = /^(?:€|euro?)\s*|\s*(?:€|euro?)$/gi;
const NEGATIVE_AMOUNT = /^[-−–].*\d|^\(.*\d.*\)$|\d[-−–]$/;
/** Matches the suffix of whole amounts written as `12,-`. */
const DASH_FRACTION = /[.,][-−–—]{1,2}$/;
/** `1.234` is either one thousand or a fraction of a cent, depending on the writer's locale. */
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED_AMOUNT = /^(\d*)(?:[.,](\d{0,2})0*)?$/;
const GROUPED_AMOUNT = /^([1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{0,2}))?$/;

/** Parses a euro amount with a decimal comma or point, optional grouping and optional currency. */
export function parseAmountCents(text: string): AmountParseResult {
  const numberText = text
    .trim()
    .replace(CURRENCY_AFFIX, '')
    .replace(DASH_FRACTION, (suffix) => suffix.charAt(0));
  if (numberText === '') return { success: false, errorCode: 'empty' };
  if (NEGATIVE_AMOUNT.test(numberText)) return { success: false, errorCode: 'negative' };
  if (AMBIGUOUS_AMOUNT.test(numberText)) return { success: false, errorCode: 'ambiguous' };

  const match = UNGROUPED_AMOUNT.exec(numberText) ?? GROUPED_AMOUNT.exec(numberText);
  if (!match || !/\d/.test(numberText)) return { success: false, errorCode: 'malformed' };

  const euroDigits = (match[1] ?? '').replace(/\D/g, '');
  const centDigits = (match.at(-1) ?? '').padEnd(2, '0');
  const amountCents = Number(euroDigits + centDigits);
  return amountCents > MAX_AMOUNT_CENTS
    ? { success: false, errorCode: 'tooLarge' }
    : { success: true, amountCents };
}
