import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useMemo, useState } from 'react';

import type { DayLedger } from '../../domain/ledger';
import type { Visit } from '../../domain/records';
import { buildVisitList, type VisitFilter } from '../../domain/visits/visitList';
import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import { selectDestinationsById } from '../../store/selectors/destinationSelectors';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { VirtualList } from '../ui/VirtualList';
import { VisitMonthHeader } from './VisitMonthHeader';
import { VisitRow } from './VisitRow';

/** The list starts short and doubles at its end, so opening it never traverses the whole history. */
const INITIAL_VISIT_COUNT = 60;

interface VisitListProps {
  days: readonly DayLedger[];
  filter: VisitFilter;
  onClearFilter: () => void;
  onMerge: (visits: [Visit, Visit]) => void;
}

export const VisitList = memo(function VisitList({
  days,
  filter,
  onClearFilter,
  onMerge,
}: VisitListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const destinationsById = useAppSelector(selectDestinationsById);
  const [maximumVisitCount, setMaximumVisitCount] = useState(INITIAL_VISIT_COUNT);
  const { items, hasMore } = useMemo(
    () => buildVisitList(days, destinationsById, filter, maximumVisitCount),
    [days, destinationsById, filter, maximumVisitCount],
  );
  const openVisit = useCallback(
    (visitId: string) => navigation.navigate('VisitEdit', { visitId }),
    [navigation],
  );

  if (items.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="funnel-outline"
          title={t('visits.list.noMatchTitle')}
          message={t('visits.list.noMatchMessage')}
          action={{ label: t('visits.list.clearFilter'), onPress: onClearFilter }}
        />
      </Screen>
    );
  }
  return (
    <VirtualList
      hasMargins
      data={items}
      keyExtractor={(item) => item.key}
      onEndReached={() => hasMore && setMaximumVisitCount(2 * maximumVisitCount)}
      onEndReachedThreshold={2}
      renderItem={({ item }) =>
        item.type === 'month' ? (
          <VisitMonthHeader month={item.month} totals={item} />
        ) : (
          <VisitRow
            visit={item.visit}
            profileId={filter.profileId}
            onOpen={openVisit}
            onMerge={onMerge}
          />
        )
      }
    />
  );
});
