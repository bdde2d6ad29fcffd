import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '../../config/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import type { ToastRequest } from '../../hooks/useFeedback';
import { playResultHaptic } from './haptics';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 3_500;
const LONG_DURATION_MS = 8_000;

export function Toast({ request, onDismiss }: { request: ToastRequest; onDismiss: () => void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { message, tone, action } = request;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(request.message);
    playResultHaptic(request.tone ?? 'success');
    const timer = setTimeout(
      onDismiss,
      request.action || request.tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [request, onDismiss]);

  // An error can occur while the keyboard covers the bottom of the screen.
  const position =
    tone === 'error'
      ? { top: insets.top + sizes.tabBar + spacing.xs }
      : { bottom: insets.bottom + sizes.tabBar + spacing.xxl };
  return (
    <Row
      wrap
      gap="none"
      justify="flex-end"
      role="status"
      style={[styles.toast, position]}
      testID="toast"
    >
      <Row style={styles.message}>
        <Icon
          name={tone === 'error' ? 'alert-circle' : 'checkmark-circle'}
          size={20}
          color="background"
        />
        <Text variant="caption" color="background" style={styles.text}>
          {message}
        </Text>
      </Row>
      {action && (
        <Touchable
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
          style={styles.action}
          testID="toast-action"
        >
          <Text variant="captionStrong" color="background" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.text,
    pointerEvents: 'box-none',
  },
  // With large text, the action wraps below the message.
  message: {
    flexGrow: 1,
    flexBasis: 170,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
  action: { justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));
