import { startTransition, useEffect, useState } from 'react';

/** Becomes true after the component's first frame, to defer work that this frame does not need. */
export function useIsFirstFramePainted(): boolean {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => {
    // The first callback runs before the frame is painted, the second one after it.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => startTransition(() => setIsPainted(true)));
    });
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isPainted;
}
