import { useState } from 'react';

import { ImportError } from '../../domain/transfer/ImportError';
import { useAsyncAction } from '../useAsyncAction';
import { useErrorMessage } from '../useErrorHandler';
import { useTranslation } from '../useTranslation';

/** Like `useAsyncAction`, but a failure stays on the screen, because its message says what to do. */
export function useImportAction(action: () => Promise<void>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [runAction, isRunning] = useAsyncAction(async () => {
    setErrorMessage(undefined);
    try {
      await action();
    } catch (error) {
      setErrorMessage(
        error instanceof ImportError
          ? t(`data.fileErrors.${error.code}`, error.details)
          : getErrorMessage(error),
      );
    }
  });
  return { runAction, isRunning, errorMessage };
}
