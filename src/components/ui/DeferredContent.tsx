import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useIsFirstFramePainted } from '../../hooks/useIsFirstFramePainted';

/**
 * Mounts `children` after the preceding content has been painted on the focused screen. Each
 * nesting level is one more commit.
 */
export function DeferredContent({ children }: { children: ReactNode }) {
  return useIsFirstFramePainted(useIsFocused()) ? children : null;
}
