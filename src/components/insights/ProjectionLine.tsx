import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../config/tokens';
import { estimateRemainingVisits } from '../../domain/insights/remainingVisits';
import type { Ledger } from '../../domain/ledger';
import { calculateSavings } from '../../domain/savings';
import { useDeferredLedger } from '../../hooks/statistics/useDeferredLedger';
import { useExplanation } from '../../hooks/statistics/useExplanation';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { selectToday } from '../../store/runtimeSlice';
import { selectSeasonById, selectSeasonPasses } from '../../store/selectors/seasonSelectors';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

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
    <Touchable onPress={() => showExplanation(getText(), getExplanation())} style={styles.line}>
      <Text
        variant="captionStrong"
        color="primaryText"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        style={styles.text}
        testID="home-projection"
      >
        {getText()}
      </Text>
      <Icon name="information-circle-outline" size={18} color="primaryText" />
    </Touchable>
  );
});

/** One line whose height does not depend on the visits, so that a save never moves the buttons below it. */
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
