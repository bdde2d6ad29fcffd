import { defineMessages } from '../defineMessages';

export const legal = defineMessages({
  en: {
    privacyTitle: 'Privacy',
    aboutTitle: 'About Gipfelplus',
    version: 'Version {{version}}',
    operator: 'Operator',
    privacyPolicy: 'Full privacy policy',
    accountDeletion: 'Delete an account without the app',
    creditsTitle: 'Data and licences',
    privacy: {
      device: {
        title: 'On your phone',
        text: 'Profiles, visits, trips and photos are stored in the app’s private storage, which your phone’s own backup can include. Photos are stored without location tags. The app has no advertising and no usage tracking.',
      },
      account: {
        title: 'With an account',
        text: 'An account is optional. If you create one, Google Firebase processes your e-mail address, password and IP address for sign-in. Your profiles, entries with their names and notes, photos and proof of purchase are stored on our Firebase server for sync. A deleted entry leaves a marker without content, and its photo stays for at least 30 days. Deleting the account in Settings removes everything from the server.',
      },
      weather: {
        title: 'Weather',
        text: 'The app sends our server a date and the coordinates of a trip’s destination, or of the region’s centre for suggestions. This also happens without an account. The server sees your IP address and, if you are signed in, your account. It asks Open-Meteo using rounded coordinates only.',
      },
      location: {
        title: 'Location',
        text: 'If you allow it, your position is used on the phone for distances, suggestions and the map. It is stored and synced only if you save it as the position of your own destination.',
      },
      map: {
        title: 'Map',
        text: 'When you open a map, Mapbox receives your IP address, the area that you view and a random identifier that counts map users. With location allowed, that area can be the one around you. Mapbox’s telemetry is switched off. “Route” passes the destination’s coordinates to your maps app, or to Google Maps if you have none.',
      },
      calendar: {
        title: 'Calendar and notifications',
        text: 'An exported trip puts its destination, position, date and note into your calendar, which your calendar provider may sync. The app reads the calendar only to update or remove these events. Notifications are scheduled on the phone, without a server.',
      },
      crash: {
        title: 'Error reports',
        text: 'If the app fails, Sentry receives the kind of error, its position in the program, the app version and the operating system. Reports contain none of your entries and nothing that identifies you or your phone. Sentry sees your IP address when a report is sent.',
      },
    },
    credits: {
      fares: {
        title: 'Fares and discounts',
        text: 'Guide prices from the public compilations by leokohlweg-lgtm and Mottul',
      },
      coordinates: { title: 'Coordinates', text: '© OpenStreetMap contributors, ODbL' },
      map: { title: 'Map', text: '© Mapbox, © OpenStreetMap contributors' },
      weather: { title: 'Weather', text: 'Open-Meteo.com, CC BY 4.0' },
      font: {
        title: 'Manrope typeface',
        text: 'The Manrope Project Authors, SIL Open Font License 1.1',
      },
      icons: { title: 'Ionicons', text: 'Ionic, MIT licence' },
      software: {
        title: 'React Native and Expo',
        text: 'Meta Platforms and 650 Industries, MIT licence',
      },
    },
  },
  de: {
    privacyTitle: 'Datenschutz',
    aboutTitle: 'Über Gipfelplus',
    version: 'Version {{version}}',
    operator: 'Impressum',
    privacyPolicy: 'Vollständige Datenschutzerklärung',
    accountDeletion: 'Konto ohne App löschen',
    creditsTitle: 'Daten und Lizenzen',
    privacy: {
      device: {
        title: 'Auf deinem Handy',
        text: 'Profile, Besuche, Ausflüge und Fotos liegen im privaten Speicher der App, den die Sicherung deines Handys enthalten kann. Fotos werden ohne Ortsangaben gespeichert. Die App enthält keine Werbung und kein Nutzungstracking.',
      },
      account: {
        title: 'Mit Konto',
        text: 'Ein Konto ist freiwillig. Legst du eines an, verarbeitet Google Firebase für die Anmeldung deine E-Mail-Adresse, dein Passwort und deine IP-Adresse. Profile, Einträge samt Namen und Notizen, Fotos und Kaufnachweis liegen zur Synchronisierung auf unserem Firebase-Server. Von einem gelöschten Eintrag bleibt ein Vermerk ohne Inhalt, sein Foto bleibt mindestens 30 Tage. Löschst du das Konto in den Einstellungen, wird alles vom Server entfernt.',
      },
      weather: {
        title: 'Wetter',
        text: 'Die App schickt unserem Server ein Datum und die Koordinaten des Ausflugsziels, für Vorschläge jene der Regionsmitte. Das geschieht auch ohne Konto. Der Server sieht dabei deine IP-Adresse und, falls du angemeldet bist, dein Konto. Bei Open-Meteo fragt er nur mit gerundeten Koordinaten an.',
      },
      location: {
        title: 'Standort',
        text: 'Wenn du es erlaubst, dient dein Standort am Handy für Entfernungen, Vorschläge und die Karte. Gespeichert und synchronisiert wird er nur, wenn du ihn als Position eines eigenen Ziels übernimmst.',
      },
      map: {
        title: 'Karte',
        text: 'Öffnest du eine Karte, erhält Mapbox deine IP-Adresse, den Kartenausschnitt und eine zufällige Kennung zum Zählen der Kartennutzung. Hast du den Standort erlaubt, kann der Ausschnitt deine Umgebung zeigen. Die Telemetrie von Mapbox ist ausgeschaltet. „Route“ übergibt die Koordinaten des Ziels an deine Karten-App oder, falls du keine hast, an Google Maps.',
      },
      calendar: {
        title: 'Kalender und Mitteilungen',
        text: 'Exportierst du einen Ausflug, kommen Ziel, Position, Datum und Notiz in deinen Kalender, den dein Kalenderanbieter synchronisieren kann. Die App liest den Kalender nur, um diese Termine zu ändern oder zu entfernen. Mitteilungen werden am Handy geplant, ohne Server.',
      },
      crash: {
        title: 'Fehlerberichte',
        text: 'Bei einem Fehler erhält Sentry die Fehlerart, die Stelle im Programm, die App-Version und das Betriebssystem. Berichte enthalten weder deine Einträge noch eine Kennung von dir oder deinem Handy. Beim Senden sieht Sentry deine IP-Adresse.',
      },
    },
    credits: {
      fares: {
        title: 'Tarife und Rabatte',
        text: 'Richtpreise aus den öffentlichen Sammlungen von leokohlweg-lgtm und Mottul',
      },
      coordinates: { title: 'Koordinaten', text: '© OpenStreetMap-Mitwirkende, ODbL' },
      map: { title: 'Karte', text: '© Mapbox, © OpenStreetMap-Mitwirkende' },
      weather: { title: 'Wetter', text: 'Open-Meteo.com, CC BY 4.0' },
      font: {
        title: 'Schrift Manrope',
        text: 'The Manrope Project Authors, SIL Open Font License 1.1',
      },
      icons: { title: 'Ionicons', text: 'Ionic, MIT-Lizenz' },
      software: {
        title: 'React Native und Expo',
        text: 'Meta Platforms und 650 Industries, MIT-Lizenz',
      },
    },
  },
});
