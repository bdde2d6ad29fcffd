import { sumUseAmountCents } from '../../domain/discounts/bonusUsage';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { selectSeasonBonusUses } from '../../store/discounts/discountSelectors';
import { FigureTile } from './FigureTile';
import type { StatisticsScope } from './statisticsScope';

/** The amounts of bonus uses, which are not part of the ROI. Renders nothing when they sum to 0. */
export function DiscountFigure({
  season,
  profileId,
}: Pick<StatisticsScope, 'season' | 'profileId'>) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const uses = useAppSelector((state) => selectSeasonBonusUses(state, season.id));
  const amountCents = sumUseAmountCents(
    uses.filter((use) => profileId === undefined || use.profileId === profileId),
  );
  if (amountCents === 0) return null;
  return (
    <FigureTile
      label={t('statistics.discounts')}
      valueText={formatAmount(amountCents)}
      explanation={t('statistics.discountsExplanation')}
      testID="statistics-discounts"
    />
  );
}
