import { startTransition, useEffect, useState } from 'react';

/** Becomes true after the component's first visible frame, to defer work that this frame does not need. */
export function useIsFirstFramePainted(isVisible = true): boolean {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => {
    if (!isVisible || isPainted) return;
    // The first callback runs before the frame is painted, the second one after it.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => startTransition(() => setIsPainted(true)));
    });
    return () => cancelAnimationFrame(frameId);
  }, [isPainted, isVisible]);
  return isPainted;
}
