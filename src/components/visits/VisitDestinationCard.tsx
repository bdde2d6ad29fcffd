import type { Destination } from '../../domain/destinations';
import { useTranslation } from '../../hooks/useTranslation';
import { CategoryTile } from '../destinations/CategoryTile';
import { ListGroup, ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface VisitDestinationCardProps {
  destination: Destination;
  action?: { label: string; onPress: () => void };
}

export function VisitDestinationCard({ destination, action }: VisitDestinationCardProps) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        title={destination.name}
        subtitle={destination.town ?? t(`common.categorySingular.${destination.category}`)}
        leading={<CategoryTile category={destination.category} />}
        trailing={
          action && (
            <Text variant="captionStrong" color="primaryText">
              {action.label}
            </Text>
          )
        }
        onPress={action?.onPress}
        testID="visit-destination"
      />
    </ListGroup>
  );
}
