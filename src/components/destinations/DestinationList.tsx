import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { spacing } from '../../config/tokens';
import { sortByDistance } from '../../domain/explore/distance';
import { createTextSearch } from '../../domain/textSearch';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useDestinationFilter } from '../../hooks/destinations/useDestinationFilter';
import { useUserPosition } from '../../hooks/destinations/useUserPosition';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTranslation } from '../../hooks/useTranslation';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { VirtualList } from '../ui/VirtualList';
import { DestinationRow } from './DestinationRow';
import { FilterChips } from './FilterChips';
import { ListControls } from './ListControls';
import { NoSearchResults } from './NoSearchResults';

interface DestinationListProps {
  onSelect: (destinationId: string) => void;
  /** Receives the search text as the name of the new destination. */
  onCreate: (name: string) => void;
  /** Scrolls above the rows while no search or filter is active. */
  header?: ReactElement;
  /** Adds the filter for hidden destinations. */
  canListHidden?: boolean;
}

/** Nearest first when location is allowed, otherwise in German alphabetical order. */
export function DestinationList({
  onSelect,
  onCreate,
  header,
  canListHidden,
}: DestinationListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const [prefersAlphabetical, setPrefersAlphabetical] = useState(false);
  const { position, requestPosition } = useUserPosition();
  const { destinations, selection } = useDestinationFilter(canListHidden);
  const origin = prefersAlphabetical ? undefined : position;
  const searchText = query.trim();
  const isFiltered = selection.filter !== 'all';

  const searchDestinations = useMemo(
    () =>
      createTextSearch(
        sortByDistance(destinations, origin),
        ({ name, town }) => `${name} ${town ?? ''}`,
      ),
    [destinations, origin],
  );
  const matches = useMemo(() => searchDestinations(searchText), [searchDestinations, searchText]);
  const [toggleOrder, isLocating] = useAsyncAction(async () => {
    setPrefersAlphabetical(origin !== undefined);
    if (!position) await requestPosition();
  });
  const createDestination = () => onCreate(searchText);
  const selectDestination = useCallback(
    (destinationId: string) => {
      Keyboard.dismiss();
      onSelect(destinationId);
    },
    [onSelect],
  );

  return (
    <>
      <ListControls
        search={{
          label: t('destinations.search'),
          value: query,
          onChangeText: setQuery,
          testID: 'destination-search',
        }}
        addAction={{
          label: t('destinations.add'),
          onPress: createDestination,
          testID: 'destination-add',
        }}
      >
        <Chip
          role="checkbox"
          icon="navigate"
          label={t(isLocating ? 'destinations.locating' : 'destinations.nearMe')}
          isSelected={origin !== undefined}
          onPress={toggleOrder}
          testID="destination-near-me"
        />
        <View style={styles.divider} />
        <FilterChips {...selection} />
      </ListControls>
      <VirtualList
        // A new result starts at the top.
        key={`${selection.filter}/${origin !== undefined}/${searchText}`}
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <DestinationRow destination={item} origin={origin} onSelect={selectDestination} />
        )}
        ListHeaderComponent={searchText === '' && !isFiltered ? header : null}
        ListEmptyComponent={
          searchText === '' ? (
            <EmptyState
              icon="eye-off-outline"
              title={t('destinations.allHidden.title')}
              message={t('destinations.allHidden.message')}
              action={{ label: t('destinations.add'), onPress: createDestination }}
            />
          ) : (
            <NoSearchResults
              searchText={searchText}
              onCreate={createDestination}
              onClearFilter={isFiltered ? () => selection.setFilter('all') : undefined}
            />
          )
        }
      />
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  divider: { width: 1, marginVertical: spacing.xs, backgroundColor: colors.border },
}));
