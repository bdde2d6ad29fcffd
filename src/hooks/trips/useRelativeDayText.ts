import { countDaysBetween, type IsoDate } from '../../domain/isoDate';
import { selectToday } from '../../store/runtimeSlice';
import { useAppSelector } from '../storeHooks';
import { useTranslation } from '../useTranslation';

/** Returns a function that states how far a date is from today. */
export function useRelativeDayText(): (date: IsoDate) => string {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  return (date) => {
    const dayCount = countDaysBetween(today, date);
    if (dayCount === 0) return t('common.today');
    if (dayCount === 1) return t('common.tomorrow');
    if (dayCount === -1) return t('common.yesterday');
    return t(dayCount > 0 ? 'trips.inDays' : 'trips.daysAgo', { dayCount: Math.abs(dayCount) });
  };
}
