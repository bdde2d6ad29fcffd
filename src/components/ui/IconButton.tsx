import type { ColorToken } from '../../config/theme';
import { radii } from '../../config/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: ColorToken;
  variant?: 'outline' | 'plain' | 'filled';
}

export function IconButton({
  icon,
  label,
  color,
  variant = 'outline',
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.base, styles[variant], style]} {...props}>
      <Icon name={icon} color={variant === 'filled' ? 'onAccent' : color} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  base: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.field },
  outline: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  plain: {},
  filled: { backgroundColor: colors.accent },
}));
