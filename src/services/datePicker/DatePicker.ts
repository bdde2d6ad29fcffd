import type { ReactNode } from 'react';

import type { IsoDate } from '../../domain/isoDate';

/** The picker is open while it is mounted. */
export interface DatePickerProps {
  value: IsoDate;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
  locale: string;
  accessibilityLabel: string;
  onChange: (date: IsoDate) => void;
  onClose: () => void;
  /** Wraps an inline picker in the app's sheet. A platform with its own dialog does not call it. */
  renderInSheet: (picker: ReactNode) => ReactNode;
}
