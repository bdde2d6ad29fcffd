import { defineMessages } from '../defineMessages';
import { dataCsv } from './dataCsv';
import { dataFileErrors } from './dataFileErrors';

export const data = defineMessages({
  en: {
    title: 'Backup and import',
    hint: {
      title: 'Your visits are only on this phone',
      message: 'A backup keeps them safe if it gets lost or breaks.',
    },
    backup: {
      title: 'Full backup',
      description:
        'One ZIP file with all visits, seasons, trips and photos. Keep it somewhere other than this phone.',
      create: 'Create backup',
      last: 'Last backup: {{date}}',
      none: 'No backup yet',
      missingPhotos_one:
        '{{count}} photo is not on this device, so the backup does not include it.',
      missingPhotos_other:
        '{{count}} photos are not on this device, so the backup does not include them.',
    },
    export: {
      title: 'Other exports',
      csv: { title: 'Spreadsheet (CSV)', description: 'Visits, for Excel or Numbers' },
      json: { title: 'Data only (JSON)', description: 'All entries, without photos' },
    },
    import: {
      title: 'Restore or import',
      formats: 'ZIP, JSON or CSV',
      description:
        'Bring back a backup, or move in with the spreadsheet you have kept so far. You see a preview first.',
      selectFile: 'Choose file',
      failed: 'Nothing was imported',
    },
    example: {
      title: 'What your spreadsheet needs',
      hint: 'A date and a destination are enough. Without an amount, the season’s fare applies.',
      date: '19/12/2026',
      destination: 'Kühtai',
      profile: 'Anna',
      amount: '63.00',
    },
    preview: {
      title: 'Check import',
      added: 'New',
      updated: 'Updated',
      unchanged: 'Unchanged',
      showMore: 'Show more ({{remainingCount, number}})',
    },
    result: {
      unchangedTitle: 'Already up to date',
      unchangedMessage: 'This file changed nothing.',
    },
    restore: {
      subtitle: 'Entries in this backup',
      counts: {
        photos: 'New photos',
        superseded: 'Newer on this device, and kept',
        removed: 'Deleted in the backup, so removed here too',
        deletedLater: 'Deleted later on this device',
      },
      revive_one: 'Bring back {{count}} deleted entry',
      revive_other: 'Bring back {{count, number}} deleted entries',
      reviveHint: 'Deleted after this backup was made',
      mergeHint:
        'The backup is merged with what is on this device. Where an entry exists in both, the newer one stays.',
      missingPhotos_one:
        '{{count}} photo is not included in this file. A full backup (ZIP) or sync brings it back.',
      missingPhotos_other:
        '{{count}} photos are not included in this file. A full backup (ZIP) or sync brings them back.',
      confirm: 'Restore backup',
      done: 'Backup restored',
      recordCount_one: '{{count}} entry',
      recordCount_other: '{{count, number}} entries',
      photoCount_one: '{{count}} photo',
      photoCount_other: '{{count, number}} photos',
    },
    csv: dataCsv.en,
    fileErrors: dataFileErrors.en,
  },
  de: {
    title: 'Sicherung und Import',
    hint: {
      title: 'Deine Besuche sind nur auf diesem Handy',
      message: 'Mit einer Sicherung bleiben sie dir, auch wenn es verloren oder kaputt geht.',
    },
    backup: {
      title: 'Komplette Sicherung',
      description:
        'Eine ZIP-Datei mit allen Besuchen, Saisonen, Ausflügen und Fotos. Bewahre sie nicht nur auf diesem Handy auf.',
      create: 'Sicherung erstellen',
      last: 'Letzte Sicherung: {{date}}',
      none: 'Noch keine Sicherung',
      missingPhotos_one:
        '{{count}} Foto ist nicht auf diesem Gerät und fehlt daher in der Sicherung.',
      missingPhotos_other:
        '{{count}} Fotos sind nicht auf diesem Gerät und fehlen daher in der Sicherung.',
    },
    export: {
      title: 'Weitere Exporte',
      csv: { title: 'Tabelle (CSV)', description: 'Besuche, für Excel oder Numbers' },
      json: { title: 'Nur Daten (JSON)', description: 'Alle Einträge, ohne Fotos' },
    },
    import: {
      title: 'Daten importieren',
      formats: 'ZIP, JSON oder CSV',
      description:
        'Hol eine Sicherung zurück oder übernimm die Tabelle, die du bisher geführt hast. Du siehst zuerst eine Vorschau.',
      selectFile: 'Datei auswählen',
      failed: 'Es wurde nichts importiert',
    },
    example: {
      title: 'Das braucht deine Tabelle',
      hint: 'Datum und Ziel genügen. Ohne Betrag gilt der Tarif der Saison.',
      date: '19.12.2026',
      destination: 'Kühtai',
      profile: 'Anna',
      amount: '63,00',
    },
    preview: {
      title: 'Import prüfen',
      added: 'Neu',
      updated: 'Geändert',
      unchanged: 'Unverändert',
      showMore: 'Mehr anzeigen ({{remainingCount, number}})',
    },
    result: {
      unchangedTitle: 'Schon auf dem neuesten Stand',
      unchangedMessage: 'Diese Datei hat nichts geändert.',
    },
    restore: {
      subtitle: 'Einträge in dieser Sicherung',
      counts: {
        photos: 'Neue Fotos',
        superseded: 'Auf diesem Gerät neuer, bleibt erhalten',
        removed: 'In der Sicherung gelöscht, wird auch hier entfernt',
        deletedLater: 'Auf diesem Gerät später gelöscht',
      },
      revive_one: '{{count}} gelöschten Eintrag zurückholen',
      revive_other: '{{count, number}} gelöschte Einträge zurückholen',
      reviveHint: 'Nach dieser Sicherung gelöscht',
      mergeHint:
        'Die Sicherung wird mit den Daten auf diesem Gerät zusammengeführt. Gibt es einen Eintrag in beiden, bleibt der neuere.',
      missingPhotos_one:
        '{{count}} Foto ist in dieser Datei nicht enthalten. Eine komplette Sicherung (ZIP) oder die Synchronisierung holt es zurück.',
      missingPhotos_other:
        '{{count}} Fotos sind in dieser Datei nicht enthalten. Eine komplette Sicherung (ZIP) oder die Synchronisierung holt sie zurück.',
      confirm: 'Wiederherstellen',
      done: 'Sicherung wiederhergestellt',
      recordCount_one: '{{count}} Eintrag',
      recordCount_other: '{{count, number}} Einträge',
      photoCount_one: '{{count}} Foto',
      photoCount_other: '{{count, number}} Fotos',
    },
    csv: dataCsv.de,
    fileErrors: dataFileErrors.de,
  },
});
