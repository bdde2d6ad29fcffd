import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';

import { sizes, spacing } from '../../config/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useBottomInset } from '../../hooks/useBottomInset';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** Replaces the standard header. Without `header` and `title`, the screen has none. */
  header?: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` is a virtualised list; pad that list with `useBottomInset`. */
  isScrollable?: boolean;
  children: ReactNode;
  testID?: string;
}

export function Screen({
  title,
  header,
  footer,
  isScrollable = true,
  children,
  testID,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const bottomPadding = { paddingBottom: useBottomInset() };
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms need padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen} testID={testID}>
      {header ?? (title !== undefined && <ScreenHeader title={title} {...headerProps} />)}
      {isScrollable ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && bottomPadding]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer ? <View style={[styles.footer, bottomPadding]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.lg, padding: sizes.screenMargin },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
