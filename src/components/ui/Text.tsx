import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from 'styled-components/native/core';

import type { ColorToken } from '../../config/theme';
import { textVariants, type TextVariant } from '../../config/tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'center' | 'right';
}

const variantStyles = StyleSheet.create(textVariants);

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      // Text that is already large scales less, as in the platforms' own type ramps.
      maxFontSizeMultiplier={textVariants[variant].fontSize >= 24 ? 1.3 : 2}
      style={[variantStyles[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
