import { memo } from 'react';

import { isInOperatingPeriod, type Coordinates, type Destination } from '../../domain/destinations';
import { calculateDistanceMeters } from '../../domain/explore/distance';
import { findDefaultProduct } from '../../domain/productOptions';
import { useDistanceText } from '../../hooks/destinations/useDistanceText';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { selectCurrentLedger } from '../../store/destinations/exploreSelectors';
import { selectToday } from '../../store/runtimeSlice';
import { selectProductOptions } from '../../store/selectors/destinationSelectors';
import { selectCurrentSeason } from '../../store/selectors/seasonSelectors';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { CategoryTile } from './CategoryTile';

interface DestinationRowProps {
  destination: Destination;
  /** Adds the distance from this position. */
  origin?: Coordinates;
  onSelect: (destinationId: string) => void;
}

/** The amount is the adult fare of today's default product. */
export const DestinationRow = memo(function DestinationRow({
  destination,
  origin,
  onSelect,
}: DestinationRowProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const formatDistance = useDistanceText();
  const { id, name, town, category, entryLimitPerSeason, catalog } = destination;
  const today = useAppSelector(selectToday);
  const visitCount = useAppSelector(
    (state) => selectCurrentLedger(state).byDestinationId.get(id)?.visitCount,
  );
  const amountCents = useAppSelector((state) => {
    const options = selectProductOptions(state, selectCurrentSeason(state)?.id, id);
    return findDefaultProduct(options, destination, today)?.faresByTicketType.adult?.amountCents;
  });
  const distanceMeters = calculateDistanceMeters(origin, destination);
  const details = [
    distanceMeters !== undefined && formatDistance(distanceMeters),
    town ?? t(`common.categorySingular.${category}`),
    !isInOperatingPeriod(destination, today) &&
      t(
        catalog?.operatingPeriod === 'summer'
          ? 'destinations.summerOnly'
          : 'destinations.winterOnly',
      ),
    entryLimitPerSeason && t('destinations.limit', { count: entryLimitPerSeason }),
    visitCount && t('common.visitCount', { count: visitCount }),
  ];
  return (
    <ListRow
      title={name}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<CategoryTile category={category} isVisited={visitCount !== undefined} />}
      trailing={
        amountCents !== undefined && (
          <Text variant="captionStrong" color="primaryText">
            {formatAmount(amountCents)}
          </Text>
        )
      }
      onPress={() => onSelect(id)}
      testID="destination-row"
    />
  );
});
