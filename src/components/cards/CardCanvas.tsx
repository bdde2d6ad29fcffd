import { memo, type ComponentType, type Ref } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native/core';

import {
  CARD_HEIGHT_PIXELS,
  CARD_WIDTH_PIXELS,
  getTemplateName,
  type CardDraft,
  type TemplateName,
} from '../../domain/cards/cardDraft';
import type { Season } from '../../domain/records';
import { useCardContent } from '../../hooks/cards/useCardContent';
import { BadgeTemplate } from './templates/BadgeTemplate';
import { CARD_WIDTH_UNITS, CardContext, type CardContextValue } from './templates/cardContext';
import { CollageTemplate } from './templates/CollageTemplate';
import { PanoramaTemplate } from './templates/PanoramaTemplate';
import { PosterTemplate } from './templates/PosterTemplate';
import { TicketTemplate } from './templates/TicketTemplate';

const TEMPLATES: Record<TemplateName, ComponentType> = {
  panorama: PanoramaTemplate,
  ticket: TicketTemplate,
  poster: PosterTemplate,
  badge: BadgeTemplate,
  collage: CollageTemplate,
};

interface CardCanvasProps extends CardDraft, Pick<CardContextValue, 'onPhotoSettled'> {
  season: Season;
  /** In points. */
  width: number;
  ref?: Ref<View>;
}

/** Draws a card at any size. Thumbnail, preview and exported image share this layout. */
export const CardCanvas = memo(function CardCanvas({
  season,
  template,
  format,
  figures,
  photoIds,
  width,
  onPhotoSettled,
  ref,
}: CardCanvasProps) {
  const { colors } = useTheme();
  const content = useCardContent(season, figures);
  const Template = TEMPLATES[getTemplateName(template)];
  const height = (width * CARD_HEIGHT_PIXELS[format]) / CARD_WIDTH_PIXELS;
  const toPoints = (units: number, squareUnits = units) =>
    ((format === 'square' ? squareUnits : units) * width) / CARD_WIDTH_UNITS;
  const description = [
    content.seasonTitle,
    ...[content.headline, ...content.details].map(({ label, value }) => `${label}: ${value}`),
    content.profileNames,
  ];
  return (
    <View
      ref={ref}
      accessible
      role="img"
      aria-label={description.filter(Boolean).join(', ')}
      collapsable={false}
      style={{ width, height, overflow: 'hidden', backgroundColor: colors.background }}
    >
      <CardContext value={{ ...content, format, photoIds, toPoints, onPhotoSettled }}>
        <Template />
      </CardContext>
    </View>
  );
});
