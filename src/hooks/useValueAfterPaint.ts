import { startTransition, useEffect, useState } from 'react';

/**
 * Follows `value` in a background render that starts once the change has been painted.
 * `useDeferredValue` starts that render at once, where it competes with the frame.
 */
export function useValueAfterPaint<Value>(value: Value, initialValue = value): Value {
  const [paintedValue, setPaintedValue] = useState(initialValue);
  useEffect(() => {
    if (value === paintedValue) return;
    // The first callback runs before the frame is painted, the second one after it.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => startTransition(() => setPaintedValue(value)));
    });
    return () => cancelAnimationFrame(frameId);
  }, [paintedValue, value]);
  return paintedValue;
}
