import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type SpacingToken } from '../../config/tokens';
import { memoizeStyle } from './memoizeStyle';

interface LayoutProps extends ViewProps {
  gap?: SpacingToken;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

const getFlexStyle = memoizeStyle(
  (
    flexDirection: 'column' | 'row',
    gap: SpacingToken,
    alignItems: LayoutProps['align'],
    justifyContent: LayoutProps['justify'],
    fill?: boolean,
    wrap?: boolean,
  ) => ({
    flexDirection,
    gap: spacing[gap],
    alignItems,
    justifyContent,
    flex: fill ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  }),
);

export function Column({ gap = 'sm', align, justify, fill, style, ...props }: LayoutProps) {
  return <View style={[getFlexStyle('column', gap, align, justify, fill), style]} {...props} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  fill,
  wrap,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }) {
  return <View style={[getFlexStyle('row', gap, align, justify, fill, wrap), style]} {...props} />;
}
