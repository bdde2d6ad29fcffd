import { MAX_AMOUNT_CENTS } from './inputLimits';

export type AmountErrorCode = 'empty' | 'malformed' | 'ambiguous' | 'negative' | 'tooLarge';
export type AmountParseResult =
  { success: true; amountCents: number } | { success: false; errorCode: AmountErrorCode };
export type DecimalSeparator = ',' | '.';

const CURRENCY_AFFIX = /^(?:€|euro?)\s*|\s*(?:€|euro?)$/gi;
const NEGATIVE_AMOUNT = /^[-−–].*\d|^\(.*\d.*\)$|\d[-−–]$/;
/** Matches the suffix of whole amounts written as `12,-`. */
const DASH_FRACTION = /[.,][-−–—]{1,2}$/;
/** `1.234` is either one thousand or a fraction of a cent, depending on the writer's locale. */
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED_AMOUNT = /^(\d*)(?:([.,])(\d*))?$/;
const GROUPED_AMOUNT = /^([1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)([.,])(\d*))?$/;
/** Bounds the backtracking of the patterns above. */
const MAX_TEXT_LENGTH = 64;

function stripAffixes(text: string): string {
  return text.replace(CURRENCY_AFFIX, '').replace(DASH_FRACTION, (suffix) => suffix.charAt(0));
}

function splitDigits(numberText: string) {
  const match = UNGROUPED_AMOUNT.exec(numberText) ?? GROUPED_AMOUNT.exec(numberText);
  if (!match || !/\d/.test(numberText)) return undefined;
  return {
    euroDigits: (match[1] ?? '').replace(/\D/g, ''),
    separator: match.at(-2) as DecimalSeparator | undefined,
    fractionDigits: match.at(-1) ?? '',
  };
}

/**
 * Parses a euro amount with a decimal comma or point, optional grouping and optional currency. A known
 * `decimalSeparator` resolves `1.234`, and rounds fractions of a cent, which spreadsheet formulas leave.
 */
export function parseAmountCents(
  text: string,
  decimalSeparator?: DecimalSeparator,
): AmountParseResult {
  if (text.trim().length > MAX_TEXT_LENGTH) return { success: false, errorCode: 'malformed' };
  let numberText = stripAffixes(text.trim());
  if (numberText === '') return { success: false, errorCode: 'empty' };
  if (NEGATIVE_AMOUNT.test(numberText)) return { success: false, errorCode: 'negative' };
  if (AMBIGUOUS_AMOUNT.test(numberText)) {
    if (!decimalSeparator) return { success: false, errorCode: 'ambiguous' };
    if (!numberText.includes(decimalSeparator)) numberText += decimalSeparator;
  }

  const digits = splitDigits(numberText);
  if (!digits) return { success: false, errorCode: 'malformed' };
  const fractionDigits = digits.fractionDigits.padEnd(3, '0');
  if (/[1-9]/.test(fractionDigits.slice(2)) && digits.separator !== decimalSeparator)
    return { success: false, errorCode: 'malformed' };

  const amountCents = Math.round(Number(digits.euroDigits + fractionDigits.slice(0, 3)) / 10);
  return amountCents > MAX_AMOUNT_CENTS
    ? { success: false, errorCode: 'tooLarge' }
    : { success: true, amountCents };
}

/** Returns the decimal separator on which all unambiguous amounts among `texts` agree. */
export function detectDecimalSeparator(texts: Iterable<string>): DecimalSeparator | undefined {
  const separators = new Set<DecimalSeparator>();
  for (const text of texts) {
    if (text.length > MAX_TEXT_LENGTH) continue;
    const numberText = stripAffixes(text.trim());
    const separator = splitDigits(numberText)?.separator;
    if (separator && !AMBIGUOUS_AMOUNT.test(numberText)) separators.add(separator);
  }
  return separators.size === 1 ? [...separators][0] : undefined;
}
