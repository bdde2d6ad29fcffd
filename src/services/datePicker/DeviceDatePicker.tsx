import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'styled-components/native/core';

import { formatIsoDate, parseIsoDate } from '../../domain/isoDate';
import type { DatePickerProps } from './DatePicker';

function getNativeDates({ value, minimumDate, maximumDate }: DatePickerProps) {
  return {
    value: parseIsoDate(value),
    minimumDate: minimumDate ? parseIsoDate(minimumDate) : undefined,
    maximumDate: maximumDate ? parseIsoDate(maximumDate) : undefined,
  };
}

function AndroidDatePicker(props: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      ...getNativeDates(props),
      onValueChange: (_event, date) => {
        props.onChange(formatIsoDate(date));
        props.onClose();
      },
      onDismiss: props.onClose,
      // While this component stays mounted, the field cannot open another dialog.
      onError: props.onClose,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosDatePicker(props: DatePickerProps) {
  const theme = useTheme();
  return props.renderInSheet(
    <DateTimePicker
      mode="date"
      display="inline"
      {...getNativeDates(props)}
      locale={props.locale}
      themeVariant={theme.mode}
      accentColor={theme.colors.primaryText}
      accessibilityLabel={props.accessibilityLabel}
      onValueChange={(_event, date) => props.onChange(formatIsoDate(date))}
      style={{ alignSelf: 'center' }}
    />,
  );
}

export const DeviceDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
