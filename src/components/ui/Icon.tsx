import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { useTheme } from 'styled-components/native/core';

import type { ColorToken } from '../../config/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** A colour value from data, such as a category colour. Overrides `color`. */
  tint?: string;
}

/** Decorative: the surrounding control carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 22, color = 'text', tint }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={tint ?? colors[color]} aria-hidden />;
});
