import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useFeedback } from './useFeedback';
import { useTranslation } from './useTranslation';

/** Returns a function that asks whether to discard unsaved input. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  return () =>
    requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}

/**
 * Asks before the user leaves a screen with unsaved input. Returns a function that disables the
 * guard; call it after a successful save, before navigating.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isDisabledRef.current) navigation.dispatch(data.action);
    else
      void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return useCallback(() => {
    isDisabledRef.current = true;
  }, []);
}
