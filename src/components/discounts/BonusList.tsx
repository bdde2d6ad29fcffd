import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../config/tokens';
import {
  BONUS_FILTERS,
  filterBonuses,
  type BonusFilter,
} from '../../domain/discounts/bonusFilters';
import type { Season } from '../../domain/records';
import { createTextSearch } from '../../domain/textSearch';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import {
  selectPartnerBonuses,
  selectSeasonBonusUses,
} from '../../store/discounts/discountSelectors';
import { selectToday } from '../../store/runtimeSlice';
import { ListControls } from '../destinations/ListControls';
import { SeasonChips } from '../seasons/SeasonChips';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/Layout';
import { VirtualList } from '../ui/VirtualList';
import { BonusRow } from './BonusRow';
import { BonusUsageSummary } from './BonusUsageSummary';
import { RestoreBonusesButton } from './RestoreBonusesButton';

interface BonusListProps {
  season: Season;
  onChangeSeason: (seasonId: string) => void;
}

export function BonusList({ season: { id: seasonId, status }, onChangeSeason }: BonusListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language } = useFormatters();
  const today = useAppSelector(selectToday);
  const bonuses = useAppSelector((state) => selectPartnerBonuses(state, seasonId));
  const uses = useAppSelector((state) => selectSeasonBonusUses(state, seasonId));
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<BonusFilter>('all');
  const searchBonuses = useMemo(
    () =>
      createTextSearch(
        filterBonuses(bonuses, uses, filter, today),
        ({ title, description, town }) => `${title} ${description[language]} ${town ?? ''}`,
      ),
    [bonuses, filter, language, today, uses],
  );
  const listedBonuses = searchBonuses(query);
  const isEditable = status === 'active';
  const addAction = {
    label: t('discounts.add'),
    onPress: () => navigation.navigate('DiscountCreate', { seasonId }),
  };
  const emptyCause = query === '' && (filter === 'used' || filter === 'custom') ? filter : 'search';

  return (
    <>
      <ListControls
        search={{
          label: t('discounts.search'),
          value: query,
          onChangeText: setQuery,
          testID: 'discount-search',
        }}
        addAction={isEditable ? { ...addAction, testID: 'discount-add' } : undefined}
      >
        {BONUS_FILTERS.map((value) => (
          <Chip
            key={value}
            label={value === 'all' ? t('common.all') : t(`discounts.filter.${value}`)}
            isSelected={value === filter}
            onPress={() => setFilter(value)}
          />
        ))}
      </ListControls>
      <VirtualList
        key={`${seasonId}/${filter}/${query}`}
        data={listedBonuses}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <BonusRow
            bonus={item}
            onSelect={(bonusId) => navigation.navigate('DiscountDetail', { bonusId })}
          />
        )}
        ListHeaderComponent={
          query === '' ? (
            <Column style={styles.header}>
              <BonusUsageSummary seasonId={seasonId} />
              <SeasonChips seasonId={seasonId} onChange={onChangeSeason} />
            </Column>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="pricetags-outline"
            title={t(`discounts.empty.${emptyCause}.title`)}
            message={t(`discounts.empty.${emptyCause}.message`)}
            action={isEditable && emptyCause !== 'used' ? addAction : undefined}
          />
        }
        ListFooterComponent={isEditable ? <RestoreBonusesButton seasonId={seasonId} /> : null}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.xs },
});
