const REPORT_INTERVAL_MS = 100;

/** `ratio` runs from 0 to 1. */
export type ProgressListener = (ratio: number) => void;

/** Lets the UI draw before or during long synchronous work. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Returns a function to await after each step. It reports at intervals and lets the UI draw then. */
export function createStepCounter(
  stepCount: number,
  onProgress?: ProgressListener,
): () => Promise<void> {
  let completedCount = 0;
  let reportedAtMs = performance.now();
  return async () => {
    completedCount += 1;
    if (completedCount < stepCount && performance.now() - reportedAtMs < REPORT_INTERVAL_MS) return;
    onProgress?.(completedCount / stepCount);
    await yieldToEventLoop();
    reportedAtMs = performance.now();
  };
}
