import { useState } from 'react';

import type { IsoDate } from '../../domain/isoDate';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from './Button';
import { Field, FieldButton, type FieldProps } from './Field';
import { Sheet } from './Sheet';

interface DateSelectionProps {
  label: string;
  value: IsoDate;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
  onChange: (date: IsoDate) => void;
}

/** The platform's date picker, open while it is mounted. */
export function DatePickerDialog({
  label,
  onClose,
  ...props
}: DateSelectionProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const { DatePicker } = useServices();
  return (
    <DatePicker
      {...props}
      locale={locale}
      accessibilityLabel={label}
      onClose={onClose}
      renderInSheet={(picker) => (
        <Sheet
          title={label}
          onClose={onClose}
          footer={<Button label={t('common.done')} onPress={onClose} testID="date-picker-done" />}
        >
          {picker}
        </Sheet>
      )}
    />
  );
}

type DateFieldProps = DateSelectionProps & FieldProps & { disabled?: boolean; testID?: string };

export function DateField({
  isLabelHidden,
  hint,
  error,
  disabled,
  testID,
  ...props
}: DateFieldProps) {
  const { formatDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Field label={props.label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <FieldButton
        label={props.label}
        valueText={formatDate(props.value)}
        icon="calendar-outline"
        disabled={disabled}
        onPress={() => setIsPickerOpen(true)}
        testID={testID}
      />
      {isPickerOpen && <DatePickerDialog {...props} onClose={() => setIsPickerOpen(false)} />}
    </Field>
  );
}
