import { useWindowDimensions, View } from 'react-native';
import { useTheme } from 'styled-components/native/core';

import { getGroundColor } from '../../config/designs';
import { radii, spacing, textVariants } from '../../config/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useAppSelector } from '../../hooks/storeHooks';
import { useBreakEvenText } from '../../hooks/useBreakEvenText';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { selectSavings } from '../../store/selectors/ledgerSelectors';
import { selectSeasonPasses } from '../../store/selectors/seasonSelectors';
import { HeroIllustration } from '../designs/HeroIllustration';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

const REFERENCE_WINDOW_WIDTH = 390;
const SCENE_HEIGHT = { minimum: 244, reference: 260, maximum: 300 };

/** The household's total against the sum of its pass prices. */
export function HeroCard({ seasonId }: { seasonId: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { formatAmount } = useFormatters();
  const getBreakEvenText = useBreakEvenText();
  const savings = useAppSelector((state) => selectSavings(state, seasonId));
  const passCount = useAppSelector((state) => selectSeasonPasses(state, seasonId).length);
  // The scene scales with the window, and so does the total, which keeps it clear of the summit.
  const scale = useWindowDimensions().width / REFERENCE_WINDOW_WIDTH;
  const fontSize = textVariants.display.fontSize * Math.min(1, scale);
  return (
    <View style={styles.card} testID="home-hero">
      <View style={[styles.scene, { height: SCENE_HEIGHT.reference * scale }]}>
        <HeroIllustration />
        <Text variant="captionStrong" color="onHero">
          {t(passCount > 1 ? 'home.savedTogether' : 'home.saved')}
        </Text>
        <Text
          variant="display"
          color="onHero"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={{ fontSize }}
          testID="home-saved-total"
        >
          {formatAmount(savings.savedAmountCents)}
        </Text>
      </View>
      <Column gap="xs" style={styles.footer}>
        <ProgressBar
          ratio={savings.progressRatio}
          label={t('home.progress')}
          height={10}
          fillColor={colors.onHero}
          trackColor={`${colors.onHero}38`}
        />
        <Row wrap gap="xxs" justify="space-between">
          <Text variant="bodyStrong" color="onHero" testID="home-break-even-status">
            {getBreakEvenText(savings)}
          </Text>
          {savings.hasPass && (
            <Text variant="caption" color="onHero">
              {t('home.passPrice', {
                count: passCount,
                amount: formatAmount(savings.passPriceCents),
              })}
            </Text>
          )}
        </Row>
      </Column>
    </View>
  );
}

const useStyles = createStyleHook(({ design, mode, colors }) => ({
  card: {
    borderRadius: radii.sheet,
    // The scene's foreground is as dark as a dark background.
    borderWidth: mode === 'dark' ? 1 : 0,
    borderColor: colors.border,
    overflow: 'hidden',
    backgroundColor: getGroundColor(design),
  },
  scene: { minHeight: SCENE_HEIGHT.minimum, maxHeight: SCENE_HEIGHT.maximum, padding: spacing.lg },
  // Overlaps only the scene's dark foreground; wrapped text extends the card downwards.
  footer: { marginTop: -48, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
