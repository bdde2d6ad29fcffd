import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { getNoise } from '../../config/designs/artwork/shapes';
import { PROFILE_COLORS } from '../../config/profileColors';

const PARTICLE_COUNT = 36;
const DURATION_MS = 1_800;
const FALL_DISTANCE = 760;

function Particle({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const distanceX = (index / PARTICLE_COUNT - 0.5) * 380;
  const velocityY = -220 - getNoise(index + 1) * 440;
  const rotationDegrees = (getNoise(index + 50) - 0.5) * 1_400;
  const animatedStyle = useAnimatedStyle(() => {
    const time = progress.get();
    return {
      opacity: Math.min(1, (1 - time) * 5),
      transform: [
        { translateX: distanceX * time },
        { translateY: velocityY * time + FALL_DISTANCE * time ** 2 },
        { rotate: `${rotationDegrees * time}deg` },
      ],
    };
  });
  const backgroundColor = PROFILE_COLORS[index % PROFILE_COLORS.length];
  return <Animated.View style={[styles.particle, { backgroundColor }, animatedStyle]} />;
}

/** One burst from the top edge of its parent. Taps pass through it. */
export function Confetti({ onFinish }: { onFinish: () => void }) {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.quad) }));
    const timer = setTimeout(onFinish, DURATION_MS);
    return () => clearTimeout(timer);
  }, [onFinish, progress]);

  return (
    <View aria-hidden style={styles.origin} testID="confetti">
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: 0, left: '50%', pointerEvents: 'none' },
  particle: { position: 'absolute', width: 8, height: 13, borderRadius: 2 },
});
