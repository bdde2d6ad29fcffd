import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { AppearanceProvider } from '../../components/app/AppearanceProvider';
import { DeviceDatePicker } from './DeviceDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

test('exchanges local calendar dates with the native picker', () => {
  const [onChange, onClose] = [jest.fn(), jest.fn()];
  render(
    <DeviceDatePicker
      value="2027-01-05"
      maximumDate="2027-01-07"
      locale="de-AT"
      accessibilityLabel="Datum"
      onChange={onChange}
      onClose={onClose}
      renderInSheet={(picker) => picker}
    />,
    { wrapper: AppearanceProvider },
  );
  const isDialog = Platform.OS === 'android';
  const [[options]] = jest.mocked(isDialog ? DateTimePickerAndroid.open : DateTimePicker).mock
    .calls;
  expect(options).toMatchObject({
    mode: 'date',
    value: new Date(2027, 0, 5),
    maximumDate: new Date(2027, 0, 7),
    ...(isDialog && { onDismiss: onClose, onError: onClose }),
  });

  options.onValueChange({}, new Date(2027, 0, 3, 0, 30));
  expect(onChange).toHaveBeenCalledWith('2027-01-03');
  expect(onClose).toHaveBeenCalledTimes(isDialog ? 1 : 0);
});
