import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native/core';

import { repeatPath } from '../../../config/designs/artwork/shapes';
import { Row } from '../../ui/Layout';
import { useCard } from './cardContext';
import { CardBrand, CardHeadline } from './CardParts';
import { CardText } from './CardText';

const CONTOUR_COUNT = 13;

/** One closed contour line around a summit; a higher `index` is lower terrain. */
function drawContour(index: number): string {
  const scale = 0.2 + index * 0.2 + index ** 2 * 0.012;
  const getPoint = (x: number, y: number) =>
    `${Math.round(268 + (x + y * index * 0.02) * scale)},${Math.round(170 + y * scale)}`;
  return `M${getPoint(0, -48)}C${getPoint(34, -62)} ${getPoint(70, -30)} ${getPoint(58, 4)}S${getPoint(44, 62)} ${getPoint(8, 56)} ${getPoint(-20, 30)} ${getPoint(-48, 22)} ${getPoint(-72, -22)} ${getPoint(-48, -32)} ${getPoint(-22, -39)} ${getPoint(0, -48)}Z`;
}

const CONTOUR_PATH = repeatPath(CONTOUR_COUNT, drawContour);

/** Large type over the contour lines of a hiking map. */
export function PosterTemplate() {
  const { colors } = useTheme();
  const { details, toPoints } = useCard();
  return (
    <View
      style={{
        flex: 1,
        gap: toPoints(20, 8),
        paddingHorizontal: toPoints(28, 22),
        paddingVertical: toPoints(52, 18),
        backgroundColor: colors.accent,
      }}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 360 640" preserveAspectRatio="xMidYMid slice">
          <Path d={CONTOUR_PATH} fill="none" stroke={colors.onAccent} strokeOpacity={0.16} />
        </Svg>
      </View>
      <CardBrand color="onAccent" />
      <View style={{ flex: 1, justifyContent: 'flex-end' }}>
        <CardHeadline size={toPoints(120, 60)} width={toPoints(304, 316)} color="onAccent" />
      </View>
      <View>
        {details.map(({ figure, value, label }) => (
          <Row
            key={figure}
            gap="none"
            style={{
              height: toPoints(42, 27),
              borderTopWidth: toPoints(1.5, 1),
              borderTopColor: colors.onAccent,
            }}
          >
            <CardText size={toPoints(13, 11)} color="onAccent">
              {label}
            </CardText>
            <View style={{ flex: 1, alignItems: 'flex-end', paddingLeft: toPoints(8) }}>
              <CardText isHeavy size={toPoints(21, 15)} fitWidth={toPoints(210)} color="onAccent">
                {value}
              </CardText>
            </View>
          </Row>
        ))}
      </View>
    </View>
  );
}
