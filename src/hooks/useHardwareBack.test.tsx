import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useHardwareBack } from './useHardwareBack';

jest.mock('@react-navigation/native', () => ({
  useFocusEffect: (effect) => jest.requireActual('react').useEffect(effect, [effect]),
}));

test('useHardwareBack consumes the back action only while onBack is defined', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const subscription = { remove: jest.fn() };
  const addListener = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue(subscription);
  const onBack = jest.fn();
  const { rerender } = renderHook(useHardwareBack, { initialProps: onBack });

  const [[, handleBackPress]] = addListener.mock.calls;
  expect(handleBackPress()).toBe(true);
  expect(onBack).toHaveBeenCalledTimes(1);

  rerender(undefined);
  expect(subscription.remove).toHaveBeenCalledTimes(1);
  expect(addListener).toHaveBeenCalledTimes(1);
});
