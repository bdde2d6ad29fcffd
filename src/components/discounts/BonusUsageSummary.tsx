import { sumUseAmountCents } from '../../domain/discounts/bonusUsage';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { selectSeasonBonusUses } from '../../store/discounts/discountSelectors';
import { HelpButton } from '../help/HelpButton';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export function BonusUsageSummary({ seasonId }: { seasonId: string }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const uses = useAppSelector((state) => selectSeasonBonusUses(state, seasonId));
  return (
    <Card>
      <Row>
        <IconTile name="pricetags" size={48} />
        <Column fill gap="none">
          <Text variant="figure" testID="discount-total">
            {formatAmount(sumUseAmountCents(uses))}
          </Text>
          <Text variant="caption" color="textMuted">
            {uses.length === 0
              ? t('discounts.summaryEmpty')
              : t('discounts.summary', { count: uses.length })}
          </Text>
        </Column>
        <HelpButton topic="discounts" />
      </Row>
    </Card>
  );
}
