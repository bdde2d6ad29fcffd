import { useState } from 'react';

import { useAsyncHandler } from './useAsyncHandler';

/** `useAsyncHandler` for a component that also shows whether the action is running. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): [runAction: (...args: Args) => void, isRunning: boolean] {
  const [isRunning, setIsRunning] = useState(false);
  const runAction = useAsyncHandler(async (...args: Args) => {
    setIsRunning(true);
    try {
      await action(...args);
    } finally {
      setIsRunning(false);
    }
  });
  return [runAction, isRunning];
}
