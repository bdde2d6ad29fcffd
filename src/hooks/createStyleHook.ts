import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native/core';

import type { AppTheme } from '../config/theme';

/** Returns a hook for theme-dependent styles, which are computed once per theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<AppTheme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
