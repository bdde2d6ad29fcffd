import { isExists } from 'date-fns/isExists';

import { addCalendarDays, formatIsoDate, type IsoDate } from '../isoDate';
import { getPassStartYear } from '../seasons';
import { normalizeText } from '../textSearch';

export type DateOrder = 'dayFirst' | 'monthFirst';

export interface DateParts {
  year: number | undefined;
  month: number;
  day: number;
  /** `day` and `month` assume day-first order, and the spelling also permits the opposite. */
  isOrderDependent?: boolean;
}

const MAX_TEXT_LENGTH = 60;
const MIN_YEAR = 2000;
const SPREADSHEET_EPOCH = '1899-12-30';
/** In `normalizeText` form. Any prefix of at least three letters matches. */
const MONTH_NAMES = [
  'january janner',
  'february feber',
  'march marz mrz',
  'april',
  'may mai',
  'june juni',
  'july juli',
  'august',
  'september',
  'october oktober',
  'november',
  'december dezember',
].map((names) => names.split(' '));

const WEEKDAY = '(?:mo|di|mi|do|fr|sa|so|tu|we|th|su)[a-z]*\\.?';
const WEEKDAY_AFFIX = new RegExp(`^${WEEKDAY},?\\s*(?:den )?|,?\\s\\(?${WEEKDAY}\\)?$`, 'gi');
const TIME_SUFFIX = /(?:T|,?\s+(?:um |at )?)\d{1,2}:\d{2}.*$/i;
const UTC_TIMESTAMP = /^\d{4}-\d{2}-\d{2}T(?!00:00)[\d:.]+Z$/;
const SERIAL_NUMBER = /^([3-7]\d{4})(?:[.,]\d+)?$/;
const COMPACT_DATE = /^(20\d{2})(\d{2})(\d{2})$/;
const YEAR_FIRST_DATE = /^(\d{4})[-/. ](\d{1,2})[-/. ](\d{1,2})\.?$/;
/** Both separators are equal, because `5-6.12.` is a range of days. */
const YEAR_LAST_DATE = /^(\d{1,2}) ?([-/. ]) ?(\d{1,2})(?: ?(?:\2| ) ?(\d{4}|\d{2})?)?\.?$/;

function parseYear(digits: string | undefined): number | undefined {
  return digits === undefined ? undefined : Number(digits) + (digits.length === 2 ? MIN_YEAR : 0);
}

function parseNamedMonthDate(text: string): DateParts | undefined {
  const normalizedText = normalizeText(text).replace(/(\d)(?:st|nd|rd|th)\b(?: of)?/, '$1');
  const [word = '', ...otherWords] = normalizedText.match(/[a-z]+/g) ?? [];
  const numbers = [...(normalizedText.match(/\d+/g) ?? [])];
  const month = MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word))) + 1;
  if (word.length < 3 || otherWords.length > 0 || month === 0 || numbers.length > 2)
    return undefined;
  const [day, year] = numbers[0]?.length === 4 ? numbers.reverse() : numbers;
  return day && day.length <= 2 ? { year: parseYear(year), month, day: Number(day) } : undefined;
}

/** Splits a date in any usual German or English spelling, without checking that the day exists. */
export function parseDateParts(cell: string): DateParts | undefined {
  if (cell.length > MAX_TEXT_LENGTH) return undefined;
  if (UTC_TIMESTAMP.test(cell) && Date.parse(cell) > 0)
    return parseDateParts(formatIsoDate(Date.parse(cell)));
  const text = cell
    .replace(/^'/, '')
    .replace(/\s+/g, ' ')
    .replace(TIME_SUFFIX, '')
    .replace(WEEKDAY_AFFIX, '');

  const serialMatch = SERIAL_NUMBER.exec(text);
  if (serialMatch)
    return parseDateParts(addCalendarDays(SPREADSHEET_EPOCH, Number(serialMatch[1])));
  const yearFirstMatch = YEAR_FIRST_DATE.exec(text) ?? COMPACT_DATE.exec(text);
  if (yearFirstMatch) {
    const [, year, month, day] = yearFirstMatch;
    return { year: Number(year), month: Number(month), day: Number(day) };
  }
  const yearLastMatch = YEAR_LAST_DATE.exec(text);
  if (!yearLastMatch) return parseNamedMonthDate(text);
  const [, day, separator, month, year] = yearLastMatch;
  return {
    year: parseYear(year),
    month: Number(month),
    day: Number(day),
    isOrderDependent: separator !== '.',
  };
}

export function isAffectedByOrder({ isOrderDependent, day, month }: DateParts): boolean {
  return Boolean(isOrderDependent) && day !== month;
}

/** Returns the one order that fits all `dates`, or undefined when both or neither do. */
export function detectDateOrder(dates: readonly DateParts[]): DateOrder | undefined {
  const affectedDates = dates.filter(
    (parts) =>
      isAffectedByOrder(parts) &&
      Math.min(parts.day, parts.month) <= 12 &&
      Math.max(parts.day, parts.month) <= 31,
  );
  if (affectedDates.length === 0) return 'dayFirst';
  const isDayFirst = affectedDates.some(({ day }) => day > 12);
  const isMonthFirst = affectedDates.some(({ month }) => month > 12);
  if (isDayFirst === isMonthFirst) return undefined;
  return isDayFirst ? 'dayFirst' : 'monthFirst';
}

/** A date without a year falls in the pass year that starts in `passStartYear`. */
export function resolveDate(
  parts: DateParts,
  dateOrder: DateOrder,
  passStartYear: number,
): IsoDate | undefined {
  const isSwapped = parts.isOrderDependent && dateOrder === 'monthFirst';
  const [month, day] = isSwapped ? [parts.day, parts.month] : [parts.month, parts.day];
  const monthAndDay = [month, day].map((value) => String(value).padStart(2, '0')).join('-');
  const isInStartYear = getPassStartYear(`${passStartYear}-${monthAndDay}`) === passStartYear;
  const year = parts.year ?? passStartYear + (isInStartYear ? 0 : 1);
  return year >= MIN_YEAR && isExists(year, month - 1, day) ? `${year}-${monthAndDay}` : undefined;
}
