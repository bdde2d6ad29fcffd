import { defineMessages } from '../defineMessages';

export const errors = defineMessages({
  en: {
    unexpected: 'That did not work. Please try again.',
    storageWrite:
      'Not saved: this device could not write to its storage. Free up some space and try again.',
    linkUnavailable: 'No app on this device can open this link.',
    field: {
      required: 'Please fill this in.',
      tooLong: 'Use at most {{maximum}} characters.',
      empty: 'Enter an amount.',
      malformed: 'Enter an amount such as 6.50.',
      ambiguous: 'Use at most two decimal places and no thousands separator.',
      negative: 'The amount must be at least €0.',
      tooLarge: 'The amount can be at most €99,999.99.',
      limit: 'Enter a whole number from 1 to 999.',
      url: 'Enter a web address such as https://example.at.',
      dateOrder: 'The end must not be before the start.',
    },
    rule: {
      seasonClosed: 'Season {{seasonLabel}} is closed. Reopen it to make changes.',
      seasonOverlap: 'These dates overlap with season {{seasonLabel}}.',
      seasonStrandsVisits_one: '{{count}} visit would be left without a season.',
      seasonStrandsVisits_other: '{{count}} visits would be left without a season.',
      seasonStrandsBonusUses_one: '{{count}} discount use would be left without a season.',
      seasonStrandsBonusUses_other: '{{count}} discount uses would be left without a season.',
      dateInNoSeason: 'No season contains this date.',
      dateInFuture: 'The date cannot be in the future.',
      profileLimit: 'You can have at most {{count}} profiles.',
      profileRequiresPro: 'More than one profile requires Pro.',
      profileNotSelectable: 'Without Pro, only one profile can be selected.',
      destinationHasVisits_one: 'This destination has {{count}} visit, so it can only be hidden.',
      destinationHasVisits_other:
        'This destination has {{count}} visits, so it can only be hidden.',
    },
    readFailure: {
      title: 'Your data could not be read',
      message: 'Nothing has been changed or deleted. Try again, or restart your phone.',
    },
    newerSchema: {
      title: 'Please update Gipfelplus',
      message:
        'Your data comes from a newer version of the app. It stays untouched until you update.',
    },
    crash: { title: 'Something went wrong', message: 'Everything you saved is still there.' },
    unreadable_one:
      '{{count}} block of your stored data is damaged, so your totals may be incomplete. It has been kept. Sync or import a backup to get its entries back.',
    unreadable_other:
      '{{count}} blocks of your stored data are damaged, so your totals may be incomplete. They have been kept. Sync or import a backup to get their entries back.',
  },
  de: {
    unexpected: 'Das hat nicht geklappt. Bitte versuch es noch einmal.',
    storageWrite:
      'Nicht gespeichert: Dieses Gerät konnte nicht in seinen Speicher schreiben. Gib Speicherplatz frei und versuch es noch einmal.',
    linkUnavailable: 'Keine App auf diesem Gerät kann diesen Link öffnen.',
    field: {
      required: 'Bitte ausfüllen.',
      tooLong: 'Höchstens {{maximum}} Zeichen sind möglich.',
      empty: 'Gib einen Betrag ein.',
      malformed: 'Gib einen Betrag wie 6,50 ein.',
      ambiguous: 'Verwende höchstens zwei Nachkomma\u00adstellen und keinen Tausender\u00adpunkt.',
      negative: 'Der Betrag muss mindestens €\u00a00 sein.',
      tooLarge: 'Der Betrag darf höchstens €\u00a099.999,99 sein.',
      limit: 'Gib eine ganze Zahl von 1 bis 999 ein.',
      url: 'Gib eine Webadresse wie https://example.at ein.',
      dateOrder: 'Das Ende darf nicht vor dem Beginn liegen.',
    },
    rule: {
      seasonClosed:
        'Die Saison {{seasonLabel}} ist abgeschlossen. Öffne sie wieder, um etwas zu ändern.',
      seasonOverlap: 'Der Zeitraum überschneidet sich mit der Saison {{seasonLabel}}.',
      seasonStrandsVisits_one: '{{count}} Besuch hätte dann keine Saison mehr.',
      seasonStrandsVisits_other: '{{count}} Besuche hätten dann keine Saison mehr.',
      seasonStrandsBonusUses_one: '{{count}} eingelöster Rabatt hätte dann keine Saison mehr.',
      seasonStrandsBonusUses_other: '{{count}} eingelöste Rabatte hätten dann keine Saison mehr.',
      dateInNoSeason: 'Dieses Datum liegt in keiner Saison.',
      dateInFuture: 'Das Datum darf nicht in der Zukunft liegen.',
      profileLimit: 'Höchstens {{count}} Profile sind möglich.',
      profileRequiresPro: 'Für mehr als ein Profil brauchst du Pro.',
      profileNotSelectable: 'Ohne Pro kannst du nur ein Profil auswählen.',
      destinationHasVisits_one:
        'Dieses Ziel hat {{count}} Besuch und lässt sich daher nur ausblenden.',
      destinationHasVisits_other:
        'Dieses Ziel hat {{count}} Besuche und lässt sich daher nur ausblenden.',
    },
    readFailure: {
      title: 'Deine Daten konnten nicht gelesen werden',
      message:
        'Es wurde nichts geändert oder gelöscht. Versuch es noch einmal oder starte dein Handy neu.',
    },
    newerSchema: {
      title: 'Bitte aktualisiere Gipfelplus',
      message:
        'Deine Daten stammen aus einer neueren Version der App. Sie bleiben bis zum Update unverändert.',
    },
    crash: {
      title: 'Da ist etwas schiefgegangen',
      message: 'Alles, was du gespeichert hast, ist noch da.',
    },
    unreadable_one:
      '{{count}} Block deiner gespeicherten Daten ist beschädigt, daher können Summen unvollständig sein. Er bleibt erhalten. Synchronisiere oder importiere eine Sicherung, um die Einträge zurückzuholen.',
    unreadable_other:
      '{{count}} Blöcke deiner gespeicherten Daten sind beschädigt, daher können Summen unvollständig sein. Sie bleiben erhalten. Synchronisiere oder importiere eine Sicherung, um die Einträge zurückzuholen.',
  },
});
