import { defineMessages } from '../defineMessages';

export const profiles = defineMessages({
  en: {
    add: 'Add profile',
    edit: 'Edit profile',
    saved: 'Profile saved',
    name: 'Name',
    color: 'Colour',
    colors: {
      teal: 'Teal',
      coral: 'Coral',
      yellow: 'Yellow',
      blue: 'Blue',
      violet: 'Violet',
      green: 'Green',
      pink: 'Pink',
      grey: 'Grey',
    },
    hasPass: 'Has a pass',
    passPrice: 'Pass price',
    tariff: {
      label: '{{tariff}} · prices of {{season}}',
      presale: 'Presale {{amount}}',
      regular: 'Regular {{amount}}',
    },
    promotion: {
      title: 'Bring the whole family',
      message: 'Log a visit once for everyone, and see whose pass has paid off.',
    },
    irreversible: 'This cannot be undone.',
    closedSeasons_one: 'This also changes the closed season {{labels}}.',
    closedSeasons_other: 'This also changes the closed seasons {{labels}}.',
    delete: {
      action: 'Delete profile',
      title: 'Delete {{name}}?',
      items: 'Deleted with the profile: {{items}}.',
      count: {
        visit_one: '{{count}} visit',
        visit_other: '{{count, number}} visits',
        seasonPass_one: '{{count}} pass',
        seasonPass_other: '{{count}} passes',
        bonusUse_one: '{{count}} discount use',
        bonusUse_other: '{{count}} discount uses',
        trip_one: '{{count}} trip',
        trip_other: '{{count}} trips',
      },
      sharedVisits_one:
        '{{name}} is removed from {{count}} shared visit, which stays for the others.',
      sharedVisits_other:
        '{{name}} is removed from {{count, number}} shared visits, which stay for the others.',
      done: 'Profile deleted',
    },
    merge: {
      action: 'Merge with another profile',
      choose: 'Who is the same person as {{name}}?',
      title: 'Merge {{name}} and {{otherName}}?',
      message:
        'One profile keeps all visits, discounts and trips. Its name and colour come from {{name}} ({{visits}}), as does the pass in seasons where both have one.',
      sharedVisits_one: '{{count}} visit lists both profiles and will count once.',
      sharedVisits_other: '{{count, number}} visits list both profiles and will count once each.',
      confirm: 'Merge',
      done: 'Profiles merged',
    },
    mergeOffer: {
      title: 'Two profiles are called {{name}}',
      message: 'If they are the same person, merge them so that all visits count towards one pass.',
      dismiss: 'Keep both',
    },
    free: {
      title: 'One profile without Pro',
      message:
        'New visits are logged for {{name}}. Everyone else’s visits and totals stay readable.',
      choose: 'Choose profile',
      question: 'Who do you want to log visits for?',
    },
  },
  de: {
    add: 'Profil hinzufügen',
    edit: 'Profil bearbeiten',
    saved: 'Profil gespeichert',
    name: 'Name',
    color: 'Farbe',
    colors: {
      teal: 'Türkis',
      coral: 'Koralle',
      yellow: 'Gelb',
      blue: 'Blau',
      violet: 'Violett',
      green: 'Grün',
      pink: 'Rosa',
      grey: 'Grau',
    },
    hasPass: 'Hat ein Ticket',
    passPrice: 'Ticketpreis',
    tariff: {
      label: '{{tariff}} · Preise {{season}}',
      presale: 'Vorverkauf {{amount}}',
      regular: 'Regulär {{amount}}',
    },
    promotion: {
      title: 'Nimm die ganze Familie mit',
      message: 'Trag einen Besuch einmal für alle ein und sieh, wessen Ticket sich rentiert.',
    },
    irreversible: 'Das lässt sich nicht rückgängig machen.',
    closedSeasons_one: 'Das ändert auch die abgeschlossene Saison {{labels}}.',
    closedSeasons_other: 'Das ändert auch die abgeschlossenen Saisonen {{labels}}.',
    delete: {
      action: 'Profil löschen',
      title: '{{name}} löschen?',
      items: 'Mit dem Profil gelöscht: {{items}}.',
      count: {
        visit_one: '{{count}} Besuch',
        visit_other: '{{count, number}} Besuche',
        seasonPass_one: '{{count}} Ticket',
        seasonPass_other: '{{count}} Tickets',
        bonusUse_one: '{{count}} eingelöster Rabatt',
        bonusUse_other: '{{count}} eingelöste Rabatte',
        trip_one: '{{count}} Ausflug',
        trip_other: '{{count}} Ausflüge',
      },
      sharedVisits_one:
        '{{name}} wird aus {{count}} gemeinsamen Besuch entfernt. Für die anderen bleibt er erhalten.',
      sharedVisits_other:
        '{{name}} wird aus {{count, number}} gemeinsamen Besuchen entfernt. Für die anderen bleiben sie erhalten.',
      done: 'Profil gelöscht',
    },
    merge: {
      action: 'Mit anderem Profil zusammen\u00adführen',
      choose: 'Wer ist dieselbe Person wie {{name}}?',
      title: '{{name}} und {{otherName}} zusammenführen?',
      message:
        'Ein Profil behält alle Besuche, Rabatte und Ausflüge. Name und Farbe kommen von {{name}} ({{visits}}), ebenso das Ticket in Saisonen, in denen beide eines haben.',
      sharedVisits_one: '{{count}} Besuch enthält beide Profile und zählt dann einmal.',
      sharedVisits_other:
        '{{count, number}} Besuche enthalten beide Profile und zählen dann je einmal.',
      confirm: 'Zusammenführen',
      done: 'Profile zusammengeführt',
    },
    mergeOffer: {
      title: 'Zwei Profile heißen {{name}}',
      message:
        'Ist es dieselbe Person, führe sie zusammen. Dann zählen alle Besuche für ein Ticket.',
      dismiss: 'Beide behalten',
    },
    free: {
      title: 'Ein Profil ohne Pro',
      message:
        'Neue Besuche trägst du für {{name}} ein. Die Besuche und Summen der anderen bleiben lesbar.',
      choose: 'Profil wählen',
      question: 'Für wen willst du Besuche eintragen?',
    },
  },
});
