import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform, StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native/core';

import { radii } from '../../config/tokens';

const ANIMATION_DURATION_MS = 500;

interface ProgressBarProps {
  /** From 0 to 1. */
  ratio: number;
  /** The accessible name. */
  label: string;
  fillColor?: string;
  trackColor?: string;
  height?: number;
}

/** Animates changes of `ratio` unless the user prefers reduced motion. */
export function ProgressBar({ ratio, label, fillColor, trackColor, height = 8 }: ProgressBarProps) {
  const { colors } = useTheme();
  const [scaleX] = useState(() => new Animated.Value(ratio));

  useEffect(() => {
    let isCurrent = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      if (!isCurrent) return;
      if (isReduced) scaleX.setValue(ratio);
      else
        Animated.timing(scaleX, {
          toValue: ratio,
          duration: ANIMATION_DURATION_MS,
          useNativeDriver: Platform.OS !== 'web',
        }).start();
    });
    return () => {
      isCurrent = false;
    };
  }, [ratio, scaleX]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(ratio * 100)}
      style={[styles.track, { height, backgroundColor: trackColor ?? colors.border }]}
    >
      <Animated.View
        style={[
          styles.fill,
          { backgroundColor: fillColor ?? colors.primary, transform: [{ scaleX }] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, overflow: 'hidden' },
  fill: { flex: 1, transformOrigin: 'left' },
});
