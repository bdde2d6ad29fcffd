import type { LocalizedText } from '../enums';
import { countDaysBetween, getMonthNumber, getYear, type IsoDate } from '../isoDate';

export interface Tip extends LocalizedText {
  id: string;
}

type TipList = readonly [Tip, ...Tip[]];
type TimeOfYear = 'winter' | 'spring' | 'summer' | 'autumn';

export interface TipCatalog extends Record<TimeOfYear | 'allYear', TipList> {
  /** Each of these replaces the rotation on its `dayOfYear`, where 1 January is 1. */
  dated: readonly (Tip & { dayOfYear: number })[];
}

const ROTATION_START_DATE = '2000-01-01';

function getTimeOfYear(date: IsoDate): TimeOfYear {
  const month = getMonthNumber(date);
  if (month === 12 || month <= 2) return 'winter';
  if (month <= 5) return 'spring';
  return month <= 8 ? 'summer' : 'autumn';
}

/** Depends only on `date`, so Home and the notification agree. Seasonal and all-year tips alternate. */
export function getDailyTip(tipCatalog: TipCatalog, date: IsoDate): Tip {
  const dayOfYear = countDaysBetween(`${getYear(date)}-01-01`, date) + 1;
  const dayIndex = Math.abs(countDaysBetween(ROTATION_START_DATE, date));
  const tips = tipCatalog[dayIndex % 2 === 0 ? getTimeOfYear(date) : 'allYear'];
  return (
    tipCatalog.dated.find((tip) => tip.dayOfYear === dayOfYear) ??
    tips[Math.floor(dayIndex / 2) % tips.length] ??
    tips[0]
  );
}
