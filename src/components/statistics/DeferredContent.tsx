import type { ReactNode } from 'react';

import { useIsFirstFramePainted } from '../../hooks/useIsFirstFramePainted';

/** Mounts `children` after the preceding content is painted. Each nesting level is one more commit. */
export function DeferredContent({ children }: { children: ReactNode }) {
  return useIsFirstFramePainted() ? children : null;
}
