import { View } from 'react-native';

import { spacing } from '../../config/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: {
    label: string;
    onPress: () => void;
    icon?: IconName;
    isLocked?: boolean;
    testID?: string;
  };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Column align="center" style={styles.container}>
      <View style={styles.circle}>
        <Icon name={icon} size={56} color="primaryText" />
      </View>
      <Text variant="heading" align="center" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xxl },
  circle: {
    width: 120,
    height: 120,
    marginBottom: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 60,
    backgroundColor: colors.primarySoft,
  },
  action: { marginTop: spacing.xs, paddingHorizontal: spacing.xl },
}));
