import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native/core';

import { drawCircle, repeatPath } from '../../../config/designs/artwork/shapes';
import { HeroIllustration } from '../../designs/HeroIllustration';
import { useCard } from './cardContext';
import { CardBrand, CardDetails, CardHeadline } from './CardParts';

const SCALLOP_COUNT = 32;
const RIM_PATH =
  drawCircle(50, 50, 46) +
  repeatPath(SCALLOP_COUNT, (index) => {
    const angle = (2 * Math.PI * index) / SCALLOP_COUNT;
    return drawCircle(50 + 44.5 * Math.cos(angle), 50 + 44.5 * Math.sin(angle), 5);
  });

function Emblem({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <View style={{ width: size, height: size, padding: size * 0.1 }}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Path d={RIM_PATH} fill={colors.primary} />
          <Circle
            cx={50}
            cy={50}
            r={43.3}
            fill="none"
            stroke={colors.onPrimary}
            strokeWidth={0.5}
            strokeDasharray="2 2"
          />
        </Svg>
      </View>
      <View style={{ flex: 1, borderRadius: size * 0.4, overflow: 'hidden' }}>
        {/* The enlarged frame centres the summit, which lies in the scene's right half. */}
        <View
          style={{
            position: 'absolute',
            top: 0,
            right: 0,
            left: -size * 0.5,
            bottom: -size * 0.08,
          }}
        >
          <HeroIllustration />
        </View>
      </View>
    </View>
  );
}

/** An embroidered hiking badge on a framed certificate. */
export function BadgeTemplate() {
  const { colors } = useTheme();
  const { format, toPoints } = useCard();
  const isStory = format === 'story';
  return (
    <View style={{ flex: 1, padding: toPoints(14, 10), backgroundColor: colors.primarySoft }}>
      <View
        style={{
          flex: 1,
          gap: toPoints(12, 4),
          paddingHorizontal: toPoints(20, 16),
          paddingVertical: toPoints(34, 16),
          borderRadius: toPoints(16),
          borderWidth: toPoints(1.5),
          borderColor: colors.primary,
        }}
      >
        <View
          style={{
            flexGrow: 1,
            flexDirection: isStory ? 'column' : 'row',
            alignItems: 'center',
            justifyContent: 'center',
            gap: toPoints(16, 12),
          }}
        >
          <Emblem size={toPoints(184, 146)} />
          <CardHeadline
            size={toPoints(50, 44)}
            width={toPoints(288, 146)}
            color="primaryText"
            labelColor="text"
            isCentered={isStory}
          />
        </View>
        <View style={{ gap: toPoints(26, 14) }}>
          <CardDetails width={toPoints(288, 304)} color="text" labelColor="textMuted" isCentered />
          <CardBrand color="text" />
        </View>
      </View>
    </View>
  );
}
