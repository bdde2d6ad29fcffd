import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { VisitFilterBar } from '../../components/visits/VisitFilterBar';
import { VisitList } from '../../components/visits/VisitList';
import { VisitMergeSheet } from '../../components/visits/VisitMergeSheet';
import { sizes, spacing } from '../../config/tokens';
import type { Visit } from '../../domain/records';
import type { VisitFilter } from '../../domain/visits/visitList';
import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import { useValueAfterPaint } from '../../hooks/useValueAfterPaint';
import { selectDayLedgers } from '../../store/selectors/ledgerSelectors';

export function VisitListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Deferred, so that updating the list does not delay the frame that confirms a save.
  const days = useValueAfterPaint(useAppSelector(selectDayLedgers));
  const [filter, setFilter] = useState<VisitFilter>({});
  const [visitsToMerge, setVisitsToMerge] = useState<[Visit, Visit]>();
  const clearFilter = useCallback(() => setFilter({}), []);

  if (days.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="trail-sign-outline"
          title={t('visits.list.emptyTitle')}
          message={t('visits.list.emptyMessage')}
          action={{
            icon: 'add',
            label: t('home.addVisit'),
            onPress: () => navigation.navigate('VisitCreate'),
            testID: 'visit-add',
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false}>
      <View style={styles.filterBar}>
        <VisitFilterBar filter={filter} onChange={setFilter} />
      </View>
      <VisitList
        key={`${filter.profileId}/${filter.category}`}
        days={days}
        filter={filter}
        onClearFilter={clearFilter}
        onMerge={setVisitsToMerge}
      />
      {visitsToMerge && (
        <VisitMergeSheet visits={visitsToMerge} onClose={() => setVisitsToMerge(undefined)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filterBar: {
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxs,
  },
});
