import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const POLL_INTERVAL_MS = 60_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Evaluates `getValue` each minute and on foreground, and re-renders only when its result changes. */
export function useClockValue<Value extends string | number | boolean>(
  getValue: (nowMs: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => getValue(Date.now()));
}
