import { useState } from 'react';

import { useValueAfterPaint } from './useValueAfterPaint';

/** Becomes true after the component's first visible frame, to defer work that this frame does not need. */
export function useIsFirstFramePainted(isVisible = true): boolean {
  const [wasVisible, setWasVisible] = useState(isVisible);
  if (isVisible && !wasVisible) setWasVisible(true);
  return useValueAfterPaint(wasVisible, false);
}
