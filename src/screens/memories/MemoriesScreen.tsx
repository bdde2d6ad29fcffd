import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';

import { MemoryListRow } from '../../components/memories/MemoryListRow';
import { Banner } from '../../components/ui/Banner';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { VirtualList } from '../../components/ui/VirtualList';
import { spacing } from '../../config/tokens';
import { buildMemoryRows, type MemoryRow } from '../../domain/memories/memories';
import { useMissingPhotoIds } from '../../hooks/memories/useMissingPhotoIds';
import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import { selectMemories, selectStoredMemories } from '../../store/memories/memorySelectors';
import { selectSeasons } from '../../store/selectors/seasonSelectors';

const FIRST_FRAME_ROW_COUNT = 6;

const renderRow = ({ item }: { item: MemoryRow }) => <MemoryListRow row={item} />;
const getRowKey = (row: MemoryRow) => row.key;

export function MemoriesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const missingPhotoIds = useMissingPhotoIds();
  const seasons = useAppSelector(selectSeasons);
  const memories = useAppSelector((state) => selectStoredMemories(state, missingPhotoIds));
  const missingCount = useAppSelector(selectMemories).length - memories.length;
  const rows = useMemo(() => buildMemoryRows(memories, seasons), [memories, seasons]);
  return (
    <Screen isScrollable={false} testID="memories-screen">
      <VirtualList
        hasMargins
        initialNumToRender={FIRST_FRAME_ROW_COUNT}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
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
