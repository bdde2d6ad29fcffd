import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { useTheme } from 'styled-components/native/core';

import { sizes, spacing } from '../../config/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { LockIcon } from './LockIcon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Short text at the end of the row. */
  valueText?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Makes the row an option of a single choice, with a mark in place of the chevron. */
  isSelected?: boolean;
  isLocked?: boolean;
  isDestructive?: boolean;
  onPress?: () => void;
  testID?: string;
}

function TrailingIcon({ isSelected }: Pick<ListRowProps, 'isSelected'>) {
  if (isSelected === undefined) return <Icon name="chevron-forward" size={18} color="textMuted" />;
  return isSelected ? (
    <Icon name="checkmark-circle" color="primaryText" />
  ) : (
    <Icon name="ellipse-outline" color="textMuted" />
  );
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  valueText,
  trailing,
  isSelected,
  isLocked,
  isDestructive,
  onPress,
  testID,
}: ListRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const content = (
    <>
      {leading}
      {icon && <IconTile name={icon} tint={isDestructive ? colors.danger : undefined} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {valueText !== undefined && (
        <Text variant="captionStrong" color="textMuted" align="right" style={styles.value}>
          {valueText}
        </Text>
      )}
      {isLocked && <LockIcon />}
      {trailing ?? (onPress && <TrailingIcon isSelected={isSelected} />)}
    </>
  );
  return onPress ? (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
      testID={testID}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} testID={testID}>
      {content}
    </View>
  );
}

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'leading' | 'isLocked' | 'testID'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, testID, ...props }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...props}
      trailing={
        <Switch
          aria-label={props.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: colors.primary, false: colors.textMuted }}
          thumbColor={colors.onHero}
          hitSlop={spacing.sm}
          testID={testID}
        />
      }
    />
  );
}

/** A card of rows with dividers between them. */
export function ListGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
  group: { gap: 0, padding: 0, paddingVertical: spacing.xxs },
  divider: { height: 1, marginHorizontal: spacing.md, backgroundColor: colors.border },
}));
