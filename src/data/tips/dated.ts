import type { TipCatalog } from '../../domain/tips/dailyTip';

export const dated: TipCatalog['dated'] = [
  {
    id: 'new-year',
    dayOfYear: 1,
    de: 'Ein Vorsatz, der Spaß macht: heuer jeden Monat ein neues Ziel. Plan das erste noch im Jänner.',
    en: 'A resolution that’s fun to keep: one new destination every month this year. Plan the first for January.',
  },
  {
    id: 'season-ending',
    dayOfYear: 250,
    de: 'Die Saison geht bald zu Ende. Schau nach, welche Eintritte und Rabatte du noch übrig hast.',
    en: 'The season ends soon. See which entries and discounts you still have left.',
  },
];
