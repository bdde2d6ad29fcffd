import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from 'styled-components/native/core';

import type { ColorToken } from '../../config/theme';
import { textVariants, type TextVariant } from '../../config/tokens';
import { memoizeStyle } from './memoizeStyle';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'center' | 'right';
}

const getTextStyle = memoizeStyle(
  (variant: TextVariant, color: string, textAlign: TextProps['align']) => ({
    ...textVariants[variant],
    color,
    textAlign,
  }),
);

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      // Text that is already large scales less, as in the platforms' own type ramps.
      maxFontSizeMultiplier={textVariants[variant].fontSize >= 24 ? 1.3 : 2}
      style={[getTextStyle(variant, colors[color], align), style]}
      {...props}
    />
  );
}
