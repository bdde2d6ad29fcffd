import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { VisitFilterBar } from '../../components/visits/VisitFilterBar';
import { VisitMergeSheet } from '../../components/visits/VisitMergeSheet';
import { VisitMonthHeader } from '../../components/visits/VisitMonthHeader';
import { VisitRow } from '../../components/visits/VisitRow';
import { sizes, spacing } from '../../config/tokens';
import type { Visit } from '../../domain/records';
import { buildVisitList, type VisitFilter } from '../../domain/visits/visitList';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useAppSelector } from '../../hooks/storeHooks';
import { useBottomInset } from '../../hooks/useBottomInset';
import { selectDestinationsById } from '../../store/selectors/destinationSelectors';
import { selectDayLedgers } from '../../store/selectors/ledgerSelectors';

/** FlashList lays out every item that it receives, so the list starts short and doubles at its end. */
const INITIAL_VISIT_COUNT = 60;

export function VisitListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const days = useAppSelector(selectDayLedgers);
  const destinationsById = useAppSelector(selectDestinationsById);
  const [filter, setFilter] = useState<VisitFilter>({});
  const [maximumVisitCount, setMaximumVisitCount] = useState(INITIAL_VISIT_COUNT);
  const [visitsToMerge, setVisitsToMerge] = useState<[Visit, Visit]>();
  const { items, hasMore } = useMemo(
    () => buildVisitList(days, destinationsById, filter, maximumVisitCount),
    [days, destinationsById, filter, maximumVisitCount],
  );
  const openVisit = useCallback(
    (visitId: string) => navigation.navigate('VisitEdit', { visitId }),
    [navigation],
  );
  const addAction = {
    icon: 'add',
    label: t('home.addVisit'),
    onPress: () => navigation.navigate('VisitCreate'),
    testID: 'visit-add',
  } as const;

  if (days.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="trail-sign-outline"
          title={t('visits.list.emptyTitle')}
          message={t('visits.list.emptyMessage')}
          action={addAction}
        />
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false}>
      <Row gap="xl" style={styles.toolbar}>
        <View style={styles.filterBar}>
          <VisitFilterBar filter={filter} onChange={setFilter} />
        </View>
        <IconButton {...addAction} variant="plain" color="onAccent" style={styles.addButton} />
      </Row>
      <FlashList
        key={`${filter.profileId}/${filter.category}`}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => hasMore && setMaximumVisitCount(2 * maximumVisitCount)}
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
              onMerge={setVisitsToMerge}
            />
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon="funnel-outline"
            title={t('visits.list.noMatchTitle')}
            message={t('visits.list.noMatchMessage')}
            action={{ label: t('visits.list.clearFilter'), onPress: () => setFilter({}) }}
          />
        }
      />
      {visitsToMerge && (
        <VisitMergeSheet visits={visitsToMerge} onClose={() => setVisitsToMerge(undefined)} />
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  toolbar: {
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxs,
  },
  filterBar: { flex: 1 },
  addButton: { backgroundColor: colors.accent },
}));
