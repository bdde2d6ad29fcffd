import { useRef } from 'react';

import { useErrorHandler } from './useErrorHandler';

/**
 * Adapts an asynchronous action to an event handler. Calls during a run are ignored, so a double
 * tap acts once, and an error is shown as a toast.
 */
export function useAsyncHandler<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): (...args: Args) => void {
  const handleError = useErrorHandler();
  const isRunningRef = useRef(false);

  async function runAction(args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await action(...args);
    } catch (error) {
      handleError(error);
    } finally {
      isRunningRef.current = false;
    }
  }
  return (...args) => void runAction(args);
}
