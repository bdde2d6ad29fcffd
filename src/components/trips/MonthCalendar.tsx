import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { spacing } from '../../config/tokens';
import { getIsoMonth, type IsoDate } from '../../domain/isoDate';
import { getAdjacentMonthDate } from '../../domain/trips/tripRules';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { selectToday } from '../../store/runtimeSlice';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { DayMarker, MonthDay } from './MonthDay';

const MONDAY_INDEX = 1;
const MARKER_KINDS = ['trip', 'visit', 'cancelled'] as const;
const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 2 };

/** Replaces the library's header, which reads a global locale and the theme of its first render. */
function WeekdayHeader() {
  const { t } = useTranslation();
  return (
    <Row gap="none" aria-hidden>
      {t('trips.month.weekdays')
        .split(' ')
        .map((weekday) => (
          <Text
            key={weekday}
            variant="footnoteStrong"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.weekday}
          >
            {weekday}
          </Text>
        ))}
    </Row>
  );
}

interface MonthCalendarProps {
  selectedDate: IsoDate;
  onSelect: (date: IsoDate) => void;
}

/** Shows the month of `selectedDate`. */
export function MonthCalendar({ selectedDate, onSelect }: MonthCalendarProps) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const today = useAppSelector(selectToday);
  const month = getIsoMonth(selectedDate);
  return (
    <Column gap="xs">
      <Row gap="xs">
        <Text
          variant="heading"
          role="heading"
          aria-level={2}
          aria-live="polite"
          style={styles.title}
          testID="trip-month-title"
        >
          {formatMonth(month)}
        </Text>
        {month !== getIsoMonth(today) && (
          <IconButton
            icon="today-outline"
            label={t('common.today')}
            onPress={() => onSelect(today)}
          />
        )}
        <IconButton
          icon="chevron-back"
          label={t('trips.month.previous')}
          onPress={() => onSelect(getAdjacentMonthDate(selectedDate, -1, today))}
        />
        <IconButton
          icon="chevron-forward"
          label={t('trips.month.next')}
          onPress={() => onSelect(getAdjacentMonthDate(selectedDate, 1, today))}
        />
      </Row>
      <View role="radiogroup" aria-label={formatMonth(month)} style={styles.grid}>
        <Calendar
          key={month}
          current={selectedDate}
          firstDay={MONDAY_INDEX}
          hideExtraDays
          disableMonthChange
          customHeader={WeekdayHeader}
          dayComponent={MonthDay}
          markedDates={{ [selectedDate]: { selected: true } }}
          onDayPress={({ dateString }) => onSelect(dateString)}
          theme={GRID_THEME}
          style={styles.calendar}
        />
      </View>
      <Row wrap justify="center" gap="md" aria-hidden>
        {MARKER_KINDS.map((kind) => (
          <Row key={kind} gap="xxs">
            <DayMarker kind={kind} />
            <Text variant="footnote" color="textMuted">
              {t(`trips.month.marker.${kind}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  // Extends into the screen margins, so that seven 44-point targets fit a width of 320 points.
  grid: { marginHorizontal: -10 },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekday: { flex: 1, paddingVertical: spacing.xxs },
});
