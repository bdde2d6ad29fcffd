import { Text } from 'react-native';
import { useTheme } from 'styled-components/native/core';

import type { ColorToken } from '../../../config/theme';
import { fontFamilies } from '../../../config/tokens';

/** Upper estimate of a character's advance, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;
const MINIMUM_FONT_SCALE = 0.5;

interface CardTextProps {
  children: string;
  /** In points. */
  size: number;
  color: ColorToken;
  /** The text shrinks to fit this many points. */
  fitWidth?: number;
  isHeavy?: boolean;
  numberOfLines?: 1 | 2;
  isCentered?: boolean;
}

/** Returns the length of the longer line after the most even break of `text` at a space. */
function getWrappedLineLength(text: string): number {
  return Math.min(
    text.length,
    ...[...text.matchAll(/ /g)].map(({ index }) => Math.max(index, text.length - index - 1)),
  );
}

/** Part of an image, so it ignores the system's text size. */
export function CardText({
  children,
  size,
  color,
  fitWidth = Infinity,
  isHeavy,
  numberOfLines = 1,
  isCentered,
}: CardTextProps) {
  const { colors } = useTheme();
  const lineLength = numberOfLines === 1 ? children.length : getWrappedLineLength(children);
  const fittingSize = fitWidth / (lineLength * CHARACTER_WIDTH_RATIO);
  const fontSize = Math.max(size * MINIMUM_FONT_SCALE, Math.min(size, fittingSize));
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={numberOfLines}
      style={{
        maxWidth: '100%',
        fontSize,
        lineHeight: fontSize * 1.36,
        fontFamily: isHeavy ? fontFamilies.heavy : fontFamilies.bold,
        color: colors[color],
        textAlign: isCentered ? 'center' : undefined,
      }}
    >
      {children}
    </Text>
  );
}
