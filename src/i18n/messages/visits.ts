import { defineMessages } from '../defineMessages';

export const visits = defineMessages({
  en: {
    title: 'Visit',
    editTitle: 'Edit visit',
    added: 'Visit added: {{amount}} saved',
    updated: 'Visit updated',
    withCompanion: 'with {{companion}}',
    showSeason: 'Show season',
    form: {
      pickDestination: 'Where did you go?',
      change: 'Change',
      otherDate: 'Earlier',
      product: 'Fare',
      attendees: 'Who was there?',
      ticketOf: 'Ticket of {{name}}',
      amountOf: 'Amount saved by {{name}}',
      amount: 'Price',
      keepFare: 'Keep as fare',
      keepFareHint: 'Fills in your price here next time',
      companion: 'Companion (optional)',
      companionPlaceholder: 'Who else came along?',
      total: 'Savings',
      missing: {
        attendee: 'Choose at least one person.',
        amount: 'Enter a valid amount for each person.',
      },
    },
    flag: {
      overLimit: 'Over the limit',
      noPass: 'No pass this season',
      missingFare: 'No fare stored',
      adultFare: 'Adult fare',
      orphaned: 'Deleted profile',
      withoutSeason: 'No season',
      possibleDuplicate: 'Possible duplicate',
    },
    noSeason: {
      title: 'No season for this date',
      message: '{{date}} is in none of your seasons. Create one to save this visit.',
      create: 'Create season',
    },
    limit: {
      title: 'Limit of {{limit}} per season reached',
      message_one:
        '{{names}} has no entry left here. The pass does not cover this one, so it saves €0 unless you enter an amount.',
      message_other:
        '{{names}} have no entries left here. The pass does not cover these, so they save €0 unless you enter an amount.',
    },
    duplicate: {
      title: 'Already logged?',
      message_one: '{{names}} already has a visit here on this day.',
      message_other: '{{names}} already have a visit here on this day.',
      groupMessage_one:
        '{{names}} already has a visit on this day: {{destination}}. The two share one entry per day.',
      groupMessage_other:
        '{{names}} already have a visit on this day: {{destination}}. The two share one entry per day.',
      save: 'Save anyway',
    },
    merge: {
      title: 'Merge visits',
      action: 'Merge',
      message: 'The two visits become this one, and each person counts once.',
      choosePhoto: 'A visit has one photo. Which one stays?',
      photo: 'Photo {{number}}',
      companionTooLong:
        'Together, the companions exceed {{maximum}} characters. Shorten one of them first.',
      done: 'Visits merged',
    },
    delete: {
      action: 'Delete visit',
      title: 'Delete this visit?',
      message: '{{destination}} on {{date}} will no longer count towards your savings.',
      done: 'Visit deleted',
    },
    restore: {
      title: 'An entry is free again',
      message_one:
        'The visit on {{dates}} is now within the limit. Restore its fare of {{amount}}?',
      message_other:
        'The visits on {{dates}} are now within the limit. Restore their fares of {{amount}} in total?',
      confirm: 'Restore fare',
      cancel: 'Keep €0',
    },
    repeat: {
      title: 'Repeat a visit',
      subtitle: 'One tap logs it for today',
      duplicate: 'Logged today',
      overLimit: 'Limit reached',
      missingFare: 'Check price',
    },
    notice: {
      overLimit_one:
        '{{count}} entry is over the season limit ({{destinations}}) but counts {{amount}}. The pass does not cover it.',
      overLimit_other:
        '{{count}} entries are over the season limit ({{destinations}}) but count {{amount}}. The pass does not cover them.',
      reset: 'Set to €0',
      keep: 'Keep amount',
      resetDone: 'Entries over the limit now count €0',
      withoutSeason_one: '{{count}} visit is in no season, so no total includes it.',
      withoutSeason_other: '{{count}} visits are in no season, so no total includes them.',
      orphaned_one:
        '{{count}} visit belongs to a deleted profile and is not counted. Choose who was there, or delete it.',
      orphaned_other:
        '{{count}} visits belong to deleted profiles and are not counted. Choose who was there, or delete them.',
      showVisits: 'Show visits',
    },
    list: {
      emptyTitle: 'No visits yet',
      emptyMessage: 'Log your first outing and watch your pass pay off.',
      noMatchTitle: 'No matching visits',
      noMatchMessage: 'None of your visits fits this filter.',
      clearFilter: 'Show all visits',
    },
  },
  de: {
    title: 'Besuch',
    editTitle: 'Besuch bearbeiten',
    added: 'Besuch eingetragen: {{amount}} gespart',
    updated: 'Besuch geändert',
    withCompanion: 'mit {{companion}}',
    showSeason: 'Zur Saison',
    form: {
      pickDestination: 'Wo warst du?',
      change: 'Ändern',
      otherDate: 'Früher',
      product: 'Tarif',
      attendees: 'Wer war dabei?',
      ticketOf: 'Ticket von {{name}}',
      amountOf: 'Ersparnis von {{name}}',
      amount: 'Preis',
      keepFare: 'Als Tarif merken',
      keepFareHint: 'Gilt auch beim nächsten Besuch',
      companion: 'Begleitung (optional)',
      companionPlaceholder: 'Wer war noch mit?',
      total: 'Ersparnis',
      missing: {
        attendee: 'Wähle mindestens eine Person.',
        amount: 'Gib für jede Person einen gültigen Betrag ein.',
      },
    },
    flag: {
      overLimit: 'Über dem Limit',
      noPass: 'Kein Ticket in dieser Saison',
      missingFare: 'Kein Tarif hinterlegt',
      adultFare: 'Erwachsenentarif',
      orphaned: 'Gelöschtes Profil',
      withoutSeason: 'Ohne Saison',
      possibleDuplicate: 'Vielleicht doppelt',
    },
    noSeason: {
      title: 'Keine Saison für dieses Datum',
      message:
        'Der {{date}} liegt in keiner deiner Saisonen. Leg eine an, um den Besuch zu speichern.',
      create: 'Saison anlegen',
    },
    limit: {
      title: 'Limit von {{limit}} pro Saison erreicht',
      message_one:
        '{{names}} hat hier keinen Eintritt mehr frei. Das Ticket deckt diesen nicht ab, daher zählt er €\u00a00, außer du gibst einen Betrag ein.',
      message_other:
        '{{names}} haben hier keine Eintritte mehr frei. Das Ticket deckt diese nicht ab, daher zählen sie €\u00a00, außer du gibst einen Betrag ein.',
    },
    duplicate: {
      title: 'Schon eingetragen?',
      message_one: '{{names}} hat hier an diesem Tag schon einen Besuch.',
      message_other: '{{names}} haben hier an diesem Tag schon einen Besuch.',
      groupMessage_one:
        '{{names}} hat an diesem Tag schon einen Besuch: {{destination}}. Für beide Ziele zusammen gilt ein Eintritt pro Tag.',
      groupMessage_other:
        '{{names}} haben an diesem Tag schon einen Besuch: {{destination}}. Für beide Ziele zusammen gilt ein Eintritt pro Tag.',
      save: 'Trotzdem speichern',
    },
    merge: {
      title: 'Doppelter Besuch',
      action: 'Zusammenführen',
      message: 'Aus den zwei Besuchen wird dieser eine, und jede Person zählt einmal.',
      choosePhoto: 'Ein Besuch hat ein Foto. Welches bleibt?',
      photo: 'Foto {{number}}',
      companionTooLong:
        'Die Begleitungen haben zusammen mehr als {{maximum}} Zeichen. Kürze zuerst eine davon.',
      done: 'Besuche zusammengeführt',
    },
    delete: {
      action: 'Besuch löschen',
      title: 'Diesen Besuch löschen?',
      message: '{{destination}} am {{date}} zählt dann nicht mehr zu deiner Ersparnis.',
      done: 'Besuch gelöscht',
    },
    restore: {
      title: 'Ein Eintritt ist wieder frei',
      message_one:
        'Der Besuch am {{dates}} liegt jetzt im Limit. Soll sein Tarif von {{amount}} wieder zählen?',
      message_other:
        'Die Besuche am {{dates}} liegen jetzt im Limit. Sollen ihre Tarife von zusammen {{amount}} wieder zählen?',
      confirm: 'Tarif übernehmen',
      cancel: 'Bei €\u00a00 lassen',
    },
    repeat: {
      title: 'Wieder dort gewesen?',
      subtitle: 'Antippen und für heute eintragen',
      duplicate: 'Heute eingetragen',
      overLimit: 'Limit erreicht',
      missingFare: 'Preis prüfen',
    },
    notice: {
      overLimit_one:
        '{{count}} Eintritt liegt über dem Saisonlimit ({{destinations}}), zählt aber {{amount}}. Das Ticket deckt ihn nicht ab.',
      overLimit_other:
        '{{count}} Eintritte liegen über dem Saisonlimit ({{destinations}}), zählen aber {{amount}}. Das Ticket deckt sie nicht ab.',
      reset: 'Auf €\u00a00 setzen',
      keep: 'Betrag behalten',
      resetDone: 'Eintritte über dem Limit zählen jetzt €\u00a00',
      withoutSeason_one: '{{count}} Besuch liegt in keiner Saison und zählt daher in keiner Summe.',
      withoutSeason_other:
        '{{count}} Besuche liegen in keiner Saison und zählen daher in keiner Summe.',
      orphaned_one:
        '{{count}} Besuch gehört zu einem gelöschten Profil und zählt nicht. Wähle, wer dabei war, oder lösche ihn.',
      orphaned_other:
        '{{count}} Besuche gehören zu gelöschten Profilen und zählen nicht. Wähle, wer dabei war, oder lösche sie.',
      showVisits: 'Besuche anzeigen',
    },
    list: {
      emptyTitle: 'Noch keine Besuche',
      emptyMessage: 'Trag deinen ersten Besuch ein und schau zu, wie sich dein Ticket rentiert.',
      noMatchTitle: 'Keine passenden Besuche',
      noMatchMessage: 'Keiner deiner Besuche passt zu diesem Filter.',
      clearFilter: 'Alle Besuche anzeigen',
    },
  },
});
