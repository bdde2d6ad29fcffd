import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { spacing } from '../../config/tokens';
import type { MemoryRow } from '../../domain/memories/memories';
import type { Season } from '../../domain/records';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { MemoryTile } from './MemoryTile';

function SeasonHeading({ season, photoCount }: { season: Season | undefined; photoCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.season}>
      <Column fill gap="none">
        <Text variant="heading" role="heading" aria-level={2}>
          {season ? t('common.season', { label: season.label }) : t('memories.noSeason')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('memories.photoCount', { count: photoCount })}
        </Text>
      </Column>
      {season && (
        <Button
          isCompact
          variant="secondary"
          label={t('cards.title')}
          onPress={() => navigation.navigate('SeasonCard', { seasonId: season.id })}
          testID="memories-create-card"
        />
      )}
    </Row>
  );
}

export function MemoryListRow({ row }: { row: MemoryRow }) {
  const { formatMonth } = useFormatters();
  if (row.type === 'season')
    return <SeasonHeading season={row.season} photoCount={row.photoCount} />;
  if (row.type === 'month') {
    return (
      <Text variant="bodyStrong" role="heading" aria-level={3} style={styles.month}>
        {formatMonth(row.month)}
      </Text>
    );
  }
  return (
    <Row align="flex-start" style={styles.photos}>
      {row.memories.map((memory, index) => (
        // The index as key lets the list recycle tiles.
        <MemoryTile
          key={index}
          memory={memory}
          isWide={row.type === 'single'}
          testID="memory-tile"
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  season: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  month: { paddingVertical: spacing.xs },
  photos: { paddingBottom: spacing.md },
});
