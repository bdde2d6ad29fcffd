import { createIsoDate, getMonthNumber, getYear, type IsoDate } from './isoDate';
import { compareStrings } from './ordering';
import { getDefaultSeasonId } from './recordIds';
import type { Season, Unstamped } from './records';

export type DateRange = Pick<Season, 'startDate' | 'endDate'>;

const SEASON_START_MONTH = 10;

export function containsDate(range: DateRange, date: IsoDate): boolean {
  return range.startDate <= date && date <= range.endDate;
}

export function areRangesOverlapping(left: DateRange, right: DateRange): boolean {
  return left.startDate <= right.endDate && right.startDate <= left.endDate;
}

export function compareSeasons(left: Season, right: Season): number {
  return compareStrings(left.startDate, right.startDate) || compareStrings(left.id, right.id);
}

/** `seasons` must be in `compareSeasons` order; where synced seasons overlap, the first one applies. */
export function findSeasonByDate(seasons: readonly Season[], date: IsoDate): Season | undefined {
  return seasons.find((season) => containsDate(season, date));
}

/** Returns the season that contains `today`, else the latest started one, else the first upcoming one. */
export function findCurrentSeason(seasons: readonly Season[], today: IsoDate): Season | undefined {
  return (
    findSeasonByDate(seasons, today) ??
    seasons.findLast((season) => season.startDate <= today) ??
    seasons[0]
  );
}

/** Returns the pass year, 1 October to 30 September, that contains `date`. */
export function getPassYearRange(date: IsoDate): DateRange {
  const startYear = getPassStartYear(date);
  return {
    startDate: createIsoDate(startYear, '10-01'),
    endDate: createIsoDate(startYear + 1, '09-30'),
  };
}

export function getPassStartYear(date: IsoDate): number {
  return getYear(date) - (getMonthNumber(date) < SEASON_START_MONTH ? 1 : 0);
}

export function formatSeasonLabel(startYear: number): string {
  return `${startYear}/${String(startYear + 1).slice(-2)}`;
}

/** The id is deterministic and differs from every id in `existingSeasons`. */
export function createSeason(
  range: DateRange,
  existingSeasons: readonly Pick<Season, 'id'>[],
): Unstamped<Season> {
  const startYear = getYear(range.startDate);
  const defaultId = getDefaultSeasonId(startYear);
  const existingIds = new Set(existingSeasons.map((season) => season.id));
  let id = defaultId;
  for (let suffix = 2; existingIds.has(id); suffix += 1) id = `${defaultId}-${suffix}`;
  return {
    kind: 'season',
    id,
    label: formatSeasonLabel(startYear),
    startDate: range.startDate,
    endDate: range.endDate,
    status: 'active',
  };
}
