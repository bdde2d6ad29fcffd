import { useMemo } from 'react';
import { FlatList, View } from 'react-native';

import { radii, sizes, spacing } from '../../config/tokens';
import { MAX_COLLAGE_PHOTO_COUNT } from '../../domain/inputLimits';
import type { Memory } from '../../domain/memories/memories';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useDestinationLookup } from '../../hooks/useDestinationLookup';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { Photo } from '../photos/Photo';
import { Banner } from '../ui/Banner';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const PHOTO_SIZE = 76;

interface CollagePhotoPickerProps {
  memories: Memory[];
  photoIds: string[];
  onChange: (photoIds: string[]) => void;
}

export function CollagePhotoPicker({ memories, photoIds, onChange }: CollagePhotoPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showToast } = useFeedback();
  const { formatDate } = useFormatters();
  const getDestination = useDestinationLookup();
  const memoriesByPhotoId = useMemo(
    () => new Map(memories.map((memory) => [memory.photoId, memory])),
    [memories],
  );
  // A saved card keeps a photo after its visit is deleted.
  const candidateIds = [...new Set([...memoriesByPhotoId.keys(), ...photoIds])];

  function togglePhoto(photoId: string) {
    if (photoIds.includes(photoId)) onChange(photoIds.filter((id) => id !== photoId));
    else if (photoIds.length < MAX_COLLAGE_PHOTO_COUNT) onChange([...photoIds, photoId]);
    else
      showToast({
        tone: 'error',
        message: t('cards.photoLimit', { maximum: MAX_COLLAGE_PHOTO_COUNT }),
      });
  }

  function renderPhoto({ item: photoId }: { item: string }) {
    const memory = memoriesByPhotoId.get(photoId);
    const selectionIndex = photoIds.indexOf(photoId);
    return (
      <Touchable
        role="checkbox"
        aria-checked={selectionIndex >= 0}
        aria-label={
          memory
            ? `${getDestination(memory.destinationId).name}, ${formatDate(memory.date)}`
            : t('cards.photo')
        }
        onPress={() => togglePhoto(photoId)}
        style={styles.option}
        testID="card-photo"
      >
        <Photo photoId={photoId} alt="" style={styles.photo} />
        {selectionIndex >= 0 && (
          <View style={styles.badge}>
            <Text variant="footnoteStrong" color="onPrimary" allowFontScaling={false}>
              {selectionIndex + 1}
            </Text>
          </View>
        )}
      </Touchable>
    );
  }

  if (candidateIds.length === 0)
    return <Banner icon="images-outline" message={t('cards.noPhotos')} />;
  return (
    <Section
      title={t('cards.photosTitle', {
        selected: photoIds.length,
        maximum: MAX_COLLAGE_PHOTO_COUNT,
      })}
    >
      <View style={styles.list}>
        <FlatList
          horizontal
          data={candidateIds}
          renderItem={renderPhoto}
          keyExtractor={(photoId) => photoId}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.listContent}
        />
      </View>
    </Section>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  list: { height: PHOTO_SIZE, marginHorizontal: -sizes.screenMargin },
  listContent: { paddingHorizontal: sizes.screenMargin },
  option: { marginRight: spacing.xs },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radii.field },
  badge: {
    position: 'absolute',
    top: spacing.xxs,
    right: spacing.xxs,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.onHero,
    backgroundColor: colors.primary,
  },
}));
