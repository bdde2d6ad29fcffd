import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { radii, sizes, spacing } from '../../config/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { playSelectionHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { LockIcon } from './LockIcon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Omit for a chip that performs an action. Pass `role="checkbox"` for multiple selection. */
  isSelected?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  isLocked?: boolean;
}

export function Chip({
  label,
  isSelected,
  icon,
  leading,
  isLocked,
  onPress,
  style,
  ...props
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      {leading}
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="captionStrong" color={color} style={styles.label}>
        {label}
      </Text>
      {isLocked && <LockIcon color={color} />}
    </Touchable>
  );
}

/** One scrolling line of chips or cards that extends across the screen margins. */
export function HorizontalScroller({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.screenMargin },
  scrollerContent: { gap: spacing.xs, paddingHorizontal: sizes.screenMargin },
}));
