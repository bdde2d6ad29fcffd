import { useCallback, useEffect } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native/core';

import { arrangeCollage } from '../../../domain/cards/cardDraft';
import { usePhotoUri } from '../../../hooks/usePhotoUri';
import { HeroIllustration } from '../../designs/HeroIllustration';
import { CardContext, useCard } from './cardContext';
import { CardBrand, CardDetails, CardHeadline } from './CardParts';

function CollagePhoto({ photoId }: { photoId: string }) {
  const { toPoints, onPhotoSettled } = useCard();
  const uri = usePhotoUri(photoId);
  const reportSuccess = useCallback(
    () => onPhotoSettled?.(photoId, true),
    [onPhotoSettled, photoId],
  );
  const reportFailure = useCallback(
    () => onPhotoSettled?.(photoId, false),
    [onPhotoSettled, photoId],
  );

  useEffect(() => {
    if (uri === null) reportFailure();
  }, [reportFailure, uri]);

  return (
    <View style={{ flex: 1, borderRadius: toPoints(12, 9), overflow: 'hidden' }}>
      {uri ? (
        <Image
          source={{ uri }}
          resizeMethod="resize"
          // Android's default fade would leave the photo translucent in the capture.
          fadeDuration={0}
          onLoad={reportSuccess}
          onError={reportFailure}
          style={StyleSheet.absoluteFill}
          testID="collage-photo"
        />
      ) : null}
    </View>
  );
}

/** Uses the square format's small type in both formats, which leaves the most room for photos. */
function CollageCaption() {
  const card = useCard();
  const { toPoints } = card;
  const toSquarePoints = (units: number, squareUnits = units) => toPoints(squareUnits);
  return (
    <CardContext value={{ ...card, format: 'square', toPoints: toSquarePoints }}>
      <View
        style={{
          gap: toPoints(18, 8),
          paddingHorizontal: toPoints(18),
          paddingTop: toPoints(16, 6),
          paddingBottom: toPoints(36, 12),
        }}
      >
        <View style={{ flexDirection: 'row', justifyContent: 'space-between' }}>
          <CardHeadline size={toPoints(36)} width={toPoints(122)} color="onHero" />
          <CardDetails width={toPoints(192)} color="onHero" />
        </View>
        <CardBrand color="onHero" />
      </View>
    </CardContext>
  );
}

/** A mosaic of the chosen photos; the design's scene while there is none. */
export function CollageTemplate() {
  const { heroGradient } = useTheme();
  const { photoIds, format, toPoints } = useCard();
  const gap = toPoints(6, 5);

  return (
    <View style={{ flex: 1, backgroundColor: heroGradient[0] }}>
      <View style={{ flex: 1, gap, padding: gap }}>
        {photoIds.length === 0 && <HeroIllustration />}
        {arrangeCollage(photoIds, format).map((rowIds, rowIndex) => (
          <View key={rowIndex} style={{ flex: 6 - rowIds.length, flexDirection: 'row', gap }}>
            {rowIds.map((photoId, index) => (
              <CollagePhoto key={index} photoId={photoId} />
            ))}
          </View>
        ))}
      </View>
      <CollageCaption />
    </View>
  );
}
