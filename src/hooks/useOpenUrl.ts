import { Linking } from 'react-native';

import { useFeedback } from './useFeedback';
import { useTranslation } from './useTranslation';

/** Returns a function that opens a URL in another app and reports a failure as a toast. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  return (url) => {
    Linking.openURL(url).catch(() =>
      showToast({ tone: 'error', message: t('errors.linkUnavailable') }),
    );
  };
}
