import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '../../config/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useTranslation } from '../../hooks/useTranslation';
import { FeedbackOutlet } from './FeedbackProvider';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
  testID?: string;
}

/** A bottom sheet, open while it is mounted. iOS presents nested sheets, but not two sibling sheets. */
export function Sheet({ title, onClose, footer, children, testID }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A modal would otherwise cover a screen that opens from it, such as Pro.
  const isScreenFocused = useIsFocused();
  if (!isScreenFocused) return null;
  return (
    <Overlay label={title} justify="flex-end" onClose={onClose}>
      <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.md }]} testID={testID}>
        <View style={styles.handle} />
        <Row style={styles.margins}>
          <Text variant="heading" role="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.margins, styles.content]}
        >
          {children}
        </ScrollView>
        {footer ? <View style={[styles.margins, styles.footer]}>{footer}</View> : null}
      </View>
      <FeedbackOutlet />
    </Overlay>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  sheet: {
    maxHeight: '88%',
    gap: spacing.xs,
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  margins: { paddingHorizontal: sizes.screenMargin },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingVertical: spacing.xs },
  footer: { gap: spacing.xs },
}));
