import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { radii, spacing } from '../../config/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import { selectSeasonPasses } from '../../store/selectors/seasonSelectors';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Confetti } from './Confetti';

/** Points from the top of Home's content: between the total and the progress bar of `HeroCard`. */
const TOP_OFFSET = 126;
const MAX_FONT_SCALE = 1.15;

/** Overlays the illustration of `HeroCard`, so it shifts no button and covers no toast. */
export function CelebrationBanner({ seasonId }: { seasonId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const passCount = useAppSelector((state) => selectSeasonPasses(state, seasonId).length);
  const [isAnimating, setIsAnimating] = useState(false);
  const [isDismissed, setIsDismissed] = useState(false);
  const stopAnimation = useCallback(() => setIsAnimating(false), []);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => setIsAnimating(!isReduced));
  }, []);

  function openCard() {
    setIsDismissed(true);
    navigation.navigate('SeasonCard', { seasonId });
  }

  if (isDismissed) return null;
  return (
    <Row gap="none" aria-live="polite" style={styles.banner} testID="break-even-celebration">
      <Touchable onPress={openCard} style={styles.action} testID="celebration-create-card">
        <IconTile name="trophy" />
        <Column fill gap="none">
          <Text variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('cards.celebration.title', { count: passCount })}
          </Text>
          <Text
            variant="captionStrong"
            color="primaryText"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.link}
          >
            {t('cards.celebration.action')}
          </Text>
        </Column>
      </Touchable>
      <IconButton
        icon="close"
        variant="plain"
        label={t('common.close')}
        onPress={() => setIsDismissed(true)}
      />
      {isAnimating && <Confetti onFinish={stopAnimation} />}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  banner: {
    position: 'absolute',
    top: TOP_OFFSET,
    left: spacing.xl,
    right: spacing.xl,
    zIndex: 1,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.xs,
  },
  link: { textDecorationLine: 'underline' },
}));
