import type { ComponentProps } from 'react';
import { View } from 'react-native';
import type { CalendarProps } from 'react-native-calendars';

import { radii, spacing } from '../../config/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { selectToday } from '../../store/runtimeSlice';
import { selectDayLedger } from '../../store/selectors/ledgerSelectors';
import { selectTripsByDate } from '../../store/trips/tripSelectors';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type MonthDayProps = ComponentProps<NonNullable<CalendarProps['dayComponent']>>;

/** The kinds differ in shape as well as in colour. */
export function DayMarker({ kind }: { kind: 'trip' | 'cancelled' | 'visit' }) {
  const styles = useStyles();
  return <View style={[styles.marker, styles[kind]]} />;
}

export function MonthDay({ date: dateData, marking, onPress }: MonthDayProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const date = dateData?.dateString ?? '';
  const isToday = useAppSelector((state) => selectToday(state) === date);
  const trips = useAppSelector((state) => selectTripsByDate(state).get(date));
  const visitCount = useAppSelector((state) => selectDayLedger(state, date)?.visitCount ?? 0);
  const isSelected = marking?.selected === true;
  const labelParts = [
    isToday && t('common.today'),
    formatDate(date, 'full'),
    trips && t('trips.month.tripCount', { count: trips.length }),
    visitCount > 0 && t('common.visitCount', { count: visitCount }),
  ];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress?.(dateData)}
      style={[styles.day, isToday && styles.today, isSelected && styles.selected]}
      testID={`trip-day-${date}`}
    >
      <Text
        variant={isToday || isSelected ? 'action' : 'body'}
        color={isToday || isSelected ? 'primaryText' : 'text'}
        maxFontSizeMultiplier={1.4}
      >
        {dateData?.day}
      </Text>
      <View style={styles.markers}>
        {trips && (
          <DayMarker
            kind={trips.every(({ status }) => status === 'cancelled') ? 'cancelled' : 'trip'}
          />
        )}
        {visitCount > 0 && <DayMarker kind="visit" />}
      </View>
    </Touchable>
  );
}

const MARKER_SIZE = 7;

const useStyles = createStyleHook(({ colors }) => ({
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  today: { backgroundColor: colors.field },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  markers: { height: MARKER_SIZE, flexDirection: 'row', gap: spacing.xxs },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: radii.pill },
  trip: { width: 2 * MARKER_SIZE, backgroundColor: colors.accent },
  cancelled: { width: 2 * MARKER_SIZE, borderWidth: 1.5, borderColor: colors.textMuted },
  visit: { backgroundColor: colors.primaryText },
}));
