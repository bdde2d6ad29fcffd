import { Platform, ScrollView } from 'react-native';

import { radii, spacing } from '../../config/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import type { DialogRequest } from '../../hooks/useFeedback';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from './Button';
import { Column } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface DialogProps extends DialogRequest<unknown> {
  /** `optionIndex` is null when the user cancels. */
  onClose: (optionIndex: number | null) => void;
}

export function Dialog({ title, message, options, cancelLabel, onClose }: DialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    // While a native modal is closing, iOS cannot dismiss its parent or present another one.
    <Overlay
      label={title}
      justify="center"
      isInline={Platform.OS === 'ios'}
      onClose={() => onClose(null)}
    >
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content} testID="dialog">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {message !== undefined && <Text color="textMuted">{message}</Text>}
        <Column gap="xs" style={styles.actions}>
          {options.map(({ label, isDestructive }, index) => (
            <Button
              key={index}
              label={label}
              variant={isDestructive ? 'danger' : index === 0 ? 'primary' : 'secondary'}
              onPress={() => onClose(index)}
              testID={index === 0 ? 'dialog-confirm' : undefined}
            />
          ))}
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="outline"
            onPress={() => onClose(null)}
            testID="dialog-cancel"
          />
        </Column>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  dialog: {
    flexGrow: 0,
    maxHeight: '85%',
    margin: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.xs, padding: spacing.lg },
  actions: { marginTop: spacing.sm },
}));
