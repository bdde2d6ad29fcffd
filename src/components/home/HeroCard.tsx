import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { radii, spacing } from '../../config/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useAppSelector } from '../../hooks/storeHooks';
import { useBreakEvenText } from '../../hooks/useBreakEvenText';
import { useFormatters } from '../../hooks/useFormatters';
import { selectSavings } from '../../store/selectors/ledgerSelectors';
import { selectSeasonPasses } from '../../store/selectors/seasonSelectors';
import { HeroIllustration } from '../designs/HeroIllustration';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** The household's total against the sum of its pass prices. */
export function HeroCard({ seasonId }: { seasonId: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { formatAmount } = useFormatters();
  const getBreakEvenText = useBreakEvenText();
  const savings = useAppSelector((state) => selectSavings(state, seasonId));
  const passCount = useAppSelector((state) => selectSeasonPasses(state, seasonId).length);
  return (
    <View style={styles.card}>
      <HeroIllustration />
      <View>
        <Text variant="captionStrong" color="onHero">
          {t(passCount > 1 ? 'home.savedTogether' : 'home.saved')}
        </Text>
        <Text
          variant="display"
          color="onHero"
          numberOfLines={1}
          adjustsFontSizeToFit
          testID="home-saved-total"
        >
          {formatAmount(savings.savedAmountCents)}
        </Text>
      </View>
      <Column gap="xs">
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

const useStyles = createStyleHook(({ heroGradient }) => ({
  card: {
    minHeight: 252,
    justifyContent: 'space-between',
    gap: spacing.xxxl,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: heroGradient[0],
  },
}));
