import { useTheme } from 'styled-components/native/core';

import { fontFamilies, radii, spacing } from '../../../src/config/tokens';
import type { DatePickerProps } from '../../../src/services/datePicker/DatePicker';

export function BrowserDatePicker({
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  onChange,
  renderInSheet,
}: DatePickerProps) {
  const { colors, mode } = useTheme();
  return renderInSheet(
    <input
      type="date"
      required
      data-testid="date-picker-input"
      aria-label={accessibilityLabel}
      defaultValue={value}
      min={minimumDate ?? '1900-01-01'}
      max={maximumDate ?? '2100-12-31'}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        padding: spacing.md,
        border: `1.5px solid ${colors.border}`,
        borderRadius: radii.field,
        background: colors.field,
        color: colors.text,
        colorScheme: mode,
        font: `18px ${fontFamilies.regular}`,
      }}
    />,
  );
}
