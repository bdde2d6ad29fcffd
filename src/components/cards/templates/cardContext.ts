import { createContext, use } from 'react';

import type { SeasonCardFormat } from '../../../domain/enums';
import type { CardContent } from '../../../hooks/cards/useCardContent';

/** Templates are drawn in units of a card of this width, whatever size they are shown at. */
export const CARD_WIDTH_UNITS = 360;

export interface CardContextValue extends CardContent {
  format: SeasonCardFormat;
  photoIds: readonly string[];
  /** Converts units to points. The square format uses `squareUnits` where it is given. */
  toPoints: (units: number, squareUnits?: number) => number;
  onPhotoSettled?: (photoId: string, isLoaded: boolean) => void;
}

export const CardContext = createContext<CardContextValue | null>(null);

export function useCard(): CardContextValue {
  const card = use(CardContext);
  if (!card) throw new Error('useCard requires a CardCanvas');
  return card;
}
