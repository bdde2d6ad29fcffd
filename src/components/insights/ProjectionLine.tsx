import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { sizes, spacing, textVariants } from '../../config/tokens';
import { estimateRemainingVisits } from '../../domain/insights/remainingVisits';
import type { Ledger } from '../../domain/ledger';
import { calculateSavings } from '../../domain/savings';
import { useDeferredLedger } from '../../hooks/statistics/useDeferredLedger';
import { useExplanation } from '../../hooks/statistics/useExplanation';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { selectToday } from '../../store/runtimeSlice';
import { selectSeasonById, selectSeasonPasses } from '../../store/selectors/seasonSelectors';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ICON_SIZE = 18;
const MAX_FONT_SCALE = 1.8;
/** Of the longest message at font scale 1. */
const MAX_TEXT_WIDTH = 250;

/** Reserves a second line whenever the longest message needs it, whichever message is shown. */
function useReservedHeight(): number {
  const { width, fontScale } = useWindowDimensions();
  const textScale = Math.min(fontScale, MAX_FONT_SCALE);
  const availableWidth = width - 2 * sizes.screenMargin - spacing.xxs - ICON_SIZE;
  const lineCount = Math.ceil((MAX_TEXT_WIDTH * textScale) / availableWidth);
  const textHeight = lineCount * textVariants.captionStrong.lineHeight * textScale;
  return textHeight + 2 * spacing.sm;
}

const LineContent = memo(function LineContent({
  seasonId,
  ledger,
}: {
  seasonId: string;
  ledger: Ledger;
}) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const showExplanation = useExplanation();
  const minHeight = useReservedHeight();
  const today = useAppSelector(selectToday);
  const season = useAppSelector((state) => selectSeasonById(state, seasonId));
  const seasonPasses = useAppSelector((state) => selectSeasonPasses(state, seasonId));
  const { savedAmountCents, passPriceCents, remainingCents } = calculateSavings(
    ledger,
    seasonPasses,
  );
  if (passPriceCents === 0 || season?.status !== 'active' || today > season.endDate) return null;

  const estimate = estimateRemainingVisits(ledger, remainingCents, today);
  function getText(): string {
    if (remainingCents === 0)
      return t('insights.remaining.surplus', {
        amount: formatAmount(savedAmountCents - passPriceCents),
      });
    return estimate
      ? t('insights.remaining.visitCount', { count: estimate.visitCount })
      : t('insights.remaining.unavailable');
  }
  function getExplanation(): string {
    if (remainingCents === 0) return t('insights.remaining.surplusExplanation');
    return estimate
      ? t(`insights.remaining.explanation.${estimate.period}`, {
          remaining: formatAmount(remainingCents),
          average: formatAmount(estimate.averageCents),
        })
      : t('insights.remaining.unavailableExplanation');
  }

  return (
    <Touchable
      onPress={() => showExplanation(getText(), getExplanation())}
      style={[styles.line, { minHeight }]}
    >
      <Text
        variant="captionStrong"
        color="primaryText"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.text}
        testID="home-projection"
      >
        {getText()}
      </Text>
      <Icon name="information-circle-outline" size={ICON_SIZE} color="primaryText" />
    </Touchable>
  );
});

/** The height does not depend on the visits, so that a save never moves the buttons below it. */
export function ProjectionLine({ seasonId }: { seasonId: string }) {
  return <LineContent seasonId={seasonId} ledger={useDeferredLedger(seasonId)} />;
}

const styles = StyleSheet.create({
  // The touch target extends into the gaps above and below the line.
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    marginVertical: -spacing.sm,
  },
  text: { flexShrink: 1 },
});
