import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native/core';

import { drawCircle, getNoise, repeatPath } from '../../../config/designs/artwork/shapes';
import { HeroIllustration } from '../../designs/HeroIllustration';
import { useCard } from './cardContext';
import { CardBrand, CardDetails, CardHeadline } from './CardParts';

const PERFORATION_PATH =
  drawCircle(0, 10, 10) +
  repeatPath(27, (index) => drawCircle(20 + index * 10, 10, 1.6)) +
  drawCircle(300, 10, 10);
const BARCODE_PATH = repeatPath(
  52,
  (index) => `M${index * 5},0v24h${1 + Math.round(getNoise(index) * 3)}V0Z`,
);

/** A lift ticket with a lanyard slot, a perforation and a barcode. */
export function TicketTemplate() {
  const { colors } = useTheme();
  const { format, toPoints } = useCard();
  const ticketWidth = toPoints(300, 324);
  const padding = toPoints(20, 16);
  const width = ticketWidth - 2 * padding;
  return (
    <View
      style={{
        flex: 1,
        alignItems: 'center',
        paddingVertical: toPoints(52, 16),
        backgroundColor: colors.primary,
      }}
    >
      <View
        style={{
          flex: 1,
          width: ticketWidth,
          borderRadius: toPoints(22, 18),
          overflow: 'hidden',
          backgroundColor: colors.surface,
        }}
      >
        <View style={{ flex: 1, alignItems: 'center' }}>
          <HeroIllustration />
          <View
            style={{
              width: toPoints(48, 40),
              height: toPoints(10, 8),
              marginTop: toPoints(14, 10),
              borderRadius: toPoints(5),
              backgroundColor: colors.primary,
            }}
          />
        </View>
        <View
          style={{
            gap: toPoints(14, 6),
            paddingHorizontal: padding,
            paddingTop: toPoints(16, 10),
            paddingBottom: toPoints(6, 0),
          }}
        >
          <CardBrand color="text" />
          <CardHeadline size={toPoints(46, 30)} width={width} color="text" labelColor="textMuted" />
        </View>
        <Svg width={ticketWidth} height={ticketWidth / 15} viewBox="0 0 300 20">
          <Path d={PERFORATION_PATH} fill={colors.primary} />
        </Svg>
        <View style={{ gap: toPoints(14), padding, paddingTop: toPoints(4, 0) }}>
          <CardDetails width={width} color="text" labelColor="textMuted" />
          {format === 'story' && (
            <Svg width={width} height={toPoints(24)} viewBox="0 0 260 24">
              <Path d={BARCODE_PATH} fill={colors.text} />
            </Svg>
          )}
        </View>
      </View>
    </View>
  );
}
