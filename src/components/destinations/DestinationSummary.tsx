import type { Destination } from '../../domain/destinations';
import { calculateDistanceMeters } from '../../domain/explore/distance';
import { useDistanceText } from '../../hooks/destinations/useDistanceText';
import { useUserPosition } from '../../hooks/destinations/useUserPosition';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { selectCurrentLedger } from '../../store/destinations/exploreSelectors';
import { Badge } from '../ui/Badge';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { CategoryTile } from './CategoryTile';

const PERIOD_ICONS = {
  winter: 'snow-outline',
  summer: 'sunny-outline',
  all_year: 'calendar-outline',
} as const;

export function DestinationSummary({ destination }: { destination: Destination }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const formatDistance = useDistanceText();
  const { id, category, town, catalog, custom, isHidden } = destination;
  const totals = useAppSelector((state) => selectCurrentLedger(state).byDestinationId.get(id));
  const distanceMeters = calculateDistanceMeters(useUserPosition().position, destination);
  const location = [town, distanceMeters !== undefined && formatDistance(distanceMeters)]
    .filter(Boolean)
    .join(' · ');
  return (
    <Column>
      <Row>
        <CategoryTile category={category} size={56} />
        <Column fill gap="none">
          <Text variant="subheading">{t(`common.categorySingular.${category}`)}</Text>
          {location !== '' && <Text color="textMuted">{location}</Text>}
        </Column>
      </Row>
      <Row wrap gap="xs">
        {totals && (
          <Badge
            tone="success"
            icon="checkmark-circle"
            label={t('destinations.seasonTotals', {
              count: totals.visitCount,
              amount: formatAmount(totals.savedAmountCents),
            })}
          />
        )}
        {catalog && (
          <Badge
            icon={PERIOD_ICONS[catalog.operatingPeriod]}
            label={t(`common.period.${catalog.operatingPeriod}`)}
          />
        )}
        {catalog && <Badge label={t(`destinations.venueType.${catalog.venueType}`)} />}
        {custom && <Badge tone="info" icon="person" label={t('destinations.custom')} />}
        {isHidden && <Badge tone="warning" icon="eye-off" label={t('destinations.hidden')} />}
      </Row>
    </Column>
  );
}
