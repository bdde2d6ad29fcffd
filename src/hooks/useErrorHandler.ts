import { useCallback } from 'react';

import { RuleViolationError } from '../domain/RuleViolationError';
import { StorageWriteError } from '../services/storage/storageErrors';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';
import { useTranslation } from './useTranslation';

/** Returns a function that translates an error for the user and reports it if it is unexpected. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  return useCallback(
    (error) => {
      if (error instanceof RuleViolationError) return t(`errors.rule.${error.code}`, error.details);
      if (error instanceof StorageWriteError) return t('errors.storageWrite');
      crashReporter.reportError(error);
      return t('errors.unexpected');
    },
    [crashReporter, t],
  );
}

/** Returns a function that shows an error as a toast. */
export function useErrorHandler(): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();
  const { showToast } = useFeedback();
  return useCallback(
    (error) => showToast({ tone: 'error', message: getErrorMessage(error) }),
    [getErrorMessage, showToast],
  );
}
