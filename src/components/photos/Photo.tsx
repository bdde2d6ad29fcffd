import { Image, type ImageProps } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyleHook } from '../../hooks/createStyleHook';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { useTranslation } from '../../hooks/useTranslation';
import { Icon } from '../ui/Icon';

interface PhotoProps extends Pick<ImageProps, 'contentFit'> {
  photoId: string;
  /** The text alternative; empty when adjacent text already describes the photo. */
  alt: string;
  style: StyleProp<ViewStyle>;
}

/** Shows a stored photo, or a placeholder until it is on this device. */
export function Photo({ photoId, alt, contentFit, style }: PhotoProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const uri = usePhotoUri(photoId);
  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel={alt}
          contentFit={contentFit}

          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {uri === null && (
        <View role="img" aria-label={t('common.photoUnavailable')} testID="photo-placeholder">
          <Icon name="image-outline" color="textMuted" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.field,
  },
}));
