import { useRef, useState } from 'react';

import { useErrorHandler } from './useErrorHandler';

/**
 * Adapts an asynchronous action to an event handler. Calls during a run are ignored, so a double
 * tap acts once, and a rejection is shown as a toast.
 */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): [runAction: (...args: Args) => void, isRunning: boolean] {
  const handleError = useErrorHandler();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function runAction(...args: Args): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void action(...args)
      .catch(handleError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return [runAction, isRunning];
}
