import { View } from 'react-native';
import { useTheme } from 'styled-components/native/core';

import { getGroundColor } from '../../../config/designs';
import { HeroIllustration } from '../../designs/HeroIllustration';
import { useCard } from './cardContext';
import { CardBrand, CardDetails, CardHeadline } from './CardParts';

/** The design's scene from edge to edge, with the headline in its sky. */
export function PanoramaTemplate() {
  const { design } = useTheme();
  const { toPoints } = useCard();
  const paddingHorizontal = toPoints(28, 22);
  return (
    <View style={{ flex: 1, backgroundColor: getGroundColor(design) }}>
      <View style={{ flex: 1, paddingHorizontal, paddingTop: toPoints(56, 18) }}>
        <HeroIllustration />
        <CardHeadline size={toPoints(80, 44)} width={toPoints(304, 210)} color="onHero" />
      </View>
      <View
        style={{
          gap: toPoints(26, 12),
          marginTop: toPoints(-34, -50),
          paddingHorizontal,
          paddingBottom: toPoints(52, 18),
        }}
      >
        <CardDetails width={toPoints(304, 316)} color="onHero" />
        <CardBrand color="onHero" />
      </View>
    </View>
  );
}
