import { useNavigation } from '@react-navigation/native';

import type { Season } from '../../domain/records';
import { containsDate } from '../../domain/seasons';
import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import { selectToday } from '../../store/runtimeSlice';
import { EmptyState } from '../ui/EmptyState';

/** Offers the visit form only when its default date, today, lies in `season`. */
export function NoVisitsState({ season }: { season: Season }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  return (
    <EmptyState
      icon="stats-chart"
      title={t('statistics.emptyTitle')}
      message={t('statistics.emptyMessage')}
      action={
        season.status === 'active' && containsDate(season, today)
          ? { label: t('home.addVisit'), onPress: () => navigation.navigate('VisitCreate') }
          : undefined
      }
    />
  );
}
