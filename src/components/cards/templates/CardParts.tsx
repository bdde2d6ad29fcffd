import { View } from 'react-native';

import type { ColorToken } from '../../../config/theme';
import { Logo } from '../../brand/Logo';
import { Row } from '../../ui/Layout';
import { useCard } from './cardContext';
import { CardText } from './CardText';

interface PartProps {
  color: ColorToken;
  /** Defaults to `color`. */
  labelColor?: ColorToken;
  /** The available width in points. */
  width: number;
  isCentered?: boolean;
}

/** The app's name and the season. */
export function CardBrand({ color }: Pick<PartProps, 'color'>) {
  const { seasonTitle, toPoints } = useCard();
  return (
    <Row style={{ gap: toPoints(7), alignSelf: 'stretch' }}>
      <Logo size={toPoints(24, 20)} />
      <CardText isHeavy size={toPoints(14, 12)} color={color}>
        Gipfelplus
      </CardText>
      <View style={{ flex: 1, alignItems: 'flex-end' }}>
        <CardText size={toPoints(12, 11)} fitWidth={toPoints(150)} color={color}>
          {seasonTitle}
        </CardText>
      </View>
    </Row>
  );
}

export function CardHeadline({
  size,
  color,
  labelColor = color,
  width,
  isCentered,
}: PartProps & { size: number }) {
  const { headline, profileNames, toPoints } = useCard();
  const textProps = { fitWidth: width, isCentered };
  return (
    <View style={{ width }}>
      <CardText size={toPoints(16, 12)} color={labelColor} {...textProps}>
        {headline.label}
      </CardText>
      <View style={{ marginVertical: -size * 0.08 }}>
        <CardText isHeavy size={size} color={color} {...textProps}>
          {headline.value}
        </CardText>
      </View>
      {profileNames !== undefined && (
        <CardText size={toPoints(13, 10)} color={labelColor} numberOfLines={2} {...textProps}>
          {profileNames}
        </CardText>
      )}
    </View>
  );
}

/** The figures other than the headline: in two columns on a story, flowing on a square. */
export function CardDetails({ color, labelColor = color, width, isCentered }: PartProps) {
  const { details, format, toPoints } = useCard();
  const columnGap = toPoints(12, 16);
  const columnWidth = format === 'story' ? width / 2 - columnGap : undefined;
  return (
    <View
      style={{
        width,
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: isCentered ? 'center' : undefined,
        columnGap,
        rowGap: toPoints(12, 6),
      }}
    >
      {details.map(({ figure, value, label }) => (
        <View key={figure} style={{ width: columnWidth, maxWidth: width }}>
          <CardText size={toPoints(11, 9)} color={labelColor} isCentered={isCentered}>
            {label}
          </CardText>
          <CardText
            isHeavy
            size={toPoints(19, 15)}
            fitWidth={columnWidth ?? Math.min(width, toPoints(200))}
            numberOfLines={format === 'story' && figure === 'topDestination' ? 2 : 1}
            color={color}
            isCentered={isCentered}
          >
            {value}
          </CardText>
        </View>
      ))}
    </View>
  );
}
