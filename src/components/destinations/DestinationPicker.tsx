import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sizes } from '../../config/tokens';
import { createTextSearch } from '../../domain/textSearch';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectVisibleDestinations } from '../../store/selectors/destinationSelectors';
import { ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';
import { CategoryTile } from './CategoryTile';

/** Fills a `Screen` with `isScrollable={false}`. */
export function DestinationPicker({ onSelect }: { onSelect: (destinationId: string) => void }) {
  const { t } = useTranslation();
  const destinations = useAppSelector(selectVisibleDestinations);
  const searchDestinations = useMemo(
    () => createTextSearch(destinations, ({ name, town }) => `${name} ${town ?? ''}`),
    [destinations],
  );
  const [query, setQuery] = useState('');
  return (
    <>
      <View style={{ padding: sizes.screenMargin }}>
        <SearchField
          label={t('common.segments.Destinations')}
          value={query}
          onChangeText={setQuery}
          testID="destination-search"
        />
      </View>
      <FlashList
        key={query}
        data={searchDestinations(query)}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={item.town}
            leading={<CategoryTile category={item.category} />}
            onPress={() => onSelect(item.id)}
            testID="destination-row"
          />
        )}
      />
    </>
  );
}
