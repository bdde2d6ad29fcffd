import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MemoryListRow } from '../../components/memories/MemoryListRow';
import { Banner } from '../../components/ui/Banner';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { sizes, spacing } from '../../config/tokens';
import { buildMemoryRows, type MemoryRow } from '../../domain/memories/memories';
import { useMissingPhotoIds } from '../../hooks/memories/useMissingPhotoIds';
import { useAppSelector } from '../../hooks/storeHooks';
import { useBottomInset } from '../../hooks/useBottomInset';
import { selectMemories, selectStoredMemories } from '../../store/memories/memorySelectors';
import { selectSeasons } from '../../store/selectors/seasonSelectors';

const renderRow = ({ item }: { item: MemoryRow }) => <MemoryListRow row={item} />;
const getRowKey = (row: MemoryRow) => row.key;
const getRowType = (row: MemoryRow) => row.type;

export function MemoriesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingBottom = useBottomInset();
  const missingPhotoIds = useMissingPhotoIds();
  const seasons = useAppSelector(selectSeasons);
  const memories = useAppSelector((state) => selectStoredMemories(state, missingPhotoIds));
  const missingCount = useAppSelector(selectMemories).length - memories.length;
  const rows = useMemo(() => buildMemoryRows(memories, seasons), [memories, seasons]);
  return (
    <Screen isScrollable={false} testID="memories-screen">
      <FlashList
        // In the browser, a list that was emptied while hidden does not render its next first row.
        key={rows.length === 0 ? 'empty' : 'populated'}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: sizes.screenMargin, paddingBottom }}
        ListHeaderComponent={
          missingCount > 0 ? (
            <View style={{ paddingTop: spacing.md }}>
              <Banner
                tone="neutral"
                message={t('memories.missing', { count: missingCount })}
                testID="memories-missing"
              />
            </View>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="images-outline"
            title={t('memories.emptyTitle')}
            message={t('memories.emptyMessage')}
            action={{
              label: t('home.addVisit'),
              icon: 'add',
              onPress: () => navigation.navigate('VisitCreate'),
            }}
          />
        }
      />
    </Screen>
  );
}
