import { useMemo, useState } from 'react';

import { spacing } from '../../config/tokens';
import { getCoordinates } from '../../domain/destinations';
import { useDestinationFilter } from '../../hooks/destinations/useDestinationFilter';
import { useAppSelector } from '../../hooks/storeHooks';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { MapPin } from '../../services/map/MapView';
import { selectVisitedDestinationIds } from '../../store/destinations/exploreSelectors';
import { FilterChips } from '../destinations/FilterChips';
import { ListControls } from '../destinations/ListControls';
import { MapSurface } from './MapSurface';
import { PinSheet } from './PinSheet';

export function DestinationMap({ onLoadError }: { onLoadError: () => void }) {
  const bottomInset = useBottomInset() - spacing.xs;
  const { destinations, selection } = useDestinationFilter();
  const visitedIds = useAppSelector(selectVisitedDestinationIds);
  const [pressedIds, setPressedIds] = useState<string[]>([]);
  const pins = useMemo(() => {
    const visitedIdSet = new Set(visitedIds);
    return destinations.flatMap((destination): MapPin[] => {
      const { id, name, category } = destination;
      const position = getCoordinates(destination);
      return position ? [{ id, name, category, position, isVisited: visitedIdSet.has(id) }] : [];
    });
  }, [destinations, visitedIds]);
  return (
    <>
      <ListControls>
        <FilterChips {...selection} />
      </ListControls>
      <MapSurface
        pins={pins}
        bottomInset={bottomInset}
        onPressPins={setPressedIds}
        onLoadError={onLoadError}
      />
      {pressedIds.length > 0 && (
        <PinSheet
          destinations={destinations.filter(({ id }) => pressedIds.includes(id))}
          onSelect={(id) => setPressedIds([id])}
          onClose={() => setPressedIds([])}
        />
      )}
    </>
  );
}
