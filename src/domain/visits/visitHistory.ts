import { getPeriod, type Destination } from '../destinations';
import { groupByKey } from '../groupByKey';
import type { IsoDate } from '../isoDate';
import type { DayLedger } from '../ledger';
import type { Visit } from '../records';
import { normalizeText } from '../textSearch';

const MAX_REPEAT_COUNT = 4;
const REPEAT_SCAN_COUNT = 40;
const COMPANION_SCAN_COUNT = 200;

/** Returns at most `maximumCount` visits, latest first. `days` is in chronological order. */
export function listLatestVisits(days: readonly DayLedger[], maximumCount: number): Visit[] {
  const visits: Visit[] = [];
  for (let index = days.length - 1; index >= 0 && visits.length < maximumCount; index -= 1) {
    visits.push(...(days[index]?.visits.slice(visits.length - maximumCount).reverse() ?? []));
  }
  return visits;
}

/** Returns the latest visit to `destination` in the period of `date`, in any season. */
export function findPreviousVisit(
  days: readonly DayLedger[],
  destination: Destination,
  date: IsoDate,
  excludedVisitId: string,
): Visit | undefined {
  const period = getPeriod(date, destination);
  const isMatch = (visit: Visit) =>
    visit.destinationId === destination.id && visit.id !== excludedVisitId;
  return days
    .findLast(
      (day) =>
        day.byDestinationId.has(destination.id) &&
        getPeriod(day.date, destination) === period &&
        day.visits.some(isMatch),
    )
    ?.visits.findLast(isMatch);
}

function listDistinctItems<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  return [...groupByKey(items, getKey).values()].flatMap((group) => group.slice(0, 1));
}

/** Visits with the same destination and profiles share a key. */
export function getRepeatKey({ destinationId, attendees }: Visit): string {
  return [destinationId, ...attendees.map(({ profileId }) => profileId).sort()].join('/');
}

/**
 * Returns the latest distinct visits. Repeating one of them leaves the result unchanged until the
 * next day, so the second tap of a double tap cannot log a different visit.
 */
export function listRepeatableVisits(
  days: readonly DayLedger[],
  today: IsoDate,
  isRepeatable: (visit: Visit) => boolean,
): Visit[] {
  const listCandidates = (candidateDays: readonly DayLedger[]) =>
    listDistinctItems(
      listLatestVisits(candidateDays, REPEAT_SCAN_COUNT).filter(isRepeatable),
      getRepeatKey,
    );
  const earlierVisits = listCandidates(days.filter(({ date }) => date < today)).slice(
    0,
    MAX_REPEAT_COUNT,
  );
  const earlierKeys = earlierVisits.map(getRepeatKey);
  return listCandidates(days.filter(({ date }) => date === today))
    .filter((visit) => !earlierKeys.includes(getRepeatKey(visit)))
    .concat(earlierVisits)
    .slice(0, MAX_REPEAT_COUNT);
}

/** Returns distinct companions, latest first. */
export function listRecentCompanions(days: readonly DayLedger[]): string[] {
  return listDistinctItems(
    listLatestVisits(days, COMPANION_SCAN_COUNT).flatMap((visit) => visit.companion ?? []),
    normalizeText,
  );
}
