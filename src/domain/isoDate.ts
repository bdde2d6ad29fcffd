import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** Calendar date without a time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type IsoDate = string;
/** Calendar month as `YYYY-MM`. */
export type IsoMonth = string;

/** An import or a link can supply these dates, so date arithmetic clamps its result to them. */
const MIN_ISO_DATE = '0000-01-01';
const MAX_ISO_DATE = '9999-12-31';
const MIN_TIME_MS = Date.parse(MIN_ISO_DATE);
const MAX_TIME_MS = Date.parse(MAX_ISO_DATE);

/** Returns the calendar date of `instant` in the device's time zone. */
export function formatIsoDate(instant: Date | number): IsoDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the start of `date` in the device's time zone. */
export function parseIsoDate(date: IsoDate): Date {
  return parseISO(date);
}

/** `monthAndDay` is `MM-DD`. */
export function createIsoDate(year: number, monthAndDay: string): IsoDate {
  if (year < getYear(MIN_ISO_DATE)) return MIN_ISO_DATE;
  if (year > getYear(MAX_ISO_DATE)) return MAX_ISO_DATE;
  return `${String(year).padStart(4, '0')}-${monthAndDay}`;
}

/** `Date.parse` reads a date without a time as UTC, where every day has the same length. */
export function addCalendarDays(date: IsoDate, dayCount: number): IsoDate {
  const timeMs = Date.parse(date) + dayCount * millisecondsInDay;
  return new Date(Math.min(Math.max(timeMs, MIN_TIME_MS), MAX_TIME_MS)).toISOString().slice(0, 10);
}

/** The result is negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

export function getIsoMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

/** Returns 1 for January through 12 for December. */
export function getMonthNumber(date: IsoDate): number {
  return Number(date.slice(5, 7));
}
