import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { sizes } from '../../config/tokens';
import type { DayLedger } from '../../domain/ledger';
import type { Visit } from '../../domain/records';
import { buildVisitList, type VisitFilter } from '../../domain/visits/visitList';
import { useAppSelector } from '../../hooks/storeHooks';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsFirstFramePainted } from '../../hooks/useIsFirstFramePainted';
import { selectDestinationsById } from '../../store/selectors/destinationSelectors';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { VisitMonthHeader } from './VisitMonthHeader';
import { VisitRow } from './VisitRow';

/** The rows that fill a phone's screen. */
const FIRST_FRAME_VISIT_COUNT = 8;
/** FlashList lays out every item that it receives, so the list starts short and doubles at its end. */
const INITIAL_VISIT_COUNT = 60;
/** By default, FlashList commits and measures the first screen two items at a time. */
const OVERRIDE_PROPS = { initialDrawBatchSize: FIRST_FRAME_VISIT_COUNT };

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
  const bottomInset = useBottomInset();
  const destinationsById = useAppSelector(selectDestinationsById);
  const [maximumVisitCount, setMaximumVisitCount] = useState(INITIAL_VISIT_COUNT);
  const isPainted = useIsFirstFramePainted();
  const visitCount = isPainted ? maximumVisitCount : FIRST_FRAME_VISIT_COUNT;
  const { items, hasMore } = useMemo(
    () => buildVisitList(days, destinationsById, filter, visitCount),
    [days, destinationsById, filter, visitCount],
  );
  const openVisit = useCallback(
    (visitId: string) => navigation.navigate('VisitEdit', { visitId }),
    [navigation],
  );

  // Unmounts FlashList, which can fail to render again after it was emptied while covered.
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
    <FlashList
      data={items}
      overrideProps={OVERRIDE_PROPS}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => isPainted && hasMore && setMaximumVisitCount(2 * maximumVisitCount)}
      onEndReachedThreshold={2}
      contentContainerStyle={{
        paddingHorizontal: sizes.screenMargin,
        paddingBottom: bottomInset,
      }}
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
