import { useState } from 'react';

import { addCalendarDays, type IsoDate } from '../../domain/isoDate';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { selectToday } from '../../store/runtimeSlice';
import { Chip } from '../ui/Chip';
import { DatePickerDialog } from '../ui/DateField';
import { Field } from '../ui/Field';
import { Row } from '../ui/Layout';

interface VisitDateFieldProps {
  date: IsoDate;
  onChange: (date: IsoDate) => void;
}

export function VisitDateField({ date, onChange }: VisitDateFieldProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useAppSelector(selectToday);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const yesterday = addCalendarDays(today, -1);
  const isOtherDate = date !== today && date !== yesterday;
  return (
    <Field label={t('common.date')}>
      <Row wrap gap="xs" role="radiogroup" aria-label={t('common.date')}>
        <Chip
          label={t('common.today')}
          isSelected={date === today}
          onPress={() => onChange(today)}
        />
        <Chip
          label={t('common.yesterday')}
          isSelected={date === yesterday}
          onPress={() => onChange(yesterday)}
        />
        <Chip
          icon="calendar-outline"
          label={isOtherDate ? formatDate(date) : t('visits.form.otherDate')}
          isSelected={isOtherDate}
          onPress={() => setIsPickerOpen(true)}
          testID="visit-date"
        />
      </Row>
      {isPickerOpen && (
        <DatePickerDialog
          label={t('common.date')}
          value={date}
          maximumDate={today}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
