import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native/core';

import type { ColorToken } from '../../config/theme';
import { radii, sizes, spacing } from '../../config/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { Icon, type IconName } from './Icon';
import { LockIcon } from './LockIcon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'primaryText',
  outline: 'text',
  plain: 'primaryText',
  danger: 'danger',
} satisfies Record<string, ColorToken>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** A screen has one `primary` button. */
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  /** Shows the Pro lock; the button stays pressable. */
  isLocked?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  isLocked,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      style={[styles.base, isCompact && styles.compact, styles[variant], style]}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text
        variant={isCompact ? 'captionStrong' : 'action'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {isLocked && <LockIcon color={color} />}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  base: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  compact: {
    minHeight: sizes.compactControl,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent, boxShadow: `0 4px 12px ${colors.accent}47` },
  secondary: { backgroundColor: colors.primarySoft },
  outline: { borderWidth: 1.5, borderColor: colors.border, backgroundColor: colors.surface },
  plain: {},
  danger: { backgroundColor: colors.dangerSoft },
}));
