import type { IsoDate } from '../../domain/isoDate';
import { listSuggestedDates } from '../../domain/trips/tripRules';
import { useAppSelector } from '../../hooks/storeHooks';
import { useRelativeDayText } from '../../hooks/trips/useRelativeDayText';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { selectToday } from '../../store/runtimeSlice';
import { Chip } from '../ui/Chip';
import { DateField } from '../ui/DateField';
import { Column, Row } from '../ui/Layout';

interface TripDateFieldProps {
  value: IsoDate;
  onChange: (date: IsoDate) => void;
}

export function TripDateField({ value, onChange }: TripDateFieldProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getRelativeDayText = useRelativeDayText();
  const today = useAppSelector(selectToday);
  return (
    <Column gap="xs">
      <DateField
        label={t('common.date')}
        hint={value < today ? t('trips.warning.pastDate') : undefined}
        value={value}
        onChange={onChange}
        testID="trip-date"
      />
      <Row wrap gap="xs">
        {listSuggestedDates(today).map((date, index) => (
          <Chip
            key={date}
            label={index <= 1 ? getRelativeDayText(date) : formatDate(date, 'weekday')}
            isSelected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
      </Row>
    </Column>
  );
}
