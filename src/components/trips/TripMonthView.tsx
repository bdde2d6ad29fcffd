import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../config/tokens';
import type { IsoDate } from '../../domain/isoDate';
import { sumVisitAmountCents } from '../../domain/ledger';
import { getRecordKey, type Visit } from '../../domain/records';
import { useAppSelector } from '../../hooks/storeHooks';
import { useDestinationLookup } from '../../hooks/useDestinationLookup';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { selectToday } from '../../store/runtimeSlice';
import { selectDayLedger } from '../../store/selectors/ledgerSelectors';
import { selectTripsByDate } from '../../store/trips/tripSelectors';
import { CategoryTile } from '../destinations/CategoryTile';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { ListGroup, ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { CardList } from './CardList';
import { MonthCalendar } from './MonthCalendar';
import { TripCard } from './TripCard';

/** The heading and the cards that fit below the grid. */
const FIRST_FRAME_ITEM_COUNT = 3;

function DayHeading({ date, isEmpty }: { date: IsoDate; isEmpty: boolean }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Column gap="xxs">
      <Text variant="subheading" role="heading" aria-level={2}>
        {formatDate(date, 'full')}
      </Text>
      {isEmpty && <Text color="textMuted">{t('trips.month.emptyDay')}</Text>}
    </Column>
  );
}

function VisitCard({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount } = useFormatters();
  const destination = useDestinationLookup()(visit.destinationId);
  return (
    <ListGroup>
      <ListRow
        title={destination.name}
        subtitle={t('trips.month.visit', { amount: formatAmount(sumVisitAmountCents(visit)) })}
        leading={<CategoryTile category={destination.category} size={48} />}
        onPress={() => navigation.navigate('VisitEdit', { visitId: visit.id })}
        testID="trip-month-visit"
      />
    </ListGroup>
  );
}

/** The month grid above the trips and visits of the selected day. */
export function TripMonthView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const [selectedDate, setSelectedDate] = useState<IsoDate>();
  const date = selectedDate ?? today;
  const trips = useAppSelector((state) => selectTripsByDate(state).get(date)) ?? [];
  const visits = useAppSelector((state) => selectDayLedger(state, date)?.visits) ?? [];
  const records = [...trips, ...visits];
  return (
    <CardList
      initialNumToRender={FIRST_FRAME_ITEM_COUNT}
      data={[date, ...records]}
      keyExtractor={(item) => (typeof item === 'string' ? item : getRecordKey(item))}
      renderItem={({ item }) => {
        if (typeof item === 'string')
          return <DayHeading date={item} isEmpty={records.length === 0} />;
        return item.kind === 'trip' ? <TripCard trip={item} /> : <VisitCard visit={item} />;
      }}
      ListHeaderComponent={<MonthCalendar selectedDate={date} onSelect={setSelectedDate} />}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={
        date >= today ? (
          <Button
            label={t('trips.month.plan')}
            icon="add"
            variant="secondary"
            onPress={() => navigation.navigate('TripCreate', { date })}
            style={styles.action}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
  action: { marginTop: spacing.sm },
});
