import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../config/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useTranslation } from '../../hooks/useTranslation';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** A tab's root screen has a large title and no back button. */
  isTabRoot?: boolean;
  /** Controls at the end of the header. */
  actions?: ReactNode;
  /** Replaces the default of leaving the screen. */
  onBack?: () => void;
}

export function ScreenHeader({ title, isTabRoot, actions, onBack }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  useHardwareBack(onBack);
  return (
    <Row style={[styles.header, !isTabRoot && styles.divider, { marginTop: insets.top }]}>
      {!isTabRoot && (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={onBack ?? (() => navigation.goBack())}
          testID="header-back"
        />
      )}
      <Text
        variant={isTabRoot ? 'title' : 'subheading'}
        role="heading"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      {actions}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: {
    minHeight: sizes.touchTarget + spacing.lg,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.xs,
  },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  title: { flex: 1 },
}));
