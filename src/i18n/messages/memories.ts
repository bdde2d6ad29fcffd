import { defineMessages } from '../defineMessages';

export const memories = defineMessages({
  en: {
    emptyTitle: 'No memories yet',
    emptyMessage: 'Add a photo to a visit and it will appear here.',
    photoCount_one: '{{count}} photo',
    photoCount_other: '{{count, number}} photos',
    missing_one: 'One photo is not on this device. Sync or a full backup can bring it back.',
    missing_other:
      '{{count, number}} photos are not on this device. Sync or a full backup can bring them back.',
    noSeason: 'Outside a season',
    withCompanion: '{{date}} · with {{companion}}',
    yearAgo: 'A year ago',
  },
  de: {
    emptyTitle: 'Noch keine Erinnerungen',
    emptyMessage: 'Füge einem Besuch ein Foto hinzu, dann erscheint es hier.',
    photoCount_one: '{{count}} Foto',
    photoCount_other: '{{count, number}} Fotos',
    missing_one:
      'Ein Foto ist nicht auf diesem Gerät. Die Synchronisierung oder eine vollständige Sicherung kann es zurückholen.',
    missing_other:
      '{{count, number}} Fotos sind nicht auf diesem Gerät. Die Synchronisierung oder eine vollständige Sicherung kann sie zurückholen.',
    noSeason: 'Außerhalb einer Saison',
    withCompanion: '{{date}} · mit {{companion}}',
    yearAgo: 'Vor einem Jahr',
  },
});
