import { radii, spacing } from '../../config/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable, type TouchableProps } from '../ui/Touchable';

interface ActionTileProps extends Pick<TouchableProps, 'onPress' | 'role' | 'testID'> {
  label: string;
  icon: IconName;
}

/** One of up to three equally wide buttons in a `Row`. */
export function ActionTile({ label, icon, ...props }: ActionTileProps) {
  const styles = useStyles();
  return (
    <Touchable style={styles.tile} {...props}>
      <Icon name={icon} color="primaryText" />
      <Text variant="footnoteStrong" color="primaryText" align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.primarySoft,
  },
}));
