import { View, type ViewProps } from 'react-native';

import { radii, spacing } from '../../config/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Makes the whole card a button; it must then contain no other control. */
  onPress?: () => void;
}

export function Card({ onPress, style, ...props }: CardProps) {
  const styles = useStyles();
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]} {...props} />
  ) : (
    <View style={[styles.card, style]} {...props} />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
}));
