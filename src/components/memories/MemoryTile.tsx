import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../config/tokens';
import type { Memory } from '../../domain/memories/memories';
import { useDestinationLookup } from '../../hooks/useDestinationLookup';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { Photo } from '../photos/Photo';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface MemoryTileProps {
  memory: Memory;
  isWide: boolean;
  testID: string;
}

/** A captioned photo that opens its visit. Takes an equal share of a `Row`. */
export const MemoryTile = memo(function MemoryTile({ memory, isWide, testID }: MemoryTileProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getDestination = useDestinationLookup();
  const date = useFormatters().formatDate(memory.date, 'weekday');
  const { companion } = memory;
  return (
    <Touchable
      onPress={() => navigation.navigate('VisitEdit', { visitId: memory.id })}
      style={styles.tile}
      testID={testID}
    >
      <Photo photoId={memory.photoId} alt="" style={isWide ? styles.widePhoto : styles.photo} />
      <View style={styles.caption}>
        <Text variant="captionStrong" numberOfLines={2}>
          {getDestination(memory.destinationId).name}
        </Text>
        <Text variant="footnote" color="textMuted" numberOfLines={2}>
          {companion ? t('memories.withCompanion', { date, companion }) : date}
        </Text>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 6 },
  photo: { aspectRatio: 1, borderRadius: radii.button },
  widePhoto: { aspectRatio: 16 / 10, borderRadius: radii.card },
  caption: { paddingHorizontal: spacing.xxs },
});
