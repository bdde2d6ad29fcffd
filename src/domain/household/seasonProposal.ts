import { addCalendarDays, countDaysBetween, type IsoDate } from '../isoDate';
import type { Season } from '../records';
import {
  findSeasonByDate,
  formatSeasonLabel,
  getPassStartYear,
  getPassYearRange,
} from '../seasons';

export type SeasonSettings = Pick<Season, 'label' | 'startDate' | 'endDate'>;

/** A shorter remainder of a pass year is not proposed as the next season. */
const MIN_NEXT_SEASON_DAY_COUNT = 270;

function findNextSeasonDate(seasons: readonly Season[], today: IsoDate): IsoDate {
  const lastEndDate = seasons
    .map(({ endDate }) => endDate)
    .sort()
    .at(-1);
  if (lastEndDate === undefined) return today;
  const firstFreeDate = addCalendarDays(lastEndDate, 1);
  const passYearEndDate = getPassYearRange(firstFreeDate).endDate;
  const startDate =
    countDaysBetween(firstFreeDate, passYearEndDate) < MIN_NEXT_SEASON_DAY_COUNT
      ? addCalendarDays(passYearEndDate, 1)
      : firstFreeDate;
  return startDate > today ? startDate : today;
}

/**
 * Returns the pass year that contains `requestedDate`, shortened so that it overlaps none of
 * `seasons`. When `requestedDate` is undefined or already has a season, proposes the next season.
 */
export function proposeSeason(
  seasons: readonly Season[],
  today: IsoDate,
  requestedDate?: IsoDate,
): SeasonSettings {
  const date =
    requestedDate !== undefined && !findSeasonByDate(seasons, requestedDate)
      ? requestedDate
      : findNextSeasonDate(seasons, today);
  let { startDate, endDate } = getPassYearRange(date);
  for (const season of seasons) {
    if (season.endDate < date && season.endDate >= startDate)
      startDate = addCalendarDays(season.endDate, 1);
    if (season.startDate > date && season.startDate <= endDate)
      endDate = addCalendarDays(season.startDate, -1);
  }
  return { label: formatSeasonLabel(getPassStartYear(date)), startDate, endDate };
}

/** Returns the season to copy from: the last one before `startDate`, else the first one after it. */
export function findSourceSeason(
  seasons: readonly Season[],
  startDate: IsoDate,
): Season | undefined {
  return seasons.findLast((season) => season.startDate < startDate) ?? seasons[0];
}

export function areSeasonSettingsEqual(left: SeasonSettings, right: SeasonSettings): boolean {
  return (
    left.label === right.label &&
    left.startDate === right.startDate &&
    left.endDate === right.endDate
  );
}
