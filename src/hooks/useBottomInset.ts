import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../config/tokens';

/** Measured height that the floating tab bar covers above the safe area; 0 outside the tabs. */
export const TabBarHeightContext = createContext(0);

/** Returns the bottom padding that keeps scrolling content clear of the tab bar and home indicator. */
export function useBottomInset(): number {
  return useSafeAreaInsets().bottom + use(TabBarHeightContext) + spacing.md;
}
