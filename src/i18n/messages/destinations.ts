import { defineMessages } from '../defineMessages';

export const destinations = defineMessages({
  en: {
    fare: {
      unnamed: 'Admission',
      guidePrice: 'Guide price',
      priceSeason: 'Price from {{label}}',
      approximate: 'Approximate',
    },
  },
  de: {
    fare: {
      unnamed: 'Eintritt',
      guidePrice: 'Richtpreis',
      priceSeason: 'Preis aus {{label}}',
      approximate: 'Ungefährer Preis',
    },
  },
});
