import { SEASON_CARD_FIGURES, type SeasonCardFigure, type SeasonCardFormat } from '../enums';
import type { SeasonCard } from '../records';

/** The choices that define a card's appearance. */
export type CardDraft = Pick<SeasonCard, 'template' | 'format' | 'figures' | 'photoIds'>;

/** `SeasonCard.template` is the index in this list plus 1. */
export const TEMPLATE_NAMES = ['panorama', 'ticket', 'poster', 'badge', 'collage'] as const;
export type TemplateName = (typeof TEMPLATE_NAMES)[number];
export const COLLAGE_TEMPLATE = TEMPLATE_NAMES.indexOf('collage') + 1;

export const CARD_WIDTH_PIXELS = 1080;
export const CARD_HEIGHT_PIXELS: Record<SeasonCardFormat, number> = { story: 1920, square: 1080 };

export const DEFAULT_CARD_DRAFT: CardDraft = {
  template: 1,
  format: 'story',
  figures: [
    'savedAmount',
    'breakEvenDate',
    'visitCount',
    'destinationCount',
    'topDestination',
    'bestMonth',
  ],
  photoIds: [],
};

const PRIVATE_FIGURES: readonly SeasonCardFigure[] = ['savedAmount', 'roi', 'profileNames'];

/** Photos per row of a collage, by photo count. */
const COLLAGE_ROW_LENGTHS: Record<SeasonCardFormat, number[][]> = {
  story: [[], [1], [1, 1], [1, 2], [1, 3], [2, 1, 2], [1, 2, 3]],
  square: [[], [1], [2], [3], [2, 2], [2, 3], [3, 3]],
};

/** A `template` from a newer app version is shown as the first one. */
export function getTemplateName(template: number): TemplateName {
  return TEMPLATE_NAMES[template - 1] ?? TEMPLATE_NAMES[0];
}

/** The result is in the order of `SEASON_CARD_FIGURES`. */
export function toggleFigure(
  figures: readonly SeasonCardFigure[],
  toggledFigure: SeasonCardFigure,
): SeasonCardFigure[] {
  return SEASON_CARD_FIGURES.filter(
    (figure) => figures.includes(figure) !== (figure === toggledFigure),
  );
}

export function hasPrivateFigures(figures: readonly SeasonCardFigure[]): boolean {
  return figures.some((figure) => PRIVATE_FIGURES.includes(figure));
}

/** Removes amounts and names, or adds the saved amount when `figures` has none of them. */
export function togglePrivateFigures(figures: readonly SeasonCardFigure[]): SeasonCardFigure[] {
  return hasPrivateFigures(figures)
    ? figures.filter((figure) => !PRIVATE_FIGURES.includes(figure))
    : toggleFigure(figures, 'savedAmount');
}

/** Keeps only what affects the image: other templates than the collage refer to no photo. */
export function normalizeDraft({ template, format, figures, photoIds }: CardDraft): CardDraft {
  return { template, format, figures, photoIds: template === COLLAGE_TEMPLATE ? photoIds : [] };
}

export function areDraftsEqual(left: CardDraft, right: CardDraft): boolean {
  return JSON.stringify(normalizeDraft(left)) === JSON.stringify(normalizeDraft(right));
}

export function arrangeCollage(photoIds: readonly string[], format: SeasonCardFormat): string[][] {
  const remainingIds = [...photoIds];
  return (COLLAGE_ROW_LENGTHS[format][photoIds.length] ?? []).map((rowLength) =>
    remainingIds.splice(0, rowLength),
  );
}

export function getCardFileName(seasonLabel: string, format: SeasonCardFormat): string {
  return `${`gipfelplus-${seasonLabel}-${format}`.replace(/\W+/g, '-')}.png`;
}
