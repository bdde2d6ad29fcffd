import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from 'styled-components/native/core';

import { getScene, getTheme } from '../../config/designs';
import { SCENE_HEIGHT, SCENE_WIDTH } from '../../config/designs/artwork/shapes';
import { useSvgId } from '../../hooks/designs/useSvgId';
import { ShapeList } from './ShapeList';

const SKY_BOUNDS = { x: -2 * SCENE_WIDTH, y: -340, width: 3 * SCENE_WIDTH + 2, height: 540 };

/**
 * Fills its parent with the scene of `design`, by default the current one. The scene is anchored
 * bottom right and never cropped: a tall parent shows more sky, a wide one more ridges.
 */
export const HeroIllustration = memo(function HeroIllustration({ design }: { design?: number }) {
  const theme = useTheme();
  const id = useSvgId();
  const [topColor, middleColor, bottomColor] = getTheme(
    design ?? theme.design,
    theme.mode,
  ).heroGradient;
  const { glow, shapes } = getScene(design ?? theme.design);
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.frame, { backgroundColor: topColor }]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
        preserveAspectRatio="xMaxYMax meet"
      >
        <Defs>
          <LinearGradient id={`${id}-sky`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0.15} stopColor={topColor} />
            <Stop offset={0.75} stopColor={middleColor} />
            <Stop offset={0.9} stopColor={bottomColor} />
          </LinearGradient>
          <RadialGradient id={`${id}-glow`}>
            <Stop offset={0.15} stopColor={glow.color} stopOpacity={0.95} />
            <Stop offset={0.45} stopColor={glow.color} stopOpacity={0.42} />
            <Stop offset={0.72} stopColor={glow.color} stopOpacity={0.1} />
            <Stop offset={1} stopColor={glow.color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect {...SKY_BOUNDS} fill={`url(#${id}-sky)`} />
        <Ellipse cx={glow.x} cy={glow.y} rx={330} ry={104} fill={`url(#${id}-glow)`} />
        <ShapeList shapes={shapes} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ frame: { pointerEvents: 'none' } });
