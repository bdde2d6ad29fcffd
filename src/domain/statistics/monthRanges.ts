import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

import {
  countDaysBetween,
  formatIsoDate,
  getIsoMonth,
  parseIsoDate,
  type IsoMonth,
} from '../isoDate';
import type { DateRange } from '../seasons';

/** The part of a calendar month that lies within a date range. */
export interface MonthRange extends DateRange {
  month: IsoMonth;
  dayCount: number;
}

/** Returns an empty list when `range.endDate` precedes `range.startDate`. */
export function splitIntoMonths(range: DateRange): MonthRange[] {
  if (range.endDate < range.startDate) return [];
  const months = eachMonthOfInterval({
    start: parseIsoDate(range.startDate),
    end: parseIsoDate(range.endDate),
  });
  return months.map((monthStart, index) => {
    const startDate = index === 0 ? range.startDate : formatIsoDate(monthStart);
    const endDate =
      index === months.length - 1 ? range.endDate : formatIsoDate(lastDayOfMonth(monthStart));
    return {
      month: getIsoMonth(startDate),
      startDate,
      endDate,
      dayCount: countDaysBetween(startDate, endDate) + 1,
    };
  });
}
