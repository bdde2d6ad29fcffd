import { addMonths } from 'date-fns/addMonths';

import {
  addCalendarDays,
  formatIsoDate,
  getIsoMonth,
  parseIsoDate,
  type IsoDate,
} from '../isoDate';
import { compareStrings } from '../ordering';
import type { ProfileAliases } from '../profileAliases';
import type { Trip } from '../records';

const WEEKEND_DAY_INDEXES = [6, 0];

export function compareTrips(left: Trip, right: Trip): number {
  return compareStrings(left.date, right.date) || compareStrings(left.id, right.id);
}

/** `overdue` is a planned trip whose date has passed. */
export function getTripState(trip: Trip, today: IsoDate): Trip['status'] | 'overdue' {
  return trip.status === 'planned' && trip.date < today ? 'overdue' : trip.status;
}

/** Follows merged profiles and omits deleted ones. */
export function resolveTripProfileIds(trip: Trip, aliases: ProfileAliases): string[] {
  return [...new Set(trip.profileIds.flatMap((profileId) => aliases[profileId] ?? []))];
}

export function getDefaultTripDate(today: IsoDate): IsoDate {
  return addCalendarDays(today, 1);
}

/** Returns today, tomorrow and the weekend days within the following week. */
export function listSuggestedDates(today: IsoDate): IsoDate[] {
  return Array.from({ length: 9 }, (_, dayCount) => addCalendarDays(today, dayCount)).filter(
    (date, dayCount) => dayCount <= 1 || WEEKEND_DAY_INDEXES.includes(parseIsoDate(date).getDay()),
  );
}

/** Returns the date to select after paging from `date`: `today` if the new month has it, else the 1st. */
export function getAdjacentMonthDate(date: IsoDate, direction: 1 | -1, today: IsoDate): IsoDate {
  const month = getIsoMonth(formatIsoDate(addMonths(parseIsoDate(date), direction)));
  return month === getIsoMonth(today) ? today : `${month}-01`;
}
