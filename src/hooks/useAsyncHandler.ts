import { useRef } from 'react';

import { useErrorHandler } from './useErrorHandler';

/**
 * Adapts an asynchronous action to an event handler. Calls during a run are ignored, so a double
 * tap acts once, and a rejection is shown as a toast.
 */
export function useAsyncHandler<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): (...args: Args) => void {
  const handleError = useErrorHandler();
  const isRunningRef = useRef(false);
  return (...args) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    void action(...args)
      .catch(handleError)
      .finally(() => {
        isRunningRef.current = false;
      });
  };
}
