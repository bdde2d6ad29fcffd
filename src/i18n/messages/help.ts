import { defineMessages } from '../defineMessages';

export const help = defineMessages({
  en: {
    title: 'Help',
    search: 'Search help',
    emptyTitle: 'Nothing found',
    emptyMessage: 'Try another word, such as “limit” or “backup”.',
    topics: {
      savings: {
        question: 'How are my savings calculated?',
        answer:
          'Each visit records the admission that you would have paid without the pass. Your savings are the sum of these amounts in one season. The pass has paid off on the first day on which that sum reaches its price.',
      },
      roi: {
        question: 'What does ROI mean?',
        answer:
          'Return on investment is your savings (the admission that you did not have to pay) minus the pass price, divided by the pass price. It starts at −100 %, is 0 % when the pass has paid off, and +100 % when you have saved its price twice. A pass that cost nothing has no ROI.',
      },
      fares: {
        question: 'Where do the fares come from?',
        answer:
          'The included fares are guide prices from public sources and can be out of date. You can change the amount of any visit, or correct a fare on the destination’s page. Correcting a fare never changes visits that you have already saved.\n\nWinter fares apply from 1 November to 30 April, and on the glacier from 1 October to 31 May.',
      },
      limits: {
        question: 'How do entry limits work?',
        answer:
          'Some destinations allow only a few entries per season. They count for each person, in the order in which you logged them. You can still save a further visit: it is marked as over the limit and starts at €0, because the pass does not cover it.\n\nInnsbruck’s city pools share one entry per day, so a second one gets a warning.',
      },
      family: {
        question: 'How do I track my family?',
        answer:
          'With Pro, each person has a profile with their own ticket type and pass price. Choose who came along and the fare, and everyone gets the price for their ticket type. Home compares everyone’s savings with the price of all passes, and shows each person below.',
      },
      discounts: {
        question: 'Do partner discounts count?',
        answer:
          'You can record each use of a discount, with the amount if you like. Statistics shows these amounts as a separate figure. They are not part of your savings or ROI. Limits count per person and season.',
      },
      seasons: {
        question: 'What happens at the end of a season?',
        answer:
          'A visit belongs to the season that contains its date. Closing a season shows its review and moves it to the archive, where it is read-only until you reopen it. The next season can take over passes, fares and discounts. Tap the season at the top of Home to get there.',
      },
      projection: {
        question: 'How does the projection work?',
        answer:
          'With Pro, Statistics continues your own habits: last season’s, adjusted to this season’s pace, or else this season’s, with winter and summer kept apart. It needs three visits per person, and four weeks of winter or a previous season.\n\nThe range allows for a quarter more or less than expected from now on. It is an estimate that knows nothing about snow or your plans.',
      },
      trips: {
        question: 'When do I get weather and reminders?',
        answer:
          'A planned trip gets a forecast up to 7 days ahead; for a lift it is that of the valley station. Offline, the last forecast is shown for up to 6 hours. With Pro and notifications on, a trip with a reminder notifies you at about 08:00 on the day.',
      },
      sync: {
        question: 'How does sync work?',
        answer:
          'Everything is saved on your phone first and works offline. Sign in with the same account on several phones, and they share entries, photos and Pro. A phone syncs when you open the app, after a change, when it is back online and on “Sync now”.\n\nIf the same entry was changed on two phones, the later change wins. Settings stay on each phone.',
      },
      backup: {
        question: 'How do I back up my data?',
        answer:
          'In Settings, under “Backup and import”, export a full backup and keep the file somewhere outside your phone. It holds all entries and photos. Importing it adds what is missing, and the newer version of each entry wins. A backup does not contain Pro: restore the purchase instead.',
      },
      import: {
        question: 'Can I import my spreadsheet?',
        answer:
          'Yes. Save it as CSV and import it in Settings, under “Backup and import”. It needs a column each for date and destination; person and amount are optional. You see what will be added and which rows cannot be used before you confirm, and you can undo the import afterwards.',
      },
      pro: {
        question: 'What does Pro include?',
        answer:
          'Pro is a one-time purchase without a subscription. It adds family profiles, detailed statistics, the renewal check, all designs, the trip calendar, notifications and photo collages. If Pro ends, no data is removed: all profiles stay readable, and one of them stays selectable for new visits.',
      },
    },
  },
  de: {
    title: 'Hilfe',
    search: 'Hilfe durchsuchen',
    emptyTitle: 'Nichts gefunden',
    emptyMessage: 'Versuch ein anderes Wort, etwa „Limit“ oder „Sicherung“.',
    topics: {
      savings: {
        question: 'Wie wird meine Ersparnis berechnet?',
        answer:
          'Jeder Besuch hält den Eintritt fest, den du ohne Ticket bezahlt hättest. Deine Ersparnis ist die Summe dieser Beträge in einer Saison. Das Ticket hat sich an dem Tag rentiert, an dem die Summe erstmals seinen Preis erreicht.',
      },
      roi: {
        question: 'Was bedeutet die Rendite?',
        answer:
          'Die Rendite (ROI) ist deine Ersparnis (der Eintritt, den du nicht zahlen musstest) minus Ticketpreis, geteilt durch den Ticketpreis. Sie beginnt bei −100 %, liegt bei 0 %, sobald sich das Ticket rentiert hat, und bei +100 %, wenn du den doppelten Preis gespart hast. Ein Gratisticket hat keine Rendite.',
      },
      fares: {
        question: 'Woher stammen die Tarife?',
        answer:
          'Die mitgelieferten Tarife sind Richtpreise aus öffentlichen Quellen und können veraltet sein. Du kannst den Betrag bei jedem Besuch ändern oder den Tarif beim Ziel korrigieren. Bereits gespeicherte Besuche bleiben dabei unverändert.\n\nWintertarife gelten von 1. November bis 30. April, am Gletscher von 1. Oktober bis 31. Mai.',
      },
      limits: {
        question: 'Wie funktionieren Eintrittslimits?',
        answer:
          'Manche Ziele erlauben nur wenige Eintritte pro Saison. Sie zählen pro Person, in der Reihenfolge, in der du sie eingetragen hast. Einen weiteren Besuch kannst du trotzdem speichern: Er wird als über dem Limit markiert und mit €\u00a00 vorgeschlagen, weil ihn das Ticket nicht abdeckt.\n\nDie Innsbrucker Stadtbäder teilen sich einen Eintritt pro Tag, daher bekommst du beim zweiten einen Hinweis.',
      },
      family: {
        question: 'Wie erfasse ich meine Familie?',
        answer:
          'Mit Pro hat jede Person ein Profil mit eigener Ticketart und eigenem Ticketpreis. Wähle den Tarif und wer dabei war, dann bekommen alle den Preis für ihre Ticketart. Die Startseite vergleicht eure Ersparnis mit dem Preis aller Tickets und zeigt darunter jede Person.',
      },
      discounts: {
        question: 'Zählen Partnerrabatte mit?',
        answer:
          'Du kannst jede Einlösung festhalten, auf Wunsch mit Betrag. Die Statistik zeigt diese Beträge als eigene Zahl. Zur Ersparnis und zur Rendite zählen sie nicht. Limits gelten pro Person und Saison.',
      },
      seasons: {
        question: 'Was passiert am Saisonende?',
        answer:
          'Ein Besuch gehört zu der Saison, in der sein Datum liegt. Beim Abschließen siehst du den Rückblick, und die Saison kommt ins Archiv. Dort ist sie schreibgeschützt, bis du sie wieder öffnest. Die nächste Saison kann Tickets, Tarife und Rabatte übernehmen. Tippe dafür oben auf der Startseite auf die Saison.',
      },
      projection: {
        question: 'Wie funktioniert die Prognose?',
        answer:
          'Mit Pro schreibt die Statistik deine Gewohnheiten fort: die der Vorsaison, angepasst an dein heuriges Tempo, sonst die von heuer, getrennt nach Winter und Sommer. Dafür braucht sie drei Besuche pro Person und vier Winterwochen oder eine Vorsaison.\n\nDie Spanne rechnet ab heute mit einem Viertel mehr oder weniger als erwartet. Sie ist eine Schätzung und kennt weder die Schneelage noch deine Pläne.',
      },
      trips: {
        question: 'Wann gibt es Wetter und Erinnerungen?',
        answer:
          'Ein geplanter Ausflug bekommt bis zu 7 Tage im Voraus eine Vorhersage, bei Bergbahnen für die Talstation. Offline siehst du die letzte Vorhersage bis zu 6 Stunden lang. Mit Pro und eingeschalteten Mitteilungen meldet sich ein Ausflug mit Erinnerung am selben Tag gegen 8 Uhr.',
      },
      sync: {
        question: 'Wie funktioniert die Synchronisierung?',
        answer:
          'Alles wird zuerst auf deinem Handy gespeichert und funktioniert offline. Melde dich auf mehreren Handys mit demselben Konto an, dann teilen sie Einträge, Fotos und Pro. Ein Handy synchronisiert beim Öffnen der App, nach einer Änderung, wenn es wieder online ist, und mit „Jetzt synchronisieren“.\n\nWurde derselbe Eintrag auf zwei Handys geändert, gilt die spätere Änderung. Einstellungen bleiben am jeweiligen Handy.',
      },
      backup: {
        question: 'Wie sichere ich meine Daten?',
        answer:
          'Exportiere in den Einstellungen unter „Sicherung und Import“ eine vollständige Sicherung und bewahre die Datei außerhalb deines Handys auf. Sie enthält alle Einträge und Fotos. Beim Import kommt dazu, was fehlt; von jedem Eintrag gilt die neuere Fassung. Pro ist nicht Teil der Sicherung: Stell dafür den Kauf wieder her.',
      },
      import: {
        question: 'Kann ich meine Tabelle importieren?',
        answer:
          'Ja. Speichere sie als CSV und importiere sie in den Einstellungen unter „Sicherung und Import“. Sie braucht je eine Spalte für Datum und Ziel; Person und Betrag sind optional. Vor dem Bestätigen siehst du, was dazukommt und welche Zeilen unbrauchbar sind. Danach kannst du den Import rückgängig machen.',
      },
      pro: {
        question: 'Was bietet Pro?',
        answer:
          'Pro ist ein einmaliger Kauf ohne Abo. Du bekommst Familienprofile, ausführliche Statistiken, den Verlängerungscheck, alle Designs, den Ausflugskalender, Mitteilungen und Fotocollagen. Endet Pro, wird nichts gelöscht: Alle Profile bleiben lesbar, und eines bleibt für neue Besuche wählbar.',
      },
    },
  },
});
