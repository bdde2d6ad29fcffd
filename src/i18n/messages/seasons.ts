import { defineMessages } from '../defineMessages';

export const seasons = defineMessages({
  en: {
    title: 'Season',
    label: 'Season name',
    startDate: 'First day',
    endDate: 'Last day',
    passes: 'Passes',
    archive: 'Archive',
    otherOpen: 'Other open seasons',
    edit: 'Edit dates and passes',
    saved: 'Season saved',
    create: 'New season',
    created: 'Season created',
    start: 'Start season',
    startNext: 'Start next season',
    createCard: 'Create season card',
    progress: 'Elapsed part of the season',
    daysLeft_one: 'Today is the last day',
    daysLeft_other: '{{count}} days left',
    phase: {
      upcoming: 'Not started yet',
      ended: 'Ended and ready to close',
      closed: 'Archived and read-only',
    },
    overlap:
      'These dates overlap with season {{label}}. Visits on shared days count once, in the earlier season. Change the dates, or delete the season that has no visits.',
    empty: {
      title: 'No season yet',
      message: 'Start a season to log visits and see when your pass has paid off.',
    },
    close: {
      action: 'Close season',
      title: 'Close season {{label}}?',
      message:
        'You get your review, and the season moves to the archive, where it is read-only. You can reopen it at any time.',
      earlyMessage:
        'It still runs until {{date}}. In the archive it is read-only, so you cannot log visits in it unless you reopen it.',
    },
    reopen: {
      action: 'Reopen season',
      title: 'Reopen season {{label}}?',
      message: 'It leaves the archive, and its visits, passes and fares can be changed again.',
      done: 'Season reopened',
    },
    delete: {
      action: 'Delete season',
      title: 'Delete season {{label}}?',
      message: 'It has no visits. Its passes, discount uses and season cards are deleted with it.',
      done: 'Season deleted',
    },
    copy: {
      passes: 'As in {{label}}. Check each ticket and price.',
      title: 'Copy from {{label}}',
      subtitle: 'Including your own entries and corrections',
      fares: 'Fares',
      bonuses: 'Discounts',
      increase: 'Fare increase in % (optional)',
      increaseHint: 'Published fares for the new season replace the copies once the app has them.',
      increaseError: 'Enter a percentage from 0 to 100.',
    },
    guide: {
      title: {
        upcoming: 'Season {{label}} has not started yet',
        ended: 'Season {{label}} has ended',
        closed: 'Season {{label}} is closed',
      },
      closeAndStart: 'Close it to see your review, then start the next one.',
      start: 'Start the next one with your passes, fares and discounts in one step.',
      nextStart: 'Your next season starts on {{date}}.',
      open: 'View season',
    },
    review: {
      title: 'Season review',
      saved: { active: 'Saved so far in {{label}}', closed: 'Saved in {{label}}' },
      surplus: '{{amount}} more than the {{price}} you paid',
      shortfall: '{{amount}} short of the {{price}} you paid',
      short: '{{amount}} short',
      roi: 'ROI',
      highlights: 'Highlights',
      breakEven: 'Paid off on',
      seasonDay: 'Day {{day}} of the season',
      bestMonth: 'Best month',
      topDestination: 'Top destination',
    },
  },
  de: {
    title: 'Saison',
    label: 'Name der Saison',
    startDate: 'Erster Tag',
    endDate: 'Letzter Tag',
    passes: 'Tickets',
    archive: 'Archiv',
    otherOpen: 'Weitere offene Saisonen',
    edit: 'Zeitraum und Tickets ändern',
    saved: 'Saison gespeichert',
    create: 'Neue Saison',
    created: 'Saison angelegt',
    start: 'Saison starten',
    startNext: 'Nächste Saison starten',
    createCard: 'Saisonbild gestalten',
    progress: 'Vergangener Teil der Saison',
    daysLeft_one: 'Heute ist der letzte Tag',
    daysLeft_other: 'Noch {{count}} Tage',
    phase: {
      upcoming: 'Hat noch nicht begonnen',
      ended: 'Vorbei und bereit zum Abschließen',
      closed: 'Archiviert und schreibgeschützt',
    },
    overlap:
      'Der Zeitraum überschneidet sich mit der Saison {{label}}. Besuche an gemeinsamen Tagen zählen einmal, in der früheren Saison. Ändere den Zeitraum oder lösch die Saison ohne Besuche.',
    empty: {
      title: 'Noch keine Saison',
      message:
        'Starte eine Saison, um Besuche einzutragen und zu sehen, wann sich dein Ticket rentiert.',
    },
    close: {
      action: 'Saison abschließen',
      title: 'Saison {{label}} abschließen?',
      message:
        'Du bekommst deinen Rückblick, und die Saison kommt schreibgeschützt ins Archiv. Du kannst sie jederzeit wieder öffnen.',
      earlyMessage:
        'Sie läuft noch bis {{date}}. Im Archiv ist sie schreibgeschützt: Besuche kannst du erst eintragen, wenn du sie wieder öffnest.',
    },
    reopen: {
      action: 'Saison wieder öffnen',
      title: 'Saison {{label}} wieder öffnen?',
      message:
        'Sie kommt aus dem Archiv, und du kannst ihre Besuche, Tickets und Tarife wieder ändern.',
      done: 'Saison wieder geöffnet',
    },
    delete: {
      action: 'Saison löschen',
      title: 'Saison {{label}} löschen?',
      message:
        'Sie hat keine Besuche. Ihre Tickets, eingelösten Rabatte und Saisonbilder werden mitgelöscht.',
      done: 'Saison gelöscht',
    },
    copy: {
      passes: 'Wie {{label}}. Prüfe Tickets und Preise.',
      title: 'Aus {{label}} übernehmen',
      subtitle: 'Samt deinen eigenen Einträgen und Korrekturen',
      fares: 'Tarife',
      bonuses: 'Rabatte',
      increase: 'Tariferhöhung in % (optional)',
      increaseHint:
        'Veröffentlichte Tarife der neuen Saison ersetzen die Kopien, sobald die App sie kennt.',
      increaseError: 'Gib einen Prozentsatz von 0 bis 100 ein.',
    },
    guide: {
      title: {
        upcoming: 'Die Saison {{label}} hat noch nicht begonnen',
        ended: 'Die Saison {{label}} ist vorbei',
        closed: 'Die Saison {{label}} ist abgeschlossen',
      },
      closeAndStart: 'Schließ sie ab, sieh dir deinen Rückblick an und starte dann die nächste.',
      start: 'Starte die nächste in einem Schritt mit deinen Tickets, Tarifen und Rabatten.',
      nextStart: 'Deine nächste Saison beginnt am {{date}}.',
      open: 'Saison ansehen',
    },
    review: {
      title: 'Dein Rückblick',
      saved: {
        active: 'Bisher gespart in der Saison {{label}}',
        closed: 'Gespart in der Saison {{label}}',
      },
      surplus: '{{amount}} mehr als die bezahlten {{price}}',
      shortfall: '{{amount}} weniger als die bezahlten {{price}}',
      short: '{{amount}} fehlen',
      roi: 'Rendite',
      highlights: 'Höhepunkte',
      breakEven: 'Rentiert seit',
      seasonDay: 'Tag {{day}} der Saison',
      bestMonth: 'Bester Monat',
      topDestination: 'Top-Ziel',
    },
  },
});
