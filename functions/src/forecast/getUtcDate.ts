import { millisecondsInDay } from 'date-fns/constants';

/** Returns the UTC date `dayOffset` days from now as `YYYY-MM-DD`. */
export function getUtcDate(dayOffset: number): string {
  return new Date(Date.now() + dayOffset * millisecondsInDay).toISOString().slice(0, 10);
}
