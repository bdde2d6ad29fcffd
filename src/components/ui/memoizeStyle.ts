import { weakMapMemoize } from '@reduxjs/toolkit';
import { StyleSheet, type TextStyle } from 'react-native';

/** For a style that depends on a few token values: each combination is created once and shared. */
export function memoizeStyle<Args extends unknown[]>(
  buildStyle: (...args: Args) => TextStyle,
): (...args: Args) => TextStyle {
  return weakMapMemoize((...args: Args) => StyleSheet.create({ style: buildStyle(...args) }).style);
}
