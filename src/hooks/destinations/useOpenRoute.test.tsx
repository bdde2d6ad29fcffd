import { act, renderHook } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { createI18n } from '../../i18n/createI18n';
import { FeedbackContext } from '../useFeedback';
import { TranslationContext } from '../useTranslation';
import { useOpenRoute } from './useOpenRoute';

const EXPECTED_URLS = Platform.select({
  ios: ['https://maps.apple.com/?daddr=47.19381,11.30000'],
  android: [
    'geo:47.19381,11.30000?q=47.19381,11.30000',
    'https://www.google.com/maps/dir/?api=1&destination=47.19381,11.30000',
  ],
});

async function openRoute(openUrl: () => Promise<void>) {
  const openUrlSpy = jest.spyOn(Linking, 'openURL').mockClear().mockImplementation(openUrl);
  const showToast = jest.fn();
  const { result } = renderHook(useOpenRoute, {
    wrapper: ({ children }) => (
      <TranslationContext value={createI18n('de')}>
        <FeedbackContext value={{ showToast }}>{children}</FeedbackContext>
      </TranslationContext>
    ),
  });
  await act(async () => result.current({ lat: 47.19381, lng: 11.3 }));
  return { urls: openUrlSpy.mock.calls.flat(), showToast };
}

test('the route opens in the map app, with decimal points also in German', async () => {
  const { urls, showToast } = await openRoute(() => Promise.resolve());
  expect(urls).toEqual(EXPECTED_URLS.slice(0, 1));
  expect(showToast).not.toHaveBeenCalled();
});

test('without a map app, Android falls back to HTTPS, and a final failure is shown once', async () => {
  const { urls, showToast } = await openRoute(() => Promise.reject(new Error('No handler')));
  expect(urls).toEqual(EXPECTED_URLS);
  expect(showToast.mock.calls).toEqual([[expect.objectContaining({ tone: 'error' })]]);
});
