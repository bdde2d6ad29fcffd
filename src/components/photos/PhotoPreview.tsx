import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { radii } from '../../config/tokens';
import { useTranslation } from '../../hooks/useTranslation';
import { Touchable } from '../ui/Touchable';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';

/** A cropped photo that opens full screen. `title` names what it shows. */
export function PhotoPreview({ photoId, title }: { photoId: string; title: string }) {
  const { t } = useTranslation();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('photos.view')}
        onPress={() => setIsViewerOpen(true)}
        testID="photo-preview"
      >
        <Photo photoId={photoId} alt="" style={styles.photo} />
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer photoId={photoId} title={title} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 3 / 2, borderRadius: radii.card } });
