import { findOverLimitUseIds, getValidity } from '../../domain/discounts/bonusUsage';
import type { PartnerBonus } from '../../domain/discounts/partnerBonuses';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { selectBonusUses } from '../../store/discounts/discountSelectors';
import { selectToday } from '../../store/runtimeSlice';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Layout';

function useValidityLabel({ validFrom, validTo }: PartnerBonus): string | undefined {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const validity = getValidity({ validFrom, validTo }, useAppSelector(selectToday));
  if (validity === 'upcoming' && validFrom) {
    return validTo
      ? `${formatDate(validFrom, 'dayMonth')} – ${formatDate(validTo)}`
      : t('discounts.validFrom', { date: formatDate(validFrom) });
  }
  return (
    validTo &&
    t(validity === 'expired' ? 'discounts.expired' : 'discounts.validTo', {
      date: formatDate(validTo),
    })
  );
}

/** Validity, limit and usage of a bonus; renders nothing when none applies. */
export function BonusBadges({ bonus }: { bonus: PartnerBonus }) {
  const { t } = useTranslation();
  const uses = useAppSelector((state) => selectBonusUses(state, bonus));
  const validityLabel = useValidityLabel(bonus);
  const { limitPerSeason, termsSeason } = bonus;
  if (!validityLabel && !limitPerSeason && !termsSeason && uses.length === 0) return null;
  return (
    <Row wrap gap="xxs">
      {validityLabel !== undefined && <Badge icon="calendar-outline" label={validityLabel} />}
      {limitPerSeason !== undefined && (
        <Badge tone="info" label={t('destinations.limit', { count: limitPerSeason })} />
      )}
      {termsSeason !== undefined && (
        <Badge label={t('discounts.termsSeason', { label: termsSeason })} />
      )}
      {uses.length > 0 && (
        <Badge
          tone="success"
          icon="checkmark-circle"
          label={t('discounts.usedCount', { count: uses.length })}
        />
      )}
      {findOverLimitUseIds(uses, limitPerSeason).size > 0 && (
        <Badge tone="warning" icon="warning" label={t('discounts.overLimit')} />
      )}
    </Row>
  );
}
