import { defineMessages } from '../defineMessages';

export const dataFileErrors = defineMessages({
  en: {
    empty: 'This file is empty.',
    tooLarge: 'This file is too large. The limit is {{limit}} MB, not counting photos.',
    tooManyRecords:
      'This file has more than {{limit, number}} entries. Split it into smaller files.',
    tooManyColumns: 'This table has more than {{limit}} columns. Remove those you do not need.',
    unsupportedFormat:
      'This type of file cannot be read. Choose a Gipfelplus backup (ZIP or JSON), or save your spreadsheet as “CSV UTF-8”.',
    workbook:
      'This is a workbook from Excel or a similar app. Open it, choose File → Save As (or Export) → “CSV UTF-8”, and import that file.',
    malformedJson: 'This JSON file is damaged or incomplete. Export or download it again.',
    notUnicode:
      'This backup is damaged or was saved in another encoding, such as ANSI. Use the original file, or save it as UTF-8.',
    notBackup: 'This JSON file is not a Gipfelplus backup.',
    newerSchema:
      'This backup comes from a newer version of Gipfelplus. Update the app and try again.',
    unknownSchema: 'This backup has a missing or unknown format version.',
    invalidRecord: 'Entry {{position}} of this backup is damaged: “{{field}}” is not valid.',
    corruptArchive: 'This ZIP file is damaged or incomplete. Export or download it again.',
    encryptedArchive: 'This ZIP file is protected by a password. Pack it again without one.',
    archiveWithoutBackup:
      'This ZIP file is not a Gipfelplus backup, which holds exactly one JSON file. Unpack it and choose the file you need.',
    photoTooLarge: 'This ZIP file holds a photo above the limit of {{limit}} KB.',
    malformedQuotes:
      'A quotation mark in line {{position}} is misplaced or not closed. Correct it and try again.',
    noTable:
      'No table of visits was found in this file. It needs a column for the date and one for the destination, separated by semicolons, commas or tabs.',
    noRows: 'This table has column names but no rows.',
  },
  de: {
    empty: 'Diese Datei ist leer.',
    tooLarge: 'Diese Datei ist zu groß. Möglich sind {{limit}} MB, Fotos nicht mitgezählt.',
    tooManyRecords:
      'Diese Datei hat mehr als {{limit, number}} Einträge. Teile sie in kleinere Dateien auf.',
    tooManyColumns:
      'Diese Tabelle hat mehr als {{limit}} Spalten. Entferne die, die du nicht brauchst.',
    unsupportedFormat:
      'Dieser Dateityp lässt sich nicht lesen. Wähle eine Gipfelplus-Sicherung (ZIP oder JSON) oder speichere deine Tabelle als „CSV UTF-8“.',
    workbook:
      'Das ist eine Arbeitsmappe aus Excel oder einer ähnlichen App. Öffne sie, wähle Datei → Speichern unter (oder Exportieren) → „CSV UTF-8“ und importiere diese Datei.',
    malformedJson:
      'Diese JSON-Datei ist beschädigt oder unvollständig. Exportiere oder lade sie noch einmal.',
    notUnicode:
      'Diese Sicherung ist beschädigt oder wurde in einer anderen Codierung gespeichert, etwa ANSI. Nimm die Originaldatei oder speichere sie als UTF-8.',
    notBackup: 'Diese JSON-Datei ist keine Gipfelplus-Sicherung.',
    newerSchema:
      'Diese Sicherung stammt aus einer neueren Version von Gipfelplus. Aktualisiere die App und versuch es noch einmal.',
    unknownSchema: 'Die Formatversion dieser Sicherung fehlt oder ist unbekannt.',
    invalidRecord:
      'Eintrag {{position}} dieser Sicherung ist beschädigt: „{{field}}“ ist ungültig.',
    corruptArchive:
      'Diese ZIP-Datei ist beschädigt oder unvollständig. Exportiere oder lade sie noch einmal.',
    encryptedArchive:
      'Diese ZIP-Datei ist mit einem Passwort geschützt. Packe sie ohne Passwort neu.',
    archiveWithoutBackup:
      'Diese ZIP-Datei ist keine Gipfelplus-Sicherung, denn die enthält genau eine JSON-Datei. Entpacke sie und wähle die gewünschte Datei.',
    photoTooLarge: 'Diese ZIP-Datei enthält ein Foto über der Grenze von {{limit}} KB.',
    malformedQuotes:
      'Ein Anführungszeichen in Zeile {{position}} steht falsch oder wird nicht geschlossen. Korrigiere es und versuch es noch einmal.',
    noTable:
      'In dieser Datei wurde keine Tabelle mit Besuchen gefunden. Sie braucht eine Spalte für das Datum und eine für das Ziel, getrennt durch Strichpunkte, Beistriche oder Tabulatoren.',
    noRows: 'Diese Tabelle hat Spaltennamen, aber keine Zeilen.',
  },
});
