import { useRef, useState } from 'react';

import { useErrorHandler } from './useErrorHandler';

/** A faster action shows no spinner and causes no render. */
const RUNNING_STATE_DELAY_MS = 150;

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
    const timer = setTimeout(() => setIsRunning(true), RUNNING_STATE_DELAY_MS);
    void action(...args)
      .catch(handleError)
      .finally(() => {
        clearTimeout(timer);
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return [runAction, isRunning];
}
