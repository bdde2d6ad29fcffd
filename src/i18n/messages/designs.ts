import { defineMessages } from '../defineMessages';

export const designs = defineMessages({
  en: {
    label: 'Design',
    names: {
      summit: 'Summit',
      glacier: 'Glacier',
      alpenglow: 'Alpenglow',
      larch: 'Larch forest',
      lake: 'Alpine lake',
      city: 'City lights',
      night: 'Starry night',
      meadow: 'Meadow',
    },
  },
  de: {
    label: 'Design',
    names: {
      summit: 'Gipfel',
      glacier: 'Gletscher',
      alpenglow: 'Alpenglühen',
      larch: 'Lärchenwald',
      lake: 'Bergsee',
      city: 'Stadtlichter',
      night: 'Sternennacht',
      meadow: 'Almwiese',
    },
  },
});
