import { SEASON_CARD_FIGURES, SEASON_CARD_FORMATS } from '../enums';
import { MAX_COLLAGE_PHOTO_COUNT } from '../inputLimits';
import {
  arrangeCollage,
  getCardFileName,
  getTemplateName,
  toggleFigure,
  togglePrivateFigures,
} from './cardDraft';

test.each(SEASON_CARD_FORMATS)(
  'arrangeCollage keeps every photo in order in the %s format',
  (format) => {
    for (let photoCount = 0; photoCount <= MAX_COLLAGE_PHOTO_COUNT; photoCount += 1) {
      const photoIds = Array.from({ length: photoCount }, (_, index) => `photo-${index}`);
      const rows = arrangeCollage(photoIds, format);
      expect(rows.flat()).toEqual(photoIds);
      expect(rows).not.toContainEqual([]);
    }
  },
);

test('toggleFigure returns the figures in canonical order', () => {
  expect(toggleFigure(['bestMonth'], 'roi')).toEqual(['roi', 'bestMonth']);
  expect(toggleFigure(['roi', 'bestMonth'], 'roi')).toEqual(['bestMonth']);
});

test('togglePrivateFigures removes amounts and names, and restores only savedAmount', () => {
  const publicFigures = togglePrivateFigures(SEASON_CARD_FIGURES);
  expect(publicFigures).toEqual([
    'breakEvenDate',
    'visitCount',
    'destinationCount',
    'topDestination',
    'bestMonth',
  ]);
  expect(togglePrivateFigures(publicFigures)).toEqual(['savedAmount', ...publicFigures]);
});

test('getTemplateName returns panorama for an unknown template', () => {
  expect(getTemplateName(99)).toBe('panorama');
});

test('getCardFileName removes path separators from seasonLabel', () => {
  expect(getCardFileName('2026/27', 'story')).toBe('gipfelplus-2026-27-story.png');
  expect(getCardFileName('../a\\b', 'square')).toBe('gipfelplus-a-b-square.png');
});
