import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '../../config/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useTranslation } from '../../hooks/useTranslation';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Overlay } from '../ui/Overlay';
import { Text } from '../ui/Text';
import { Photo } from './Photo';

interface PhotoViewerProps {
  photoId: string;
  title: string;
  onClose: () => void;
}

/** Shows a whole photo full screen while it is mounted. */
export function PhotoViewer({ photoId, title, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} justify="center" onClose={onClose}>
      <View
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        testID="photo-viewer"
      >
        <Row style={styles.header}>
          <Text variant="subheading" role="heading" numberOfLines={2} style={styles.fill}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        <ScrollView maximumZoomScale={3} contentContainerStyle={styles.fill}>
          <Photo
            photoId={photoId}
            alt={t('photos.alt', { title })}
            contentFit="contain"
            style={styles.viewer}
          />
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.background },
  header: { padding: sizes.screenMargin },
  fill: { flex: 1 },
}));
